import type { ErrorTable } from '../core/errors';

export const searchErrors = {} as const satisfies ErrorTable;
