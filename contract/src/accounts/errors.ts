import type { ErrorTable } from '../core/errors';

export const accountErrors = {} as const satisfies ErrorTable;
