import type { captainErrors } from '@eight-bells/contract/captains/errors';

export const captains = {} as const;

export const captainErrorWords = {
  policy_date_passed: 'This policy has already ended. Give one that is in force.',
  papers_changed: 'Newer papers have been sent since these were opened.',
  papers_already_reviewed: 'These papers have already been reviewed.',
} satisfies Record<keyof typeof captainErrors, string>;
