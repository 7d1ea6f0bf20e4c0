import type { checklistErrors } from '@eight-bells/contract/checklist/errors';

export const checklist = {} as const;

export const checklistErrorWords = {} satisfies Record<keyof typeof checklistErrors, string>;
