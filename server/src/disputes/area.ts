import { disputeRoutes } from '@eight-bells/contract/disputes/routes';
import { type Area, serve } from '../core/area';
import { createOnce } from '../core/once';
import { type RateLimit, throttle } from '../core/throttle';
import { openDispute } from './openDispute';
import { listDisputes, readDispute } from './readDisputes';

const DISPUTE_RATE_LIMIT: RateLimit = { name: 'disputes', tries: 30, minutes: 60 };

export const disputesArea: Area = {
  routes: [
    serve(disputeRoutes.create, async (ctx, call) => {
      const { userId } = call.viewer;
      await throttle(ctx, DISPUTE_RATE_LIMIT, userId);
      const disputeId = await createOnce(ctx, call, (tx) => openDispute(tx, userId, call.body));
      return readDispute(ctx, userId, disputeId);
    }),
    serve(disputeRoutes.list, (ctx, { viewer, query }) => listDisputes(ctx, viewer.userId, query)),
  ],
};
