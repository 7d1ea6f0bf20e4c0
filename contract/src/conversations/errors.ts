import type { ErrorTable } from '../core/errors';

export const conversationErrors = {
  recipient_deleted: [409, 'The other participant has deleted their account.'],
  block_has_booking: [409, 'A participant cannot be blocked while a booking with them is upcoming.'],
} as const satisfies ErrorTable;
