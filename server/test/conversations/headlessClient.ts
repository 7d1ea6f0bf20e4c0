import { randomUUID } from 'node:crypto';
import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { createStore } from 'zustand/vanilla';
import { startOutboxWorker } from '../../../src/features/conversations/outboxWorker';
import { findGaps, mergeMessages, syncThread } from '../../../src/features/conversations/thread';
import { createApi } from '../../../src/services/api';
import { CallFailure } from '../../../src/services/callFailure';
import { createLive } from '../../../src/services/live';

const EMPTY_SNAPSHOT = JSON.stringify({ entries: [], thread: [] });

/** The app's socket client, outbox worker and thread sync for one conversation, without React. */
export function startHeadlessClient({ baseUrl, token, conversationId }, snapshot = EMPTY_SNAPSHOT) {
  const persisted = JSON.parse(snapshot);
  const store = createStore(() => ({ entries: persisted.entries }));
  const api = createApi({ baseUrl, getToken: () => token, hasNetwork: async () => true });
  const live = createLive({ baseUrl });
  let { thread } = persisted;

  async function fetchPage(query) {
    const { items } = await api.call(conversationRoutes.listMessages, {
      params: { id: conversationId },
      query,
    });
    return items;
  }

  async function refetchThread() {
    try {
      thread = await syncThread({ fetchPage, getCached: () => thread });
    } catch (error) {
      if (!(error instanceof CallFailure)) throw error;
    }
  }

  function receiveMessage(message) {
    thread = mergeMessages(thread, [message]);
    if (findGaps(thread).length > 0) void refetchThread();
  }

  live.socket.io.reconnectionDelay(10).reconnectionDelayMax(50).timeout(1000);
  live.socket.on('connect', refetchThread).on('message:new', receiveMessage);
  live.setToken(token);
  const stopWorker = startOutboxWorker({
    store,
    live,
    onSent: receiveMessage,
    ackTimeoutMs: 400,
    retryDelayMs: 10,
  });

  return {
    getThread: () => thread,
    getEntries: () => store.getState().entries,
    enqueueText: (text) =>
      store.setState(({ entries }) => ({
        entries: [...entries, { conversationId, clientId: randomUUID(), text }],
      })),
    /** Stops as a killed app would, and returns the state that its storage would hold. */
    stop() {
      stopWorker();
      live.setToken(null);
      return JSON.stringify({ entries: store.getState().entries, thread });
    },
  };
}
