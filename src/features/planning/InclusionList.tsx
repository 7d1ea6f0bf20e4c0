import { t } from '../../i18n/t';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { IconLine } from './IconLine';
import { splitInclusions } from './offerChanges';

/** Renders nothing if `inclusions` is blank. */
export function InclusionList({ inclusions }: { inclusions: string }) {
  const items = splitInclusions(inclusions);
  if (items.length === 0) return null;
  return (
    <Stack gap="xs">
      <Words kind="label">{t('planning.field.inclusions')}</Words>
      {items.map((item) => (
        <IconLine key={item} icon="check" text={item} />
      ))}
    </Stack>
  );
}
