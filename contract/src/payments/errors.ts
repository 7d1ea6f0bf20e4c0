import type { ErrorTable } from '../core/errors';

export const paymentErrors = {} as const satisfies ErrorTable;
