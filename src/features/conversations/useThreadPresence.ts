import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { runtime } from '../../services/runtime';
import { emitWithTimeout } from './emitWithTimeout';
import { getCachedThread, refetchThread } from './queries';
import { getContiguousSeq } from './thread';

function subscribeToConnection(listener: () => void): () => void {
  const { socket } = runtime().live;
  socket.on('connect', listener).on('disconnect', listener);
  return () => void socket.off('connect', listener).off('disconnect', listener);
}

const useIsSocketConnected = (): boolean =>
  useSyncExternalStore(subscribeToConnection, () => runtime().live.socket.connected);

async function joinConversation(conversationId: string): Promise<void> {
  const response = await emitWithTimeout(runtime().live, 'join', conversationId);
  const thread = getCachedThread(conversationId);
  if (!response || 'error' in response || !thread) return;
  if (response.lastSeq > getContiguousSeq(thread)) await refetchThread(conversationId);
}

/** Emits `join` whenever the screen becomes visible or the socket reconnects, to detect missed messages. */
export function useJoinConversation(conversationId: string): void {
  const isVisible = useIsScreenVisible();
  const isConnected = useIsSocketConnected();
  useEffect(() => {
    if (isVisible && isConnected) void joinConversation(conversationId);
  }, [conversationId, isVisible, isConnected]);
}

/** Reports `displayedSeq` as read. A receipt lost with its connection is emitted again on reconnecting. */
export function useReadReceipt({ id: conversationId, readSeq }: Conversation, displayedSeq: number): void {
  const isConnected = useIsSocketConnected();
  const isUnreported = displayedSeq > readSeq;
  useEffect(() => {
    if (!isConnected || !isUnreported) return;
    runtime().live.socket.emit('message:read', { conversationId, seq: displayedSeq }, () => undefined);
  }, [conversationId, displayedSeq, isUnreported, isConnected]);
}
