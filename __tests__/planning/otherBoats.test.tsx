import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { screen } from '@testing-library/react-native';
import { page } from '../support/fakeServer';
import { FAMILY } from '../support/people';
import { renderApp } from '../support/renderApp';
import { BOAT, REQUEST } from './fixtures';

const buildBoat = (name) => ({
  ...BOAT,
  id: name,
  name,
  captainId: `${name}-captain`,
  photos: [],
  startingPriceCents: 91_000,
  distanceMiles: 0,
});

const buildDeclinedConversation = (date) => ({
  participantIds: [FAMILY.id, 'Sandpiper-captain'],
  request: { status: 'declined', date },
  restriction: null,
});

async function renderOtherBoats({ request = REQUEST, conversations = [] }) {
  const app = await renderApp({
    link: `/requests/${request.id}/other-boats`,
    signedInAs: FAMILY,
    replies: [
      [planningRoutes.readRequest, request],
      [searchRoutes.boats, page([buildBoat('Sandpiper'), buildBoat('Kestrel')])],
      [conversationRoutes.listConversations, page(conversations)],
    ],
  });
  await screen.findByText('Kestrel');
  return app;
}

test('a captain who declined another request for the same date is excluded', async () => {
  await renderOtherBoats({ conversations: [buildDeclinedConversation(REQUEST.date)] });
  expect(screen.queryByText('Sandpiper')).toBeNull();
});

test('a captain who declined a different date is listed', async () => {
  await renderOtherBoats({ conversations: [buildDeclinedConversation('2090-03-05')] });
  expect(screen.getByText('Sandpiper')).toBeOnTheScreen();
});

test('a booking canceled after its date searches without that date', async () => {
  const request = { ...REQUEST, status: 'closed', reason: 'bookingCanceled', date: '2020-03-20' };
  const { server } = await renderOtherBoats({ request });
  expect(server.callsTo(searchRoutes.boats).at(-1).query.date).toBeUndefined();
});
