import type { ErrorTable } from '../core/errors';

export const disputeErrors = {
  dispute_already_open: [409, 'The caller already has an open report on this record.'],
  dispute_closed: [409, 'This report is already closed.'],
} as const satisfies ErrorTable;
