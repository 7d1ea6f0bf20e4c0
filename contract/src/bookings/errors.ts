import type { ErrorTable } from '../core/errors';

export const bookingErrors = {
  start_unchanged: [400, 'The booking already starts at this date and time.'],
  coordinate_invalid: [400, 'Write the coordinate like 32.6721 or 32 40.326 N.'],
  position_too_far: [400, 'The position must be within %{limit} miles of the meeting point.'],
  service_time_in_future: [400, 'This time has not come yet.'],
  booking_family_only: [403, 'Only the family that booked can do this.'],
  own_proposal: [403, 'Only the other side can accept a proposal.'],
  booking_not_confirmed: [409, 'This booking is completed or canceled.'],
  booking_started: [409, 'After the start, only the captain or the operator can cancel.'],
  booking_not_started: [409, 'The trip has not started yet.'],
  booking_postponed: [409, 'The trip is postponed until a new date is agreed.'],
  booking_changed_again: [409, 'The captain has changed the details again.'],
  proposal_not_pending: [409, 'This proposal has been answered, withdrawn or replaced.'],
  refund_changed: [409, 'The refund is now %{limit}.'],
} as const satisfies ErrorTable;
