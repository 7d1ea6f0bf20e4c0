import type { ErrorTable } from '../core/errors';

export const checklistErrors = {
  checklist_full: [409, 'A checklist holds at most %{limit} of the family’s own items.'],
} as const satisfies ErrorTable;
