import type { ErrorTable } from '../core/errors';

export const planningErrors = {} as const satisfies ErrorTable;
