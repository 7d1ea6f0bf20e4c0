import { textGrowth } from '../theme/tokens';
import { Stack } from './Stack';
import { Words } from './Words';

/** A large `value` under its `label`. Its growth is capped so that a phone number stays on one line. */
export function Readout({ label, value, detail }: { label: string; value: string; detail?: string }) {
  return (
    <Stack accessible gap="none">
      <Words kind="label" tone="soft">
        {label}
      </Words>
      <Words kind="readout" selectable maxFontSizeMultiplier={textGrowth.fixed}>
        {value}
      </Words>
      {detail ? <Words tone="soft">{detail}</Words> : null}
    </Stack>
  );
}
