import type { ErrorTable } from '../core/errors';

export const guideErrors = {} as const satisfies ErrorTable;
