import { conversationRoutes as routes } from '@eight-bells/contract/conversations/routes';
import { type Area, listen, serve } from '../core/area';
import { emitTo } from '../core/live';
import { blockCounterpart, unblockCounterpart } from './blocks';
import { listMessages } from './listMessages';
import { markRead } from './markRead';
import { requireParticipant } from './participants';
import { getConversation, getUnreadCounts, listConversations } from './readConversations';
import { sendMessage } from './sendMessage';
import { isBlocked } from './isBlocked';
import { sendUnreadAlerts } from './unreadAlerts';

export const conversationsArea: Area = {
  routes: [
    serve(routes.listConversations, (ctx, { viewer, query }) => listConversations(ctx, viewer.userId, query)),
    serve(routes.getUnreadCounts, (ctx, { viewer }) => getUnreadCounts(ctx, viewer.userId)),
    serve(routes.getConversation, (ctx, { viewer, params }) =>
      getConversation(ctx, viewer.userId, params.id),
    ),
    serve(routes.listMessages, async (ctx, { viewer, params, query }) =>
      listMessages(ctx, await requireParticipant(ctx, viewer.userId, params.id), query),
    ),
    serve(routes.blockCounterpart, (ctx, { viewer, params }) =>
      blockCounterpart(ctx, viewer.userId, params.id),
    ),
    serve(routes.unblockCounterpart, (ctx, { viewer, params }) =>
      unblockCounterpart(ctx, viewer.userId, params.id),
    ),
  ],
  events: [
    // Broadcasts go to per-user rooms, so `join` subscribes to nothing and needs no replay after a reconnect.
    listen('join', (ctx, viewer, conversationId) => requireParticipant(ctx, viewer.userId, conversationId)),
    listen('message:send', (ctx, viewer, input) => sendMessage(ctx, viewer.userId, input)),
    listen('message:read', async (ctx, viewer, { conversationId, seq }) => {
      await markRead(ctx, viewer.userId, conversationId, seq);
      return {};
    }),
    listen('typing', async (ctx, viewer, conversationId) => {
      const { counterpartId } = await requireParticipant(ctx, viewer.userId, conversationId);
      if (!(await isBlocked(ctx, viewer.userId, counterpartId)))
        emitTo(ctx, [counterpartId], 'typing', { conversationId });
      return {};
    }),
  ],
  sweeps: [sendUnreadAlerts],
};
