import { Stack } from './Stack';
import { Words } from './Words';

/** A fact to be read at arm's length. */
export function Readout({ label, value, detail }: { label: string; value: string; detail?: string }) {
  return (
    <Stack accessible gap="none">
      <Words kind="label" tone="soft">
        {label}
      </Words>
      <Words kind="readout" selectable>
        {value}
      </Words>
      {detail ? <Words tone="soft">{detail}</Words> : null}
    </Stack>
  );
}
