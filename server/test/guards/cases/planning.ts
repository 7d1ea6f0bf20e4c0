import { randomUUID } from 'node:crypto';
import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { planningRoutes as routes } from '@eight-bells/contract/planning/routes';
import { givenCaptain } from '../../../../dev/given/captains';
import { DEFAULT_OFFER } from '../../../../dev/given/planning';
import { saveReply } from '../../../src/planning/savedReplies';
import { createRecordCase } from './createRecordCase';

const buildNoteInput = () => ({ body: { note: 'Thank you.' } });

const buildRequestFields = (date) => ({
  date,
  groupSize: 4,
  serviceType: 'scattering',
  wishes: 'A short reading.',
  inMemoryOf: 'Daniel',
  mobilityNeeds: 'One walker.',
  flexibleDates: true,
});

async function seedConversationCase({ seedRequest }) {
  const { family, conversationId } = await seedRequest();
  return { owner: family, params: { id: conversationId } };
}

/** A case for a list that contains the `idField` of a new offer. */
function createListCase(idField) {
  return async ({ seedOffer }) => {
    const offer = await seedOffer();
    return { owner: offer.family, privateValue: offer[idField] };
  };
}

async function seedSavedReply({ ctx }) {
  const owner = await givenCaptain(ctx);
  return { owner, ...(await saveReply(ctx, owner.id, 'We leave at nine.')) };
}

export const PLANNING_CASES = [
  [routes.boatDays, ({ boat }) => ({ params: { id: boat.id } })],
  [
    routes.createRequest,
    async ({ seedRequest }) => {
      const { family, boat, date } = await seedRequest();
      return {
        owner: family,
        body: { boatId: boat.id, ...buildRequestFields(date) },
        privateValue: family.id,
      };
    },
  ],
  [routes.openRequests, createListCase('requestId')],
  [routes.readRequest, createRecordCase('seedRequest', 'either')],
  [
    routes.changeRequest,
    createRecordCase('seedRequest', 'family', ({ date }) => ({ body: buildRequestFields(date) })),
  ],
  [routes.withdrawRequest, createRecordCase('seedRequest', 'family', buildNoteInput)],
  [routes.declineRequest, createRecordCase('seedRequest', 'captain', buildNoteInput)],
  [
    routes.closeOtherRequests,
    createRecordCase('seedBooking', 'family', ({ requestId }) => ({ params: { id: requestId } })),
  ],

  [
    routes.sendOffer,
    async ({ seedRequest }) => {
      const { id, date, captain, family } = await seedRequest();
      const body = { ...DEFAULT_OFFER, requestId: id, date, requestRevision: 0 };
      return { owner: captain, counterpart: family, body };
    },
  ],
  [routes.openOffers, createListCase('id')],
  [routes.readOffer, createRecordCase('seedOffer', 'either')],
  [routes.declineOffer, createRecordCase('seedOffer', 'family', buildNoteInput)],
  [routes.withdrawOffer, createRecordCase('seedOffer', 'captain', buildNoteInput)],

  [routes.saveReply, async ({ ctx }) => ({ owner: await givenCaptain(ctx), body: { text: 'Yes, we can.' } })],
  [
    routes.savedReplies,
    async (fixtures) => {
      const { owner, id } = await seedSavedReply(fixtures);
      return { owner, privateValue: id };
    },
  ],
  [
    routes.removeReply,
    async (fixtures) => {
      const { owner, id } = await seedSavedReply(fixtures);
      return { owner, params: { id } };
    },
  ],

  [
    conversationRoutes.listConversations,
    async ({ seedRequest }) => {
      const { captain, conversationId } = await seedRequest();
      return { owner: captain, query: { group: 'new' }, privateValue: conversationId };
    },
  ],
  [
    conversationRoutes.getUnreadCounts,
    async ({ seedOffer }) => ({ owner: (await seedOffer()).family, privateValue: '"family":1' }),
  ],
  [conversationRoutes.getConversation, seedConversationCase],
  [conversationRoutes.blockCounterpart, seedConversationCase],
  [conversationRoutes.unblockCounterpart, seedConversationCase],
  [
    conversationRoutes.listMessages,
    async (fixtures) => ({ ...(await seedConversationCase(fixtures)), query: { beforeSeq: 5 } }),
  ],
];

/** Builds a valid payload for each socket event from a conversation's id. */
export const EVENT_PAYLOAD_BUILDERS = {
  join: (conversationId) => conversationId,
  typing: (conversationId) => conversationId,
  'message:read': (conversationId) => ({ conversationId, seq: 1 }),
  'message:send': (conversationId) => ({
    conversationId,
    clientId: randomUUID(),
    text: 'Hello',
    photoUrl: null,
  }),
};
