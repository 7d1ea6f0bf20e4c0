import type { ChecklistItem, ChecklistPart } from '@eight-bells/contract/checklist/checklist';
import type { ViewProps } from 'react-native';
import { t } from '../../i18n/t';
import { size } from '../../theme/tokens';
import { Glyph } from '../../ui/Glyph';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TappableRow } from '../../ui/TappableRow';
import { ChecklistRow } from './ChecklistRow';
import { countProgress } from './useChecklist';

interface ChecklistSectionProps {
  bookingId: string;
  part: ChecklistPart;
  items: ChecklistItem[];
  onAdd: () => void;
  onLayout: ViewProps['onLayout'];
}

export function ChecklistSection({ bookingId, part, items, onAdd, onLayout }: ChecklistSectionProps) {
  const title = t(`checklist.parts.${part}`);
  return (
    <Stack role="group" aria-label={title} onLayout={onLayout}>
      <SectionTitle title={title} detail={t('checklist.progress', countProgress(items))} />
      <RowGroup>
        {items.map((item) => (
          <ChecklistRow key={item.key} bookingId={bookingId} item={item} />
        ))}
        <TappableRow
          label={t('checklist.add')}
          aria-label={t('checklist.addTo', { part: title })}
          tone="accent"
          strong
          leading={<Glyph name="add" tone="accent" size={size.disc} />}
          onPress={onAdd}
        />
      </RowGroup>
    </Stack>
  );
}
