import type { Message } from '@eight-bells/contract/conversations/message';
import type { Page, PageQuery } from '@eight-bells/contract/core/wire';
import { z } from 'zod';
import type { Context } from '../core/context';
import { mapPage, readCursor, toPage } from '../core/paging';
import { serializeMessage } from './serializeMessage';

const seqCursor = z.tuple([z.coerce.number().pipe(z.int32())]);

/** One page, newest first, below `cursor` or `beforeSeq`. The caller authorizes access to `conversation`. */
export async function listMessages(
  ctx: Context,
  conversation: { id: string; timeZone: string },
  { cursor, limit, beforeSeq }: PageQuery & { beforeSeq?: number },
): Promise<Page<Message>> {
  const upperBound = cursor ? readCursor(cursor, seqCursor)[0] : beforeSeq;
  let query = ctx.db.selectFrom('messages').selectAll().where('conversationId', '=', conversation.id);
  if (upperBound !== undefined) query = query.where('seq', '<', upperBound);
  const rows = await query
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, ({ seq }) => [seq]);
  return mapPage(page, (row) => serializeMessage(row, conversation.timeZone));
}
