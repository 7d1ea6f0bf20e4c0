import type { ErrorTable } from '../core/errors';

export const captainErrors = {} as const satisfies ErrorTable;
