import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { useState } from 'react';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { t } from '../../i18n/t';
import { announceText } from '../../lib/screenReader';
import { useUser } from '../../store/session';
import { formatPreview } from './formatMessage';
import { getContiguousSeq, type Thread } from './thread';
import { useSocketEvent } from './useSocketEvent';
import { useReadReceipt } from './useThreadPresence';

/**
 * Sends read receipts up to `viewedSeq`, the highest `seq` that has entered the list's viewport. Returns the
 * position of the "New messages" divider, which outlasts the receipt, and the count not yet displayed.
 */
export function useUnreadMarker(conversation: Conversation, thread: Thread, viewedSeq: number) {
  const userId = useUser()?.id;
  const isVisible = useIsScreenVisible();
  const [initialReadSeq] = useState(conversation.readSeq);
  const [displayedSeq, setDisplayedSeq] = useState(conversation.readSeq);
  // Messages that arrive while the user is watching get no divider.
  const [liveSeqs, setLiveSeqs] = useState<ReadonlySet<number>>(new Set());

  useSocketEvent('message:new', (message) => {
    if (message.conversationId !== conversation.id || message.senderId === userId || !isVisible) return;
    const text = formatPreview(message, conversation);
    announceText(
      message.event ? text : t('conversations.attributed', { name: conversation.counterpartName, text }),
    );
    setLiveSeqs((seqs) => new Set(seqs).add(message.seq));
  });

  const incoming = thread.filter(({ seq, senderId }) => seq > initialReadSeq && senderId !== userId);
  const maxSeq = Math.min(viewedSeq, getContiguousSeq(thread));
  const readableSeq = incoming.find(({ seq }) => seq <= maxSeq)?.seq ?? 0;
  if (isVisible && readableSeq > displayedSeq) setDisplayedSeq(readableSeq);
  useReadReceipt(conversation, displayedSeq);

  return {
    firstUnreadSeq: incoming.filter(({ seq }) => !liveSeqs.has(seq)).at(-1)?.seq,
    unseenCount: incoming.filter(({ seq }) => seq > displayedSeq).length,
  };
}
