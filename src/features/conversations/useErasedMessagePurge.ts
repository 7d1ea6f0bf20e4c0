import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '../../store/session';
import { buildThreadQuery, refetchThread } from './queries';
import type { Thread } from './thread';

/** A sync never refetches old messages, so the cache is reset if it holds any that account deletion erased. */
export function useErasedMessagePurge({ id, restriction }: Conversation, thread: Thread = []): void {
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  const hasErasedMessages =
    restriction === 'counterpartDeleted' &&
    thread.some(
      ({ senderId, text, photoUrl }) => senderId !== null && senderId !== userId && (text || photoUrl),
    );
  useEffect(() => {
    if (!hasErasedMessages) return;
    queryClient.setQueryData(buildThreadQuery(id).queryKey, []);
    void refetchThread(id);
  }, [hasErasedMessages, id, queryClient]);
}
