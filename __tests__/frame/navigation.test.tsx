import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { setAppearance } from '../../src/store/settings';
import { addSignOutWarning } from '../../src/store/signOutWarnings';
import { TAB_ROLE } from '../../src/ui/tabRoles';
import { refusal } from '../support/fakeServer';
import { CAPTAIN, FAMILY, sessionOf } from '../support/people';
import { settle } from '../support/renderApp';
import { routes, useBasket } from './sampleAreas';
import { everythingSaved, open, press, sees, signIn } from './steps';

jest.mock('../../src/navigation/allAreas', () => jest.requireActual('./sampleAreas'));

const NEIGHBOR = { ...FAMILY, id: 'another', name: 'Someone Else' };

const tabNames = (options = {}) =>
  screen
    .getAllByRole(TAB_ROLE, options)
    .filter((tab) => tab.props.accessibilityLargeContentTitle)
    .map((tab) => tab.props.accessibilityLabel);
const openTab = () => tabNames({ selected: true })[0];

describe('a visitor', () => {
  test('browses public tabs, and is invited to sign in on a private one', async () => {
    await open();
    expect(tabNames()).toEqual(['Find', 'Bookings', 'Guides']);
    await press('Guides', TAB_ROLE);
    expect(sees('All guides')).toBe(true);

    await press('Bookings', TAB_ROLE);
    expect(sees('My bookings')).toBe(false);
    await press('Sign in or create an account');
    await signIn(FAMILY);
    expect(sees('My bookings')).toBe(true);
  });

  test('lands on Find after signing in with nowhere in mind, and keeps their basket', async () => {
    await open({ link: '/guides' });
    useBasket.setState({ items: ['urn'] });
    await press('Sign in');
    await signIn(FAMILY);
    expect(openTab()).toBe('Find');
    expect(useBasket.getState().items).toEqual(['urn']);
  });

  test.each([
    ['a tap', {}, () => press('Open booking')],
    ['a link that launches the app', { link: '/bookings/7' }, () => {}],
    ['a link while the app is open', {}, (app) => app.openLink('/bookings/7')],
  ])('reaches a private screen by %s through sign-in, which leaves the history', async (_, setting, go) => {
    const app = await open(setting);
    await go(app);
    expect(sees('Who are you?')).toBe(true);
    expect(app.server.callsTo(routes.booking)).toEqual([]);

    await signIn(FAMILY);
    expect(sees('Slip 7')).toBe(true);
    await press('Back');
    expect(openTab()).toBe('Find');
  });

  test('who backs out of sign-in is not taken to that screen later', async () => {
    await open({ link: '/bookings/7' });
    await press('Back');
    await press('Sign in');
    await signIn(FAMILY);
    expect(openTab()).toBe('Find');
  });
});

describe('modes', () => {
  test('a switch changes the tabs and badges, works offline and outlasts a restart', async () => {
    const app = await open({ signedInAs: CAPTAIN });
    expect(tabNames()).toEqual([expect.stringMatching(/^Inbox.*3/), 'Payouts']);

    await app.setConnection('offline');
    await press(/^Profile.*2/);
    await press('Switch');
    await press('Back');
    expect(openTab()).toBe('Find');
    expect(screen.getByRole('button', { name: /^Profile.*3/ })).toBeOnTheScreen();

    await app.restart();
    expect(openTab()).toBe('Find');
  });

  test('a link to a tab or screen of the other mode switches, and tells the server', async () => {
    const app = await open({ signedInAs: CAPTAIN, link: '/guides' });
    expect(openTab()).toBe('Guides');
    await app.openLink('/payouts');
    expect(sees('My payouts')).toBe(true);
    await app.openLink('/guides');
    await app.openLink('/bank');
    await press('Back');
    expect(sees('My requests')).toBe(true);
    const told = app.server.callsTo(accountRoutes.updateMe).map(({ body }) => body.activeMode);
    expect(told).toEqual(['family', 'captain', 'family', 'captain']);
  });

  test('a captain signs in to family mode', async () => {
    await open({ link: '/find' });
    await press('Sign in');
    await signIn(CAPTAIN);
    expect(openTab()).toBe('Find');
  });

  test('the root link restores the last mode', async () => {
    await open({ signedInAs: CAPTAIN, link: '/' });
    expect(sees('My requests')).toBe(true);
  });

  test('a captain’s link takes a family to Find', async () => {
    await open({ signedInAs: FAMILY, link: '/payouts' });
    expect(openTab()).toBe('Find');
  });

  test('a tapped reminder opens its screen', async () => {
    const onOpened = (listener) => {
      listener('/bookings/9');
      return () => {};
    };
    await open({ signedInAs: CAPTAIN, device: { reminders: { onOpened } } });
    expect(sees('Slip 9')).toBe(true);
  });
});

