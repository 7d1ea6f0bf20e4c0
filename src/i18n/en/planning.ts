import type { planningErrors } from '@eight-bells/contract/planning/errors';

export const planning = {} as const;

export const planningErrorWords = {} satisfies Record<keyof typeof planningErrors, string>;
