import { LIMITS } from '@eight-bells/contract/core/limits';
import { savedStore } from '../../store/savedStore';

/** Far above the message limit, so that an overlong paste shows an error instead of being cut. Bounds storage. */
export const MAX_DRAFT_LENGTH = 10 * LIMITS.messageLength;

export interface Draft {
  text: string;
  /** Names in `KeptFiles`. */
  photoNames: string[];
}

export const EMPTY_DRAFT: Draft = { text: '', photoNames: [] };

const useDrafts = savedStore<Record<string, Draft | undefined>>(
  { name: 'messageDrafts', scope: 'personal', version: 1 },
  () => ({}),
);

export const useDraft = (conversationId: string): Draft =>
  useDrafts((drafts) => drafts[conversationId] ?? EMPTY_DRAFT);

export function updateDraft(conversationId: string, changes: Partial<Draft>): void {
  const draft = { ...(useDrafts.getState()[conversationId] ?? EMPTY_DRAFT), ...changes };
  const isEmpty = draft.text === '' && draft.photoNames.length === 0;
  useDrafts.setState({ [conversationId]: isEmpty ? undefined : draft });
}

export function appendDraftText(conversationId: string, text: string): void {
  const currentText = useDrafts.getState()[conversationId]?.text.trimEnd();
  updateDraft(conversationId, { text: [currentText, text].filter(Boolean).join('\n') });
}
