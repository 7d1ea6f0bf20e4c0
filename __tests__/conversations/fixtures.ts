import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { page } from '../support/fakeServer';
import { CAPTAIN, FAMILY } from '../support/people';

export const CONVERSATION_ID = '00000000-0000-4000-8000-00000000c001';
export const CONVERSATION_LINK = `/conversations/${CONVERSATION_ID}`;

export const buildMessage = (seq: number, overrides = {}) => ({
  id: `message-${seq}`,
  conversationId: CONVERSATION_ID,
  seq,
  senderId: CAPTAIN.id,
  clientId: null,
  text: `Message ${seq}`,
  photoUrl: null,
  offerId: null,
  event: null,
  contactHidden: false,
  sentAt: '2027-01-05T09:00:00-08:00',
  sentAtZone: 'PST',
  status: 'sent',
  ...overrides,
});

/** Messages `newestSeq` down to `oldestSeq`. */
export const buildThread = (newestSeq: number, oldestSeq = 1, overrides = {}) =>
  Array.from({ length: newestSeq - oldestSeq + 1 }, (_, index) => buildMessage(newestSeq - index, overrides));

export function buildReplies(thread = buildThread(2), overrides = {}) {
  const conversation = {
    id: CONVERSATION_ID,
    requestId: 'request-1',
    participantIds: [FAMILY.id, CAPTAIN.id],
    role: 'family',
    counterpartName: CAPTAIN.name,
    boat: { name: 'Evening Star', photo: null },
    request: { date: '2027-02-06', groupSize: 6, serviceType: 'scattering', status: 'new' },
    lastMessage: thread[0],
    lastMessageAt: thread[0].sentAt,
    lastMessageAtZone: 'PST',
    turn: 'family',
    unreadCount: 0,
    readSeq: thread[0].seq,
    counterpartReadSeq: 0,
    restriction: null,
    ...overrides,
  };
  return [
    [conversationRoutes.getConversation, conversation],
    [conversationRoutes.listConversations, page([conversation])],
    [conversationRoutes.listMessages, page(thread)],
    [
      conversationRoutes.getUnreadCounts,
      { family: 1, captain: { new: 2, offered: 1, booked: 0, closed: 0 } },
    ],
  ];
}
