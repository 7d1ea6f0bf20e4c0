import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { fireEvent, screen } from '@testing-library/react-native';
import { page, refusal } from '../support/fakeServer';
import { CAPTAIN, FAMILY } from '../support/people';
import { renderApp, settle } from '../support/renderApp';
import { fillFields, pressControl } from '../support/userActions';
import { BOAT, BOAT_DAYS, OFFER, REQUEST } from './fixtures';

const LISTED_BOAT = {
  ...BOAT,
  captainId: CAPTAIN.id,
  captain: { name: CAPTAIN.name },
  photos: [],
  startingPriceCents: 91_000,
  distanceMiles: 0,
};
const OTHER_BOAT = { ...LISTED_BOAT, id: 'other-boat', captainId: 'other-captain', name: 'Sandpiper' };

function renderScreen(link, { user = FAMILY, replies = [] } = {}) {
  return renderApp({
    link,
    signedInAs: user,
    replies: [
      [searchRoutes.boat, OTHER_BOAT],
      [searchRoutes.boats, page([LISTED_BOAT, OTHER_BOAT])],
      [planningRoutes.boatDays, BOAT_DAYS],
      [planningRoutes.readRequest, REQUEST],
      [planningRoutes.openRequests, page([REQUEST])],
      ...replies,
    ],
  });
}

test('the request form copies the latest open request', async () => {
  await renderScreen(`/boats/${OTHER_BOAT.id}/request`);
  expect(screen.getByLabelText('Name of the person who died')).toHaveDisplayValue('Robert Alder');
});

test('the request form keeps its input when the server rejects the date', async () => {
  const replies = [[planningRoutes.createRequest, refusal('day_taken', { fields: { date: 'day_taken' } })]];
  await renderScreen(`/boats/${OTHER_BOAT.id}/request`, { replies });
  await settle(() => fireEvent.changeText(screen.getByLabelText('Wishes'), 'Two hymns'));
  await pressControl('Send request');

  expect(screen.getByText(/^That day is not available on this boat/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wishes')).toHaveDisplayValue('Two hymns');
});

test('the change form is replaced by a notice for an ended request', async () => {
  const replies = [[planningRoutes.readRequest, { ...REQUEST, status: 'declined', reason: 'declined' }]];
  await renderScreen(`/requests/${REQUEST.id}/change`, { replies });
  expect(screen.getByText('This request is no longer open')).toBeOnTheScreen();
});

test('the offer form shows the amount after the fee', async () => {
  await renderScreen(`/requests/${REQUEST.id}/offer`, { user: CAPTAIN });
  expect(screen.getByText('$819')).toBeOnTheScreen();
});

test('an extra is added to the price and the inclusions', async () => {
  const replies = [[planningRoutes.sendOffer, OFFER]];
  const { server } = await renderScreen(`/requests/${REQUEST.id}/offer`, { user: CAPTAIN, replies });
  await pressControl('Lunch, $120');
  await pressControl('Send offer');

  expect(server.callsTo(planningRoutes.sendOffer)).toMatchObject([
    { body: { amountCents: 103_000, inclusions: 'Morning trip\nPort fee\nLunch' } },
  ]);
});

test('other boats exclude the captain who was asked', async () => {
  await renderScreen(`/requests/${REQUEST.id}/other-boats`);
  expect(screen.getByText('Sandpiper')).toBeOnTheScreen();
  expect(screen.queryByText('Evening Star')).toBeNull();
});

test('the comparison omits a cached offer that has expired', async () => {
  const expiredOffer = { ...OFFER, id: 'expired', boat: OTHER_BOAT, expiresAt: '2020-01-01T09:00:00-08:00' };
  await renderScreen('/offers/compare', {
    replies: [[planningRoutes.openOffers, page([OFFER, expiredOffer])]],
  });
  expect(screen.getByLabelText(/Price:/)).toHaveAccessibleName('Evening Star, Price: $900.50');
});

describe('a draft of the request form', () => {
  const link = `/boats/${OTHER_BOAT.id}/request`;

  async function renderDraft() {
    const app = await renderScreen(link, { replies: [[planningRoutes.createRequest, REQUEST]] });
    await fillFields({ Wishes: 'Two hymns' });
    return app;
  }

  test('survives a restart', async () => {
    const app = await renderDraft();
    await app.restart({ link });
    expect(screen.getByLabelText('Wishes')).toHaveDisplayValue('Two hymns');
  });

  test('is cleared by sending', async () => {
    const app = await renderDraft();
    await pressControl('Send request');
    await app.restart({ link });
    expect(screen.getByLabelText('Wishes')).toHaveDisplayValue(REQUEST.wishes);
  });

  test('can be discarded after a restart', async () => {
    const app = await renderDraft();
    await app.restart({ link });
    await pressControl('Back');
    await pressControl('Discard');
    await app.restart({ link });
    expect(screen.getByLabelText('Wishes')).toHaveDisplayValue(REQUEST.wishes);
  });
});

test('a draft of the offer form survives a restart', async () => {
  const link = `/requests/${REQUEST.id}/offer`;
  const app = await renderScreen(link, { user: CAPTAIN });
  await pressControl('Lunch, $120');
  await app.restart({ link });
  expect(screen.getByDisplayValue('1030')).toBeOnTheScreen();
});
