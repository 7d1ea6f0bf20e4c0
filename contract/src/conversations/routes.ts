import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { idParams, pageOf, pageQuery } from '../core/wire';
import { conversation, inboxGroup, unreadCounts } from './conversation';
import { message } from './message';

export const conversationRoutes = defineRoutes({
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: "The caller's conversations as a family, or with `group` as a captain. Most recent first",
    access: 'user',
    query: pageQuery.extend({ group: inboxGroup.optional() }),
    response: pageOf(conversation),
  },
  getUnreadCounts: {
    method: 'GET',
    path: '/conversations/unread',
    summary: 'How many conversations have unread messages, per mode and Inbox group',
    access: 'user',
    response: unreadCounts,
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'A conversation',
    access: 'party',
    params: idParams,
    response: conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: "A conversation's messages, newest first",
    access: 'party',
    params: idParams,
    query: pageQuery.extend({ beforeSeq: z.coerce.number<number>().pipe(z.int32().min(1)).optional() }),
    response: pageOf(message),
  },
  blockCounterpart: {
    method: 'PUT',
    path: '/conversations/:id/block',
    summary: 'Block the other participant, which closes every open request between the two',
    access: 'party',
    params: idParams,
  },
  unblockCounterpart: {
    method: 'DELETE',
    path: '/conversations/:id/block',
    summary: "Remove the caller's block on the other participant",
    access: 'party',
    params: idParams,
  },
});
