import type { Booking } from '@eight-bells/contract/bookings/booking';
import { getOppositeRole } from '@eight-bells/contract/core/roles';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import type { Action } from '../../ui/ActionButton';
import { useViewerRole } from '../planning/useViewerRole';
import { getBookingPhase } from './bookingPhase';
import { openDirections } from './mapLinks';
import { openPhoneLink } from './phoneLinks';

/** The actions pinned below Booking Detail in the current phase. The first is the primary action. */
export function useFooterActions(booking: Booking, nowMs: number): Action[] {
  const navigation = useNavigation();
  const role = useViewerRole(booking);
  const phase = getBookingPhase(booking, nowMs);
  const { id: bookingId, meeting } = booking;
  const { phone } = booking[getOppositeRole(role)];
  const hasStarted = (phase === 'tripDay' || phase === 'afterTrip') && nowMs >= Date.parse(booking.startTime);

  if (phase === 'postponed' && !booking.proposal) {
    return [
      {
        label: t('bookings.propose.title'),
        onPress: () => navigation.navigate('ProposeDate', { bookingId }),
      },
    ];
  }
  const actions: Action[] = [];
  if (role === 'captain' && hasStarted) {
    actions.push({
      label: t('bookings.record.complete'),
      onPress: () => navigation.navigate('CompleteTrip', { bookingId }),
    });
  }
  if (phase === 'tripDay' && phone) {
    actions.push({
      icon: 'call',
      label: t('bookings.contact.action.call'),
      onPress: () => openPhoneLink('tel', phone),
    });
  }
  if (phase === 'tripDay' && role === 'family' && meeting) {
    actions.push({
      icon: 'directions',
      label: t('bookings.meeting.getDirections'),
      onPress: () => openDirections(meeting),
    });
  }
  return actions;
}
