import { planningRoutes as routes } from '@eight-bells/contract/planning/routes';
import { type Area, serve } from '../core/area';
import { createOnce } from '../core/once';
import { buildSinglePage } from '../core/paging';
import { type RateLimit, throttle } from '../core/throttle';
import { changeRequest } from './changeRequest';
import { closeOtherRequests, endRequestAsUser } from './closeRequest';
import { createRequest } from './createRequest';
import { endOfferAsUser } from './endOffer';
import { followUpRequests } from './followUpRequests';
import { listOpenOffers, readOffer } from './readOffers';
import { listOpenRequests, readRequest } from './readRequests';
import { removeReply, listSavedReplies, saveReply } from './savedReplies';
import { sendOffer } from './sendOffer';
import { readBoatDays } from './tripDays';

// Each request, change and offer can send someone an email and a text message.
const SEND_RATE_LIMIT: RateLimit = { name: 'requests-and-offers', tries: 300, minutes: 60 };

export const planningArea: Area = {
  routes: [
    serve(routes.boatDays, (ctx, { params }) => readBoatDays(ctx, params.id)),

    serve(routes.createRequest, async (ctx, call) => {
      const { userId } = call.viewer;
      await throttle(ctx, SEND_RATE_LIMIT, userId);
      const id = await createOnce(ctx, call, async (tx) => (await createRequest(tx, userId, call.body)).id);
      return readRequest(ctx, id, userId);
    }),
    serve(routes.openRequests, (ctx, { viewer, query }) => listOpenRequests(ctx, viewer.userId, query)),
    serve(routes.readRequest, (ctx, { viewer, params }) => readRequest(ctx, params.id, viewer.userId)),
    serve(routes.changeRequest, async (ctx, { viewer: { userId }, params, body }) => {
      await throttle(ctx, SEND_RATE_LIMIT, userId);
      await changeRequest(ctx, userId, params.id, body);
      return readRequest(ctx, params.id, userId);
    }),
    serve(routes.withdrawRequest, async (ctx, { viewer: { userId }, params, body }) => {
      await endRequestAsUser(ctx, params.id, { userId, role: 'family' }, body.note);
      return readRequest(ctx, params.id, userId);
    }),
    serve(routes.declineRequest, async (ctx, { viewer: { userId }, params, body }) => {
      await endRequestAsUser(ctx, params.id, { userId, role: 'captain' }, body.note);
      return readRequest(ctx, params.id, userId);
    }),
    serve(routes.closeOtherRequests, async (ctx, { viewer, params }) => ({
      closedCount: await closeOtherRequests(ctx, viewer.userId, params.id),
    })),

    serve(routes.sendOffer, async (ctx, call) => {
      const { userId } = call.viewer;
      await throttle(ctx, SEND_RATE_LIMIT, userId);
      const id = await createOnce(ctx, call, async (tx) => (await sendOffer(tx, userId, call.body)).id);
      return readOffer(ctx, id, userId);
    }),
    serve(routes.openOffers, (ctx, { viewer, query }) => listOpenOffers(ctx, viewer.userId, query)),
    serve(routes.readOffer, (ctx, { viewer, params }) => readOffer(ctx, params.id, viewer.userId)),
    serve(routes.declineOffer, async (ctx, { viewer: { userId }, params, body }) => {
      await endOfferAsUser(ctx, params.id, { userId, role: 'family' }, body.note);
      return readOffer(ctx, params.id, userId);
    }),
    serve(routes.withdrawOffer, async (ctx, { viewer: { userId }, params, body }) => {
      await endOfferAsUser(ctx, params.id, { userId, role: 'captain' }, body.note);
      return readOffer(ctx, params.id, userId);
    }),

    serve(routes.savedReplies, async (ctx, { viewer }) =>
      buildSinglePage(await listSavedReplies(ctx, viewer.userId)),
    ),
    serve(routes.saveReply, (ctx, { viewer, body }) => saveReply(ctx, viewer.userId, body.text)),
    serve(routes.removeReply, (ctx, { viewer, params }) => removeReply(ctx, viewer.userId, params.id)),
  ],
  sweeps: [followUpRequests],
};
