import type { Booking } from '@eight-bells/contract/bookings/booking';
import { isPostponed } from '@eight-bells/contract/bookings/rules';
import { formatDay, formatTime } from '@eight-bells/contract/core/time';
import type { Role } from '@eight-bells/contract/core/wire';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { usePhotoSource } from '../photos/usePhotoSource';
import { IconLine } from '../planning/IconLine';
import { BoatThumbnail } from './BoatThumbnail';
import { formatCountdown, getBookingPhase, isScheduled } from './bookingPhase';
import { BookingStatusTag } from './BookingStatusTag';
import { getPendingAction } from './pendingAction';

interface BookingCardProps {
  booking: Booking;
  role: Role;
  nowMs: number;
  selected: boolean;
  onPress: () => void;
}

function formatSubtitle({ boat, family, inMemoryOf }: Booking, role: Role): string {
  if (role === 'captain') return family.name;
  return inMemoryOf
    ? t('bookings.pass.inMemoryOf', { name: inMemoryOf })
    : `${boat.departureName}, ${boat.city}`;
}

export function BookingCard({ booking, role, nowMs, selected, onPress }: BookingCardProps) {
  const coverSource = usePhotoSource(booking.boat.photo, 'full');
  // A family usually has one upcoming booking. Longer lists use the compact layout.
  const hasCover = role === 'family' && booking.status === 'confirmed';
  const pendingAction = getPendingAction(booking, role);
  const startTime = !isPostponed(booking) && formatTime(booking.startTime, booking.startTimeZone);
  return (
    <Card flush selected={selected} onPress={onPress}>
      {hasCover && <Picture source={coverSource} />}
      <Stack style={styles.content}>
        <Row gap="md">
          <Stack gap="hair" grow>
            <Row wrap spread={hasCover}>
              <BookingStatusTag booking={booking} />
              {isScheduled(getBookingPhase(booking, nowMs)) && (
                <Words kind="label" tone="info">
                  {formatCountdown(booking, nowMs)}
                </Words>
              )}
            </Row>
            <Words kind="section">
              {isPostponed(booking)
                ? t('bookings.pass.awaitingDate')
                : formatDay(booking.date, hasCover ? 'full' : 'long')}
            </Words>
            <Words kind="detail">{[startTime, booking.boat.name].filter(Boolean).join(' · ')}</Words>
            <Words kind="detail" tone="soft">
              {formatSubtitle(booking, role)}
            </Words>
          </Stack>
          {!hasCover && <BoatThumbnail booking={booking} />}
        </Row>
        {pendingAction && <Divider />}
        {pendingAction && (
          <IconLine icon="info-outline" tone="caution" text={t(`bookings.list.pending.${pendingAction}`)} />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg } });
