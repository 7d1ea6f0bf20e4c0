import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { ChecklistItem, ChecklistPart } from '@eight-bells/contract/checklist/checklist';
import { DAY_MS } from '@eight-bells/contract/core/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Glyph } from '../../ui/Glyph';
import { NotLoaded } from '../../ui/NotLoaded';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TappableRow } from '../../ui/TappableRow';
import { Words } from '../../ui/Words';
import { getBookingPhase } from '../bookings/bookingPhase';
import { ChecklistRow } from './ChecklistRow';
import { PackingSummary } from './PackingSummary';
import { countProgress, useChecklist } from './useChecklist';

const PREVIEW_ITEM_COUNTS: Record<ChecklistPart, number> = { before: 2, day: 3, after: 3 };

/** The `day` part becomes current one day early, when the family packs. */
function getCurrentPart(booking: Booking, nowMs: number): ChecklistPart {
  const phase = getBookingPhase(booking, nowMs);
  if (phase === 'afterTrip' || phase === 'completed') return 'after';
  return phase === 'tripDay' || getBookingPhase(booking, nowMs + DAY_MS) === 'tripDay' ? 'day' : 'before';
}

/** The progress and next items of the checklist's current part, with a link to the whole checklist. */
export function BookingChecklist({ booking }: { booking: Booking }) {
  const { query, items } = useChecklist(booking.id);
  const part = getCurrentPart(booking, useNow().getTime());
  return (
    <Stack>
      <SectionTitle title={t(part === 'after' ? 'checklist.afterTripTitle' : 'checklist.title')} />
      {items ? (
        <PartPreview bookingId={booking.id} part={part} items={items} />
      ) : (
        <Card>
          <NotLoaded query={query} />
        </Card>
      )}
    </Stack>
  );
}

interface PartPreviewProps {
  bookingId: string;
  part: ChecklistPart;
  items: ChecklistItem[];
}

function PartPreview({ bookingId, part, items }: PartPreviewProps) {
  const navigation = useNavigation();
  // An item ticked here stays in its row, so that the user sees the tick and can undo it.
  const [toggledKeys, setToggledKeys] = useState<string[]>([]);
  const partItems = items.filter((item) => item.part === part);
  const previewItems = partItems
    .filter(({ key, checked }) => !checked || toggledKeys.includes(key))
    .slice(0, PREVIEW_ITEM_COUNTS[part]);
  const progress = countProgress(partItems);
  const title = t(`checklist.parts.${part}`);

  function openChecklist() {
    setToggledKeys([]);
    navigation.navigate('Checklist', { bookingId, part });
  }

  return (
    <RowGroup>
      <Stack gap="sm" style={styles.progress}>
        <Row spread wrap>
          <Words kind="strong">{title}</Words>
          <Words kind="detail" tone="soft">
            {t('checklist.progress', progress)}
          </Words>
        </Row>
        <ProgressBar label={title} value={progress.checked / progress.total} />
        {previewItems.length === 0 && <Words tone="soft">{t('checklist.partDone')}</Words>}
      </Stack>
      {previewItems.map((item) => (
        <ChecklistRow
          key={item.key}
          bookingId={bookingId}
          item={item}
          onToggle={() => setToggledKeys([...toggledKeys, item.key])}
        />
      ))}
      {part === 'before' && <PackingSummary items={items.filter((item) => item.part === 'day')} />}
      <TappableRow
        label={t('checklist.open')}
        tone="accent"
        strong
        trailing={<Glyph name="chevron-right" tone="accent" />}
        onPress={openChecklist}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: space.md } });
