import type { MeetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatDockAndSlip } from '@eight-bells/contract/bookings/format';
import { formatDay, formatMoment, formatTime } from '@eight-bells/contract/core/time';
import { View } from 'react-native';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { corner, space, stroke } from '../../theme/tokens';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { formatTrip } from '../planning/formatRequest';
import { BoatThumbnail } from './BoatThumbnail';
import { formatCountdown, getBookingPhase, isScheduled } from './bookingPhase';
import { BookingStatusTag } from './BookingStatusTag';
import { FieldLabel } from './FieldLabel';
import { hasUnseenChange } from './hasUnseenChange';
import { PassDivider } from './PassDivider';

/** Longer text would wrap at readout size on a small phone. */
const MAX_READOUT_LENGTH = 16;

function PassTimes({ booking }: { booking: Booking }) {
  return (
    <Stack accessible gap="none">
      <FieldLabel label={t('bookings.pass.arriveBy')} isChanged={hasUnseenChange(booking, 'arriveBy')} />
      <Words kind="readout">{formatTime(booking.arriveBy, booking.arriveByZone)}</Words>
      <Words kind="detail" tone="soft">
        {t('bookings.pass.schedule', {
          start: formatTime(booking.startTime),
          end: formatTime(booking.returnTime),
        })}
      </Words>
    </Stack>
  );
}

function PassLocation({
  booking,
  meeting,
  isTripDay,
}: {
  booking: Booking;
  meeting: MeetingPoint;
  isTripDay: boolean;
}) {
  const dockAndSlip = formatDockAndSlip(meeting);
  const headline = dockAndSlip || meeting.address;
  const isReadout = isTripDay && headline.length <= MAX_READOUT_LENGTH;
  return (
    <>
      <Row gap="md">
        <Stack accessible gap="none" grow>
          <FieldLabel
            label={t('bookings.pass.meetAt', { boat: booking.boat.name })}
            isChanged={hasUnseenChange(booking, 'address', 'dock', 'slip')}
          />
          <Words kind={isReadout ? 'readout' : 'heading'}>{headline}</Words>
          {dockAndSlip ? <Words tone="soft">{meeting.address}</Words> : null}
        </Stack>
        {!isTripDay && <BoatThumbnail booking={booking} />}
      </Row>
      {isTripDay && meeting.gateCode ? (
        <Row accessible wrap>
          <FieldLabel
            label={t('bookings.meeting.gateCode')}
            isChanged={hasUnseenChange(booking, 'gateCode')}
          />
          <Words kind="heading">{meeting.gateCode}</Words>
        </Row>
      ) : null}
    </>
  );
}

/** For a trip that is over, postponed or cancelled, where an arrival time would mislead. */
function PassSummary({ booking }: { booking: Booking }) {
  const { boat, serviceType, groupSize } = booking;
  return (
    <Row gap="md">
      <Stack accessible gap="none" grow>
        <Words kind="strong">{boat.name}</Words>
        <Words kind="detail" tone="soft">
          {formatTrip({ serviceType, groupSize })}
        </Words>
        <Words kind="detail" tone="soft">{`${boat.departureName}, ${boat.city}`}</Words>
      </Stack>
      <BoatThumbnail booking={booking} />
    </Row>
  );
}

/** The booking's status, date, arrival time and slip, laid out like a boarding pass. */
export function BookingPass({ booking, nowMs }: { booking: Booking; nowMs: number }) {
  const styles = useStyles();
  const phase = getBookingPhase(booking, nowMs);
  const { meeting, inMemoryOf } = booking;
  return (
    <View style={styles.pass}>
      <Stack gap="xs" style={styles.header}>
        <Row spread wrap>
          <BookingStatusTag booking={booking} />
          {phase !== 'postponed' && (
            <Words kind="label" tone="info">
              {isScheduled(phase)
                ? formatCountdown(booking, nowMs)
                : formatTime(booking.startTime, booking.startTimeZone)}
            </Words>
          )}
        </Row>
        <Words kind="heading" role="heading" aria-level={2}>
          {phase === 'postponed' ? t('bookings.pass.awaitingDate') : formatDay(booking.date)}
        </Words>
        {phase === 'postponed' && (
          <Words tone="soft">
            {t('bookings.pass.formerStart', {
              start: formatMoment(booking.startTime, booking.startTimeZone),
            })}
          </Words>
        )}
        {inMemoryOf ? <Words tone="soft">{t('bookings.pass.inMemoryOf', { name: inMemoryOf })}</Words> : null}
      </Stack>
      {isScheduled(phase) && meeting ? (
        <>
          <View style={styles.section}>
            <PassTimes booking={booking} />
          </View>
          <PassDivider />
          <View style={styles.section}>
            <PassLocation booking={booking} meeting={meeting} isTripDay={phase === 'tripDay'} />
          </View>
        </>
      ) : (
        <View style={styles.section}>
          <PassSummary booking={booking} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ card, line, tones }) => ({
  pass: { borderRadius: corner.card, borderWidth: stroke.thin, borderColor: line, backgroundColor: card },
  header: {
    padding: space.lg,
    borderTopLeftRadius: corner.card - stroke.thin,
    borderTopRightRadius: corner.card - stroke.thin,
    backgroundColor: tones.info.fill,
  },
  section: { gap: space.sm, padding: space.lg },
}));
