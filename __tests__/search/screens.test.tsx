import { searchRoutes } from '@eight-bells/contract/search/routes';
import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { page, refusal } from '../support/fakeServer';
import { renderApp, settle } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const CITY = { id: '8', name: 'San Diego', state: 'CA', lat: 32.7157, lng: -117.1647, boatCount: 1 };
const BOAT = {
  id: 'boat-1',
  captainId: 'captain-1',
  name: 'Evening Star',
  description: 'A steady trawler.',
  photos: ['/photos/1'],
  capacity: 12,
  departureName: 'Shelter Island',
  lat: 32.7152,
  lng: -117.2268,
  city: 'San Diego',
  state: 'CA',
  serviceTypes: ['scattering'],
  boarding: 'rollOn',
  startingPriceCents: 90_000,
  distanceMiles: 3.6,
  prices: [{ label: 'Morning trip', amountCents: 90_000, unit: 'flat', kind: 'package', serviceType: null }],
  seating: '',
  captain: { name: 'Elena Marsh', verified: true, usualReplyMinutes: 130 },
};
const PIN = { lat: 32.715, lng: -117.227, boatCount: 1, startingPriceCents: 90_000, capacity: 12 };

const replies = [
  [searchRoutes.coasts, page([{ id: 'pacific', cities: [CITY] }])],
  [searchRoutes.boats, page([BOAT])],
  [searchRoutes.pins, page([PIN])],
  [searchRoutes.shortlist, page([BOAT])],
  [searchRoutes.boat, BOAT],
];

const getBoatCard = () => screen.getByRole('button', { name: /^Evening Star\. / });

async function renderResults(options = {}) {
  const app = await renderApp({ replies, ...options });
  await pressControl('San Diego, CA, 1 boat');
  return app;
}

test('a tablet renders the list beside the map', async () => {
  await renderResults({ window: 'tablet' });
  expect(getBoatCard()).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Boat from $900. Up to 12 guests' })).toBeOnTheScreen();
});

test('the list still renders when the pins request fails', async () => {
  await renderResults({
    window: 'tablet',
    replies: [...replies, [searchRoutes.pins, refusal('server_fault')]],
  });
  expect(screen.getByText('The map’s boats did not load')).toBeOnTheScreen();
  expect(getBoatCard()).toBeOnTheScreen();
});

test('Boat Detail rounds the usual reply time up to whole hours', async () => {
  await renderApp({ replies, link: '/find/boats/boat-1' });
  expect(screen.getByText('Usually replies within 3 hours')).toBeOnTheScreen();
});

test('Boat Detail offers no request on the viewer’s own boat', async () => {
  const signedInAs = {
    id: BOAT.captainId,
    name: 'Elena Marsh',
    roles: ['family', 'captain'],
    activeMode: 'family',
  };
  await renderApp({ replies, signedInAs, link: '/find/boats/boat-1' });
  expect(screen.getByText('This is your boat, as families see it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request a quote' })).toBeNull();
});

test('the Shortlist screen renders a saved boat', async () => {
  await renderResults();
  await pressControl('Save Evening Star to your shortlist');
  await pressControl('Your shortlist');
  expect(screen.getByRole('heading', { name: 'Your shortlist' })).toBeOnTheScreen();
  expect(getBoatCard()).toBeOnTheScreen();
});

test('a blocked location permission offers Settings without prompting', async () => {
  const { device } = await renderApp({ replies, device: { locator: { permission: async () => 'blocked' } } });
  await pressControl('Near me');
  await pressControl('Open Settings');
  expect(device.openSettings).toHaveBeenCalledTimes(1);
  expect(device.locator.ask).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the hardware Back button returns from results to the start view', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderResults();
    await settle(addEventListener.mock.lastCall[1]);
    expect(screen.getByText('Recent searches')).toBeOnTheScreen();
  });
}
