import type { ErrorTable } from '../core/errors';

export const payoutErrors = {} as const satisfies ErrorTable;
