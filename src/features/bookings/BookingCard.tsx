import type { Booking } from '@eight-bells/contract/bookings/booking';
import { isPostponed } from '@eight-bells/contract/bookings/rules';
import { formatDay, formatTime } from '@eight-bells/contract/core/time';
import type { Role } from '@eight-bells/contract/core/wire';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { IconLine } from '../planning/IconLine';
import { BoatThumbnail } from './BoatThumbnail';
import { BookingStatusTag } from './BookingStatusTag';
import { getPendingAction } from './pendingAction';

interface BookingCardProps {
  booking: Booking;
  role: Role;
  selected: boolean;
  onPress: () => void;
}

function formatTitle(booking: Booking): string {
  if (isPostponed(booking)) return t('bookings.pass.awaitingDate');
  return formatDay(booking.date, booking.status === 'confirmed' ? 'short' : 'long');
}

export function BookingCard({ booking, role, selected, onPress }: BookingCardProps) {
  const { boat, family, inMemoryOf } = booking;
  const pendingAction = getPendingAction(booking, role);
  const startTime = !isPostponed(booking) && formatTime(booking.startTime, booking.startTimeZone);
  const familySubtitle = inMemoryOf
    ? t('bookings.pass.inMemoryOf', { name: inMemoryOf })
    : `${boat.departureName}, ${boat.city}`;
  return (
    <Card selected={selected} onPress={onPress}>
      <Row gap="md">
        <Stack gap="hair" grow>
          <BookingStatusTag booking={booking} />
          <Words kind="section">{formatTitle(booking)}</Words>
          <Words kind="detail">{[startTime, boat.name].filter(Boolean).join(' · ')}</Words>
          <Words kind="detail" tone="soft">
            {role === 'captain' ? family.name : familySubtitle}
          </Words>
        </Stack>
        <BoatThumbnail booking={booking} />
      </Row>
      {pendingAction && <Divider />}
      {pendingAction && (
        <IconLine icon="info-outline" tone="caution" text={t(`bookings.list.pending.${pendingAction}`)} />
      )}
    </Card>
  );
}
