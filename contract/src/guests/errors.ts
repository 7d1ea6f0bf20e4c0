import type { ErrorTable } from '../core/errors';

export const guestErrors = {} as const satisfies ErrorTable;
