import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { savedStore } from '../../store/savedStore';
import { discardKeptPhoto, uploadKeptPhoto } from '../photos/keptPhotos';
import { appendDraftText, type Draft } from './drafts';
import type { OutboxEntry, OutboxState } from './outboxWorker';

/** At 3 UTF-8 bytes per code unit, this keeps the persisted value below Android's 2 MB limit. */
const MAX_SERIALIZED_LENGTH = 400_000;

export const useOutbox = savedStore<OutboxState>({ name: 'outbox', scope: 'personal', version: 1 }, () => ({
  entries: [],
}));

/** The fraction uploaded, by photo name, for uploads in flight. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

/** Queues one entry per photo, with the text on the last. Returns false, queueing nothing, if the outbox is full. */
export function enqueueDraft(conversationId: string, { text, photoNames }: Draft): boolean {
  const contents = [
    ...photoNames.slice(0, -1).map((photoName) => ({ text: '', photoName })),
    { text, photoName: photoNames.at(-1) },
  ];
  const entries = [
    ...useOutbox.getState().entries,
    ...contents.map((content) => ({ ...content, conversationId, clientId: randomUUID() })),
  ];
  if (JSON.stringify(entries).length > MAX_SERIALIZED_LENGTH) return false;
  useOutbox.setState({ entries });
  return true;
}

const listOtherEntries = (entry: OutboxEntry) =>
  useOutbox.getState().entries.filter(({ clientId }) => clientId !== entry.clientId);

/** Requeues a failed entry behind the others. */
export function retryEntry(entry: OutboxEntry): void {
  useOutbox.setState({ entries: [...listOtherEntries(entry), { ...entry, failure: undefined }] });
}

export function deleteEntry(entry: OutboxEntry): void {
  useOutbox.setState({ entries: listOtherEntries(entry) });
  if (entry.photoName) void discardKeptPhoto(entry.photoName);
}

/** Aborts a photo's upload and returns its caption to the draft. */
export function cancelEntry(entry: OutboxEntry): void {
  deleteEntry(entry);
  appendDraftText(entry.conversationId, entry.text);
}

export async function uploadMessagePhoto(photoName: string, signal: AbortSignal): Promise<string> {
  const setProgress = (fraction?: number) => useUploadProgress.setState({ [photoName]: fraction });
  setProgress(0);
  try {
    const { url } = await uploadKeptPhoto(photoName, 'message', { signal, onProgress: setProgress });
    return url;
  } finally {
    setProgress(undefined);
  }
}
