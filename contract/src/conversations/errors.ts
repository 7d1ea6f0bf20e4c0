import type { ErrorTable } from '../core/errors';

export const conversationErrors = {} as const satisfies ErrorTable;
