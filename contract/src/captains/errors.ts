import type { ErrorTable } from '../core/errors';

export const captainErrors = {
  policy_date_passed: [400, 'This insurance policy has already ended.'],
  papers_changed: [409, 'The captain has sent other papers since these were opened. Review the new ones.'],
  papers_already_reviewed: [409, 'These papers have already been reviewed.'],
} as const satisfies ErrorTable;
