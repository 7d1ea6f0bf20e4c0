import type { Context } from '../core/context';

interface RequestParties {
  id: string;
  familyId: string;
  captainId: string;
  timeZone: string;
}

/** Creates the request's conversation and returns its id. The caller appends the first message in `tx`. */
export async function openConversation(tx: Context, request: RequestParties): Promise<string> {
  const { id: requestId, familyId, captainId, timeZone } = request;
  const now = tx.clock.now();
  const { id } = await tx.db
    .insertInto('conversations')
    .values({ requestId, familyId, captainId, timeZone, lastMessageAt: now, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
