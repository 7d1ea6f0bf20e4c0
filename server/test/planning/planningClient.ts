import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { DEFAULT_OFFER } from '../../../dev/given/planning';

/** API calls for seeded records. `seeded` is the result of `seedRequest`, `seedOffer` or `seedBooking`. */
export function createPlanningClient(world) {
  const getParams = (seeded) => ({ id: seeded.requestId ?? seeded.id });
  return {
    readRequest: (seeded) =>
      world.call(seeded.family, planningRoutes.readRequest, { params: getParams(seeded) }),
    readOffer: (offer) => world.call(offer.family, planningRoutes.readOffer, { params: { id: offer.id } }),
    changeRequest: (seeded, body) =>
      world.call(seeded.family, planningRoutes.changeRequest, { params: getParams(seeded), body }),
    sendOffer: (seeded, terms = {}, headers = {}) =>
      world.call(seeded.captain, planningRoutes.sendOffer, {
        body: { ...DEFAULT_OFFER, requestId: getParams(seeded).id, ...terms },
        headers,
      }),
    /** Returns the messages oldest first. */
    listMessages: async ({ family, conversationId }) => {
      const page = await world.call(family, conversationRoutes.listMessages, {
        params: { id: conversationId },
      });
      return page.items.toReversed();
    },
  };
}
