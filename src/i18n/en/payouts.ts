import type { payoutErrors } from '@eight-bells/contract/payouts/errors';

export const payouts = {} as const;

export const payoutErrorWords = {} satisfies Record<keyof typeof payoutErrors, string>;
