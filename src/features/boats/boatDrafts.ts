import { savedStore } from '../../store/savedStore';
import type { BoatFormValues } from './boatForm';

export const NEW_BOAT_DRAFT_KEY = 'new';

interface BoatDraft {
  /** Only the sections that differ from the form's initial values. */
  changes: Partial<BoatFormValues>;
  stepIndex: number;
}

const EMPTY_DRAFT: BoatDraft = { changes: {}, stepIndex: 0 };

const useBoatDrafts = savedStore<{ drafts: Record<string, BoatDraft | undefined> }>(
  { name: 'boatDrafts', scope: 'personal', version: 1 },
  () => ({ drafts: {} }),
);

export const useBoatDraft = (draftKey: string): BoatDraft =>
  useBoatDrafts(({ drafts }) => drafts[draftKey] ?? EMPTY_DRAFT);

export const hasChanges = (draft: BoatDraft): boolean => Object.keys(draft.changes).length > 0;

export function updateBoatDraft(draftKey: string, update: Partial<BoatDraft>): void {
  useBoatDrafts.setState(({ drafts }) => ({
    drafts: { ...drafts, [draftKey]: { ...EMPTY_DRAFT, ...drafts[draftKey], ...update } },
  }));
}

export function clearBoatDraft(draftKey: string): void {
  useBoatDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: undefined } }));
}
