import type { Message } from '@eight-bells/contract/conversations/message';
import { dayOf } from '@eight-bells/contract/core/time';
import type { OutboxEntry } from './outboxWorker';
import type { Thread } from './thread';

export type ThreadRow =
  | { type: 'message' | 'offer' | 'event'; key: string; message: Message; isOwn: boolean }
  | { type: 'pending'; key: string; entry: OutboxEntry }
  | { type: 'day'; key: string; sentAt: string }
  | { type: 'request' | 'unread' | 'gap'; key: string };

interface ThreadRowOptions {
  thread: Thread;
  entries: readonly OutboxEntry[];
  userId: string | undefined;
  firstUnreadSeq: number | undefined;
}

function getMessageRowType({ event, offerId }: Message) {
  if (event) return 'event';
  return offerId ? 'offer' : 'message';
}

/** Oldest first, with outbox entries last. An entry and its stored message share a key, so only one is shown. */
export function buildThreadRows({ thread, entries, userId, firstUnreadSeq }: ThreadRowOptions): ThreadRow[] {
  const rows: ThreadRow[] = [];
  let previous: Message | undefined;
  for (const message of [...thread].reverse()) {
    const { seq, sentAt } = message;
    // The oldest loaded message gets no divider unless it is the first. The list anchors its scroll position to
    // the top row, so that row must not move or disappear when an older page loads.
    const startsDay = previous ? dayOf(previous.sentAt) !== dayOf(sentAt) : seq === 1;
    if (previous && seq > previous.seq + 1) rows.push({ type: 'gap', key: `gap-${seq}` });
    if (startsDay) rows.push({ type: 'day', key: `day-${seq}`, sentAt });
    if (previous && seq === firstUnreadSeq) rows.push({ type: 'unread', key: `unread-${seq}` });

    const isOwn = message.senderId === userId;
    const type = getMessageRowType(message);
    rows.push({ type, key: (isOwn && message.clientId) || message.id, message, isOwn });
    if (seq === 1) rows.push({ type: 'request', key: 'request' });
    previous = message;
  }

  const storedKeys = new Set(rows.map(({ key }) => key));
  for (const entry of entries) {
    if (!storedKeys.has(entry.clientId)) rows.push({ type: 'pending', key: entry.clientId, entry });
  }
  return rows;
}
