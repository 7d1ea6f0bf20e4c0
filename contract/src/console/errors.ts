import type { ErrorTable } from '../core/errors';

export const consoleErrors = {} as const satisfies ErrorTable;
