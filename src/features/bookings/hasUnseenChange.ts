import type { Booking, ChangedField } from '@eight-bells/contract/bookings/booking';

/** Whether any of `fields` has changed since the family's last acknowledgement. */
export function hasUnseenChange({ change }: Booking, ...fields: ChangedField[]): boolean {
  return change !== null && !change.isAcknowledged && fields.some((field) => change.fields.includes(field));
}
