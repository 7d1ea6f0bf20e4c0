import type { ErrorTable } from '../core/errors';

export const guestErrors = {
  guest_link_closed: [409, 'A booking that is canceled, or ended over a week ago, cannot be shared.'],
} as const satisfies ErrorTable;
