import type { Message } from '@eight-bells/contract/conversations/message';
import { LIMITS } from '@eight-bells/contract/core/limits';

// No React Native imports: the delivery test runs this module in Node.

export const PAGE_SIZE = 30;
/** Above this many missing messages, the older cached ones are dropped and load again on scrolling. */
const MAX_GAP_SIZE = 500;

/** The cached messages of one conversation, newest first and unique by `seq`. May have gaps until synced. */
export type Thread = readonly Message[];

export interface ThreadSource {
  /** Resolves with up to `limit` messages below `beforeSeq`, newest first. */
  fetchPage: (query: { beforeSeq?: number; limit: number }) => Promise<Message[]>;
  /** Called again after each fetch, because live messages can enter the cache meanwhile. */
  getCached: () => Thread;
}

export function mergeMessages(thread: Thread, messages: Thread): Thread {
  const messagesBySeq = new Map([...thread, ...messages].map((message) => [message.seq, message]));
  return [...messagesBySeq.values()].sort((a, b) => b.seq - a.seq);
}

/** Each run of missing messages, newest first. A run ends just below `beforeSeq`. */
export function findGaps(thread: Thread): { beforeSeq: number; size: number }[] {
  return thread.flatMap(({ seq }, index) => {
    const olderMessage = thread[index + 1];
    return olderMessage && seq - olderMessage.seq > 1
      ? [{ beforeSeq: seq, size: seq - olderMessage.seq - 1 }]
      : [];
  });
}

/** The highest `seq` with no gap below it, or 0 for an empty thread. */
export function getContiguousSeq(thread: Thread): number {
  const oldestGap = findGaps(thread).at(-1);
  return oldestGap ? oldestGap.beforeSeq - oldestGap.size - 1 : (thread[0]?.seq ?? 0);
}

export const hasOlderMessages = (thread: Thread): boolean => (thread.at(-1)?.seq ?? 1) > 1;

/** Fetches the newest page and every missing message down to the cached ones. The result has no gaps. */
export async function syncThread({ fetchPage, getCached }: ThreadSource): Promise<Thread> {
  let fetchedMessages: Thread = await fetchPage({ limit: PAGE_SIZE });
  for (;;) {
    const thread = mergeMessages(getCached(), fetchedMessages);
    const [gap] = findGaps(thread);
    if (!gap) return thread;

    const { beforeSeq, size } = gap;
    const page =
      size > MAX_GAP_SIZE ? [] : await fetchPage({ beforeSeq, limit: Math.min(size, LIMITS.pageSize) });
    if (page.length === 0) return thread.filter(({ seq }) => seq >= beforeSeq);
    fetchedMessages = [...fetchedMessages, ...page];
  }
}
