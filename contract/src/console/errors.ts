import type { ErrorTable } from '../core/errors';

export const consoleErrors = {
  refund_total_changed: [
    409,
    'Refunds on this payment now total %{limit}. Check that before refunding more.',
  ],
  transfer_not_waiting: [404, 'This no longer needs attention.'],
  settlement_not_applicable: [409, 'This report cannot be settled that way.'],
} as const satisfies ErrorTable;
