import type { calendarErrors } from '@eight-bells/contract/calendar/errors';

export const calendar = {} as const;

export const calendarErrorWords = {} satisfies Record<keyof typeof calendarErrors, string>;
