import { runtime } from '../../services/runtime';
import { prefetchRequest } from '../planning/useRequest';
import { buildConversationQuery, buildThreadQuery, getCachedThread } from './queries';
import { getContiguousSeq } from './thread';

/** Caches a conversation for offline reading. Costs at most one call if the thread is current. Never rejects. */
export async function prefetchConversation(conversationId: string): Promise<void> {
  const { queryClient } = runtime();
  const conversationQuery = buildConversationQuery(conversationId);
  await queryClient.prefetchQuery({ ...conversationQuery, staleTime: Infinity });

  const conversation = queryClient.getQueryData(conversationQuery.queryKey);
  const cachedSeq = getContiguousSeq(getCachedThread(conversationId) ?? []);
  if (!conversation || cachedSeq >= conversation.lastMessage.seq) return;
  await Promise.all([
    queryClient.prefetchQuery(buildThreadQuery(conversationId)),
    prefetchRequest(conversation.requestId),
  ]);
}
