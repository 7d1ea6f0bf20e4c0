import { z } from 'zod';
import { instant } from '../core/wire';
import { line } from '../input/text';

export const MAX_FAMILY_ITEMS = 50;
export const MAX_CHANGES_PER_CALL = 40;

export const checklistPart = z.enum(['before', 'day', 'after']);
export type ChecklistPart = z.infer<typeof checklistPart>;

export const checklistItemText = line(200).min(1);

const checklistItem = z.object({
  key: z.string().describe('Independent of the order of the items and of edits to other items'),
  part: checklistPart,
  source: z.enum(['standard', 'guide', 'captain', 'family']),
  text: z.string(),
  detail: z.string(),
  url: z.string().nullable().describe('An online form for this item'),
  captainNotes: z.array(z.string()).describe("The captain's wording of entries merged into this item"),
  checked: z.boolean(),
  changedAt: instant.nullable().describe('The `changedAt` of the latest tick'),
});
export type ChecklistItem = z.infer<typeof checklistItem>;

export const checklist = z.object({ items: z.array(checklistItem) });
export type Checklist = z.infer<typeof checklist>;

export const familyItemInput = z.object({ text: checklistItemText, part: checklistPart });
export type FamilyItemInput = z.infer<typeof familyItemInput>;

const changedAt = z.iso
  .datetime()
  .describe('When the user made the change. The latest change to an item wins');

export const checklistChanges = z.object({
  items: z
    .array(familyItemInput.extend({ removed: z.boolean(), changedAt }))
    .max(MAX_CHANGES_PER_CALL)
    .default([]),
  ticks: z
    .array(z.object({ key: z.string(), checked: z.boolean(), changedAt }))
    .max(MAX_CHANGES_PER_CALL)
    .default([]),
});
export type ChecklistChanges = z.infer<typeof checklistChanges>;
