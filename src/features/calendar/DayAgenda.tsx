import type { CalendarBooking, CalendarDay, CalendarMonth } from '@eight-bells/contract/calendar/month';
import { formatDay, formatDuration, formatTime } from '@eight-bells/contract/core/time';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { BlankState } from '../../ui/BlankState';
import { Card } from '../../ui/Card';
import { Glyph } from '../../ui/Glyph';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Words } from '../../ui/Words';
import { formatGuests, formatService } from '../search/formatters';
import { getDayMark } from './dayMarks';

interface DayHandlers {
  onOpenBooking: (bookingId: string) => void;
  onUnblock: (date: string) => unknown;
}

function DayHeading({ day, today }: { day: CalendarDay; today: string }) {
  const mark = getDayMark(day);
  return (
    <Row wrap>
      <Words kind="strong">{day.date === today ? t('calendar.today') : formatDay(day.date, 'short')}</Words>
      {mark && <Tag {...mark} />}
    </Row>
  );
}

function BookingSummary({ booking }: { booking: CalendarBooking }) {
  const service = formatService(booking.serviceType);
  const guests = formatGuests(booking.groupSize);
  return (
    <>
      <Words>{`${formatTime(booking.startTime, booking.startTimeZone)} · ${booking.familyName}`}</Words>
      <Words kind="detail" tone="soft">
        {[booking.boatName, service, guests, formatDuration(booking.durationMin)].join(' · ')}
      </Words>
    </>
  );
}

function DayCard({
  day,
  today,
  onOpenBooking,
  onUnblock,
}: DayHandlers & { day: CalendarDay; today: string }) {
  const { date, status, booking } = day;
  return (
    <Card onPress={booking ? () => onOpenBooking(booking.id) : undefined}>
      <Row>
        <Stack gap="xs" grow>
          <DayHeading day={day} today={today} />
          {booking && <BookingSummary booking={booking} />}
          {(status === 'open' || status === 'held') && (
            <Words kind="detail" tone="soft">
              {t(status === 'held' ? 'calendar.heldDetail' : 'calendar.offersDetail')}
            </Words>
          )}
        </Stack>
        {booking && <Glyph name="chevron-right" tone="soft" />}
        {status === 'blocked' && (
          <ActionButton
            compact
            kind="quiet"
            label={t('calendar.unblock')}
            aria-label={t('calendar.unblockDay', { day: formatDay(date) })}
            onPress={() => onUnblock(date)}
          />
        )}
      </Row>
    </Card>
  );
}

/** The month's marked days in date order. Of past days, only those with a booking are listed. */
export function DayAgenda({
  calendar: { days, today },
  ...handlers
}: DayHandlers & { calendar: CalendarMonth }) {
  const listedDays = days.filter((day) => day.booking !== null || (day.date >= today && getDayMark(day)));
  if (listedDays.length === 0) {
    return (
      <BlankState icon="event-available" title={t('calendar.emptyTitle')} body={t('calendar.emptyBody')} />
    );
  }
  return listedDays.map((day) => <DayCard key={day.date} day={day} today={today} {...handlers} />);
}