describe('when the server ends a sign-in', () => {
  async function beSignedOut() {
    const app = await open({ signedInAs: FAMILY, link: '/bookings/7' });
    useBasket.setState({ items: ['urn'] });
    app.server.reply(routes.booking, refusal('signed_out'));
    await app.socket.receive('changed', { paths: ['/bookings'] });
    app.server.reply(routes.booking, refusal('server_fault'));
    await app.wait(1000);
    return app;
  }

  test('the app returns to sign-in, and everything waits for the same person', async () => {
    const app = await beSignedOut();
    expect(sees('Who are you?')).toBe(true);
    expect(await app.device.tokenStore.read()).toBeNull();
    expect(app.socket.client().connected).toBe(false);

    await signIn(FAMILY);
    expect(sees('Slip 7')).toBe(true);
    expect(useBasket.getState().items).toEqual(['urn']);
  });

  test.each([false, true])(
    'another person finds nothing of the first (after a restart: %s)',
    async (restarts) => {
      const app = await beSignedOut();
      if (restarts) await app.restart();
      expect(everythingSaved(app)).toMatch(/Slip 7/);

      await signIn(NEIGHBOR);
      await app.wait(1000);
      expect(openTab()).toBe('Find');
      expect(useBasket.getState().items).toEqual([]);
      expect(everythingSaved(app)).not.toMatch(/Slip 7|urn|bookings/);
    },
  );

  test('a socket refused for its token does the same', async () => {
    const app = await open({ signedInAs: FAMILY });
    await app.socket.receive('connect_error', new Error('signed_out'));
    expect(sees('Who are you?')).toBe(true);
  });
});

describe('signing out', () => {
  test('wipes all that is personal, keeps the settings and ends the socket', async () => {
    const app = await open({ signedInAs: FAMILY, link: '/bookings/7' });
    useBasket.setState({ items: ['urn'] });
    await settle(() => setAppearance('dark'));
    await app.device.keptFiles.keep('dock.jpg');
    await app.wait(1000);
    expect(everythingSaved(app)).toMatch(/Slip 7/);
    expect(everythingSaved(app)).not.toContain(sessionOf(FAMILY).token);
    expect(app.socket.client()).toMatchObject({ connected: true, auth: { token: sessionOf(FAMILY).token } });
    jest.mocked(Image.clearDiskCache).mockClear();

    await app.openLink('/profile');
    await press('Sign out');
    await app.wait(1000);

    expect(openTab()).toBe('Find');
    expect(app.server.callsTo(accountRoutes.signOut)).toMatchObject([
      { headers: { Authorization: `Bearer ${sessionOf(FAMILY).token}` } },
    ]);
    expect(everythingSaved(app)).not.toMatch(new RegExp(`Slip 7|urn|${FAMILY.name}|${FAMILY.id}`));
    expect(everythingSaved(app)).toMatch(/dark/);
    expect(await app.device.tokenStore.read()).toBeNull();
    expect(app.device.keptFiles.names.size).toBe(0);
    expect(app.device.reminders.replaceAll).toHaveBeenCalledWith([]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(app.socket.client().connected).toBe(false);
  });

  test('asks first when something would be lost, and needs no connection', async () => {
    const app = await open({ signedInAs: FAMILY, link: '/profile' });
    const withdraw = addSignOutWarning(() => 'One message is unsent.');
    await app.setConnection('offline');
    await press('Sign out');
    expect(sees('One message is unsent.')).toBe(true);
    await press('Stay signed in');
    await app.wait(1000);
    expect(await app.device.tokenStore.read()).not.toBeNull();

    await press('Sign out');
    await press('Sign out anyway');
    await app.wait(1000);
    expect(await app.device.tokenStore.read()).toBeNull();
    withdraw();
  });
});
