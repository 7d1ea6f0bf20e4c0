import type { ErrorTable } from '../core/errors';

export const calendarErrors = {} as const satisfies ErrorTable;
