import type { ErrorTable } from '../core/errors';

export const bookingErrors = {} as const satisfies ErrorTable;
