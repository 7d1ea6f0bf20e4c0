import type { paymentErrors } from '@eight-bells/contract/payments/errors';

export const payments = {} as const;

export const paymentErrorWords = {} satisfies Record<keyof typeof paymentErrors, string>;
