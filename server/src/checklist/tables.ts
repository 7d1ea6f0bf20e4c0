import type { ChecklistPart } from '@eight-bells/contract/checklist/checklist';
import type { GeneratedAlways } from 'kysely';

export interface ChecklistTables {
  checklistItems: {
    bookingId: string;
    itemKey: string;
    sequence: GeneratedAlways<number>;
    part: ChecklistPart;
    text: string;
    removed: boolean;
    changedAt: Date;
  };
  checklistTicks: { bookingId: string; itemKey: string; checked: boolean; changedAt: Date };
}
