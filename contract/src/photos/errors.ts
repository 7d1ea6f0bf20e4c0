import type { ErrorTable } from '../core/errors';

export const photoErrors = {} as const satisfies ErrorTable;
