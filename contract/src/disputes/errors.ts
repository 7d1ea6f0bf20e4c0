import type { ErrorTable } from '../core/errors';

export const disputeErrors = {} as const satisfies ErrorTable;
