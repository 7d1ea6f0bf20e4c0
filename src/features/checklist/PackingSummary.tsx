import type { ChecklistItem } from '@eight-bells/contract/checklist/checklist';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

/** The server lists the papers and the ashes first. */
const LEADING_ITEM_COUNT = 3;
const MAX_ITEM_COUNT = 6;

const isFromCaptain = ({ source, captainNotes }: ChecklistItem) =>
  source === 'captain' || captainNotes.length > 0;

/** Returns the leading items, then the captain's, then the others. */
function sortByPriority(items: ChecklistItem[]): ChecklistItem[] {
  const remainingItems = items.slice(LEADING_ITEM_COUNT);
  return [
    ...items.slice(0, LEADING_ITEM_COUNT),
    ...remainingItems.filter(isFromCaptain),
    ...remainingItems.filter((item) => !isFromCaptain(item)),
  ];
}

/** A read-only excerpt of the checklist's `day` part, shown until that part becomes current. */
export function PackingSummary({ items }: { items: ChecklistItem[] }) {
  const visibleItems = sortByPriority(items).slice(0, MAX_ITEM_COUNT);
  const hiddenCount = items.length - visibleItems.length;
  return (
    <Stack gap="xs" style={styles.summary}>
      <Words kind="strong">{t('checklist.parts.day')}</Words>
      {visibleItems.map(({ key, text }) => (
        <Row key={key} align="flex-start">
          <Words aria-hidden tone="soft" style={styles.bullet}>
            •
          </Words>
          <Words>{text}</Words>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Words kind="detail" tone="soft">
          {t('checklist.moreItems', { count: hiddenCount })}
        </Words>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: space.md }, bullet: { flexShrink: 0 } });
