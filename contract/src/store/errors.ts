import type { ErrorTable } from '../core/errors';

export const storeErrors = {} as const satisfies ErrorTable;
