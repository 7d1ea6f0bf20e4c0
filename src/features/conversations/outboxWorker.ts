import type { Message } from '@eight-bells/contract/conversations/message';
import { problem } from '@eight-bells/contract/core/problem';
import { ERRORS, isErrorCode } from '@eight-bells/contract/errors';
import type { StoreApi } from 'zustand/vanilla';
import { CallFailure } from '../../services/callFailure';
import type { Live } from '../../services/live';
import { emitWithTimeout } from './emitWithTimeout';

// No React Native imports: the delivery test runs this module in Node.

const RETRY_DELAY_MS = 2000;

export interface OutboxEntry {
  clientId: string;
  conversationId: string;
  text: string;
  /** The photo's name in `KeptFiles`. */
  photoName?: string;
  /** Set once the photo is uploaded, so that a retry skips the upload. */
  photoUrl?: string;
  /** The server's refusal as a problem string, such as `too_long:4000`. Absent while queued. */
  failure?: string;
}

export interface OutboxState {
  entries: OutboxEntry[];
}

interface OutboxWorkerOptions {
  store: StoreApi<OutboxState>;
  live: Live;
  /** Resolves with the photo's URL. Rejects with a `CallFailure`, or another error if the file is missing. */
  uploadPhoto: (photoName: string, signal: AbortSignal) => Promise<string>;
  /** Called with the stored message just before its entry is removed. */
  onSent: (message: Message, entry: OutboxEntry) => void;
  ackTimeoutMs?: number;
  retryDelayMs?: number;
}

type SendResult =
  { status: 'sent'; message: Message } | { status: 'failed'; failure: string } | { status: 'queued' };

/** Server faults and an expired session leave the entry queued. Every other error code fails it. */
function classifyError(error: { code: string; limit?: string; fields?: Record<string, string> }): SendResult {
  const code = isErrorCode(error.code) ? error.code : 'invalid';
  if (ERRORS[code][0] >= 500 || code === 'signed_out') return { status: 'queued' };
  const [fieldProblem] = Object.values(error.fields ?? {});
  return { status: 'failed', failure: fieldProblem ?? problem(code, error.limit) };
}

function classifyUploadError(error: unknown): SendResult {
  if (!(error instanceof CallFailure)) return { status: 'failed', failure: problem('photo_unknown') };
  if (error.kind !== 'refused') return { status: 'queued' };
  return classifyError({ code: error.code ?? 'invalid', limit: error.limit });
}

/**
 * Sends queued entries while the socket is connected. Each conversation has one entry in flight, which
 * preserves its order; the server deduplicates retries by `clientId`. Returns a function that stops the worker.
 */
export function startOutboxWorker(options: OutboxWorkerOptions): () => void {
  const { store, live, uploadPhoto, onSent, ackTimeoutMs, retryDelayMs = RETRY_DELAY_MS } = options;
  const { socket } = live;
  const inFlightByConversation = new Map<string, { clientId: string; controller: AbortController }>();
  let isStopped = false;

  function updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
    }));
  }

  async function sendEntry(entry: OutboxEntry, signal: AbortSignal): Promise<SendResult> {
    const { clientId, conversationId, text, photoName } = entry;
    let { photoUrl } = entry;
    if (photoName && !photoUrl) {
      try {
        photoUrl = await uploadPhoto(photoName, signal);
      } catch (error) {
        return classifyUploadError(error);
      }
      if (signal.aborted) return { status: 'queued' };
      updateEntry(clientId, { photoUrl });
    }

    const response = await emitWithTimeout(
      live,
      'message:send',
      { conversationId, clientId, text, photoUrl },
      ackTimeoutMs,
    );
    if (!response) return { status: 'queued' };
    return 'error' in response ? classifyError(response.error) : { status: 'sent', message: response };
  }

  async function processEntry(entry: OutboxEntry): Promise<void> {
    const { clientId, conversationId } = entry;
    const controller = new AbortController();
    inFlightByConversation.set(conversationId, { clientId, controller });
    const result = await sendEntry(entry, controller.signal);
    if (isStopped) return;

    if (result.status === 'sent') {
      onSent(result.message, entry);
      store.setState(({ entries }) => ({ entries: entries.filter((other) => other.clientId !== clientId) }));
    } else if (result.status === 'failed') {
      updateEntry(clientId, { failure: result.failure });
    } else {
      await new Promise<void>((resolve) => setTimeout(resolve, retryDelayMs));
    }
    inFlightByConversation.delete(conversationId);
    flushQueue();
  }

  function flushQueue(): void {
    const { entries } = store.getState();
    for (const { clientId, controller } of inFlightByConversation.values()) {
      if (!entries.some((entry) => entry.clientId === clientId)) controller.abort();
    }
    if (isStopped || !socket.connected) return;
    for (const entry of entries) {
      if (!entry.failure && !inFlightByConversation.has(entry.conversationId)) void processEntry(entry);
    }
  }

  const unsubscribe = store.subscribe(flushQueue);
  socket.on('connect', flushQueue);
  flushQueue();

  return () => {
    isStopped = true;
    unsubscribe();
    socket.off('connect', flushQueue);
    for (const { controller } of inFlightByConversation.values()) controller.abort();
  };
}
