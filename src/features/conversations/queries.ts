import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import type { Message } from '@eight-bells/contract/conversations/message';
import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import type { ReadReceipt } from '@eight-bells/contract/conversations/socketEvents';
import { queryOptions } from '@tanstack/react-query';
import { readOptions, refreshPaths } from '../../services/reads';
import { runtime } from '../../services/runtime';
import { useSession } from '../../store/session';
import { findGaps, mergeMessages, PAGE_SIZE, syncThread, type Thread, type ThreadSource } from './thread';

/** Outside the `/conversations` prefix, which is refetched after every message. */
const getThreadKey = (conversationId: string) => ['threads', conversationId];

export const getCachedThread = (conversationId: string): Thread | undefined =>
  runtime().queryClient.getQueryData<Thread>(getThreadKey(conversationId));

function createThreadSource(id: string, signal?: AbortSignal): ThreadSource {
  return {
    fetchPage: async (query) => {
      const page = await runtime().api.call(
        conversationRoutes.listMessages,
        { params: { id }, query },
        { signal },
      );
      return page.items;
    },
    getCached: () => getCachedThread(id) ?? [],
  };
}

export const buildThreadQuery = (conversationId: string) =>
  queryOptions({
    queryKey: getThreadKey(conversationId),
    queryFn: ({ signal }) => syncThread(createThreadSource(conversationId, signal)),
    // Structural sharing compares by index, and every new message shifts all indexes.
    structuralSharing: false,
    meta: { saved: 'recent' },
    gcTime: Infinity,
  });

export const buildConversationQuery = (id: string) =>
  readOptions(conversationRoutes.getConversation, { params: { id } }, { saved: 'recent' });

/** Seeds the detail query from a list row, so that the screen's header renders without a round trip. */
export function cacheConversation(conversation: Conversation): void {
  runtime().queryClient.setQueryData(buildConversationQuery(conversation.id).queryKey, conversation);
}

/** Does nothing for a thread that is not cached. */
function addToThread(conversationId: string, messages: Message[]): Thread | undefined {
  return runtime().queryClient.setQueryData<Thread>(
    getThreadKey(conversationId),
    (thread) => thread && mergeMessages(thread, messages),
  );
}

export const refetchThread = (conversationId: string): Promise<void> =>
  refreshPaths([getThreadKey(conversationId).join('/')]);

export function receiveMessage(message: Message): void {
  const thread = addToThread(message.conversationId, [message]);
  if (!thread || findGaps(thread).length > 0) void refetchThread(message.conversationId);
}

export function receiveReadReceipt({ conversationId, userId, seq }: ReadReceipt): void {
  const field = userId === useSession.getState().user?.id ? 'readSeq' : 'counterpartReadSeq';
  runtime().queryClient.setQueryData(
    buildConversationQuery(conversationId).queryKey,
    (conversation) => conversation && { ...conversation, [field]: Math.max(conversation[field], seq) },
  );
}

export async function loadOlderMessages(conversationId: string): Promise<void> {
  const { fetchPage, getCached } = createThreadSource(conversationId);
  const beforeSeq = getCached().at(-1)?.seq;
  const page = await fetchPage({ beforeSeq, limit: PAGE_SIZE });
  // A concurrent sync may have dropped the messages that this page adjoins.
  if (getCached().at(-1)?.seq === beforeSeq) addToThread(conversationId, page);
}
