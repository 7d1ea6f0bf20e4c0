import type { disputeErrors } from '@eight-bells/contract/disputes/errors';

export const disputes = {} as const;

export const disputeErrorWords = {} satisfies Record<keyof typeof disputeErrors, string>;
