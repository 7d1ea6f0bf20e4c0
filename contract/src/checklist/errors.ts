import type { ErrorTable } from '../core/errors';

export const checklistErrors = {} as const satisfies ErrorTable;
