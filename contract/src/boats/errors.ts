import type { ErrorTable } from '../core/errors';

export const boatErrors = {} as const satisfies ErrorTable;
