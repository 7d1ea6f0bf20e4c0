import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useUser } from '../../store/session';
import { formatPreview } from './formatMessage';
import { getContiguousSeq, type Thread } from './thread';
import { useSocketEvent } from './useSocketEvent';
import { useIsScreenVisible, useReadReceipt } from './useThreadPresence';

/**
 * Sends read receipts while the end of the thread is on screen. Returns the position of the "New messages"
 * divider, which stays after the messages are read, and the count of messages not yet displayed.
 */
export function useUnreadMarker(conversation: Conversation, thread: Thread, isAtEnd: boolean) {
  const userId = useUser()?.id;
  const isVisible = useIsScreenVisible();
  const isReading = isVisible && isAtEnd;
  const [initialReadSeq] = useState(conversation.readSeq);
  const [displayedSeq, setDisplayedSeq] = useState(conversation.readSeq);
  // Messages that arrive while the user is watching get no divider.
  const [liveSeqs, setLiveSeqs] = useState<ReadonlySet<number>>(new Set());

  useSocketEvent('message:new', (message) => {
    if (message.conversationId !== conversation.id || message.senderId === userId || !isVisible) return;
    AccessibilityInfo.announceForAccessibility(formatPreview(message, conversation));
    if (isAtEnd) setLiveSeqs((seqs) => new Set(seqs).add(message.seq));
  });

  const incoming = thread.filter(({ seq, senderId }) => seq > initialReadSeq && senderId !== userId);
  const contiguousSeq = getContiguousSeq(thread);
  const readableSeq = incoming.find(({ seq }) => seq <= contiguousSeq)?.seq ?? 0;
  if (isReading && readableSeq > displayedSeq) setDisplayedSeq(readableSeq);
  useReadReceipt(conversation, displayedSeq);

  return {
    firstUnreadSeq: incoming.filter(({ seq }) => !liveSeqs.has(seq)).at(-1)?.seq,
    unseenCount: incoming.filter(({ seq }) => seq > displayedSeq).length,
  };
}
