import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { DAY_MS, HOUR_MS } from '@eight-bells/contract/core/time';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { runtime } from '../../src/services/runtime';
import { serverNow } from '../../src/services/serverClock';
import { beginSession } from '../../src/store/signIn';
import { netInfo, network } from '../support/fakeNetwork';
import { NO_ANSWER, page, RawReply, refusal } from '../support/fakeServer';
import { FAMILY, sessionOf } from '../support/people';
import { settle } from '../support/renderApp';
import { routes, useBasket } from './sampleAreas';
import { everythingSaved, open, press, sees } from './steps';

jest.mock('../../src/navigation/allAreas', () => jest.requireActual('./sampleAreas'));

const openBooking = (replies = []) => open({ signedInAs: FAMILY, link: '/bookings/7', replies });
const bookingsChange = (app) => app.socket.receive('changed', { paths: ['/bookings'] });

describe('the connection', () => {
  test('a slow call shows a spinner, and at 15 seconds a banner that retries it', async () => {
    const app = await openBooking([[routes.booking, NO_ANSWER]]);
    expect(sees(/Still working/)).toBe(false);
    await app.wait(14_000);
    expect([sees(/Still working/), sees(/taking too long/)]).toEqual([true, false]);
    await app.wait(1000);
    expect([sees(/Still working/), sees(/taking too long/)]).toEqual([false, true]);

    app.server.reply(routes.booking, { text: 'Slip 7' });
    const [bannerButton] = screen.getAllByRole('button', { name: 'Try again' });
    await settle(() => fireEvent.press(bannerButton));
    expect([sees('Slip 7'), sees(/taking too long/)]).toEqual([true, false]);
  });

  test('no network and an unreachable server read differently, and neither signs out', async () => {
    const app = await openBooking();
    await app.setConnection('offline');
    expect([sees(/You are offline/), sees(/cannot reach/)]).toEqual([true, false]);
    await app.setConnection('online');

    network.reach = 'unreachable';
    await bookingsChange(app);
    expect([sees(/You are offline/), sees(/cannot reach/), sees('Slip 7')]).toEqual([false, true, true]);
    expect(await app.device.tokenStore.read()).toBe(sessionOf(FAMILY).token);
    expect(netInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('http://127.0.0.1/health');
  });

  test.each([
    ['the server says that its path changed', bookingsChange],
    ['the socket reconnects', (app) => app.socket.receive('connect')],
    ['the network returns', (app) => app.setConnection('offline').then(() => app.setConnection('online'))],
    [
      'the user returns to the app',
      () =>
        settle(() =>
          ['background', 'active'].forEach(jest.mocked(AppState.addEventListener).mock.lastCall[1]),
        ),
    ],
  ])('a read is refreshed when %s', async (_, happen) => {
    const app = await openBooking();
    app.server.reply(routes.booking, { text: 'Slip 12' });
    await app.socket.receive('changed', { paths: ['/guides', '/bookings/70'] });
    expect(sees('Slip 7')).toBe(true);
    await happen(app);
    expect(sees('Slip 12')).toBe(true);
  });

  test('a Wi-Fi sign-in page neither replaces a booking nor signs out', async () => {
    const app = await openBooking();
    for (const status of [200, 401]) {
      app.server.reply(routes.booking, new RawReply(status, '<html>Welcome to the marina</html>'));
      await bookingsChange(app);
      expect(sees('Slip 7')).toBe(true);
    }
  });

  test('a late 401 for an earlier token leaves a newer sign-in alone', async () => {
    const app = await openBooking();
    app.server.reply(
      routes.guide,
      () => new Promise((answer) => setTimeout(answer, 500, refusal('signed_out'))),
    );
    const late = runtime()
      .api.call(routes.guide, { params: { id: 'CA' } })
      .catch((error) => error.code);
    await settle(() => beginSession({ user: FAMILY, token: 'newer' }));
    await app.wait(500);
    expect(await late).toBe('signed_out');
    expect(await app.device.tokenStore.read()).toBe('newer');
  });

  test('the time follows the server’s clock', async () => {
    const app = await openBooking();
    app.server.clockAheadMs = 5 * HOUR_MS;
    await bookingsChange(app);
    expect((serverNow() - Date.now()) / HOUR_MS).toBeCloseTo(5);
  });
});

describe('a write', () => {
  const openCheckout = (reply) =>
    open({ signedInAs: FAMILY, link: '/checkout', replies: [[routes.pay, reply]] });

  test('keeps its idempotency key, even over a restart, until the outcome is definite', async () => {
    const notKnownYet = new RawReply(202, JSON.stringify({ error: { code: 'new', message: 'Checking.' } }));
    const app = await openCheckout(notKnownYet);
    await press('Pay');
    expect(sees('Checking.')).toBe(true);
    await app.restart({ link: '/checkout' });

    for (const reply of [refusal('server_fault'), refusal('rate_limited'), refusal('not_found'), {}, {}]) {
      app.server.reply(routes.pay, reply);
      await press('Pay');
    }
    const keys = app.server.callsTo(routes.pay).map(({ headers }) => headers['Idempotency-Key']);
    expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 0, 0, 4, 5]);
  });

  test('made offline is not sent later, and leaves no card in storage', async () => {
    const app = await openCheckout({});
    await app.setConnection('offline');
    await press('Pay');
    expect(sees(/This needs a connection/)).toBe(true);
    await app.wait(1000);
    await app.setConnection('online');
    await app.restart();
    expect(app.server.callsTo(routes.pay)).toEqual([]);
    expect(JSON.stringify(app.device.savedData.setItem.mock.calls)).not.toContain('42424242');
  });

  test('shows the server’s problem beside its field, and refreshes what it changes', async () => {
    const app = await openCheckout(refusal('invalid', { fields: { card: 'too_long:12' } }));
    await press('Pay');
    expect(sees('Please use 12 characters or fewer.')).toBe(true);

    app.server.reply(routes.pay, {});
    app.server.reply(routes.booking, { text: 'Paid' });
    await press('Pay');
    expect([sees('Paid'), sees(/12 characters/)]).toEqual([true, false]);
  });
});

describe('starting up', () => {
  test('a booking and a guide still read after a failed refresh and an offline start 30 days later', async () => {
    const app = await openBooking();
    await app.openLink('/guides/CA');
    app.server.reply(routes.booking, refusal('server_fault'));
    app.server.reply(routes.guide, refusal('server_fault'));
    await app.socket.receive('connect');
    await press('Back');
    await press('Back');
    await app.wait(HOUR_MS);

    await app.setConnection('offline');
    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    await app.restart();
    await app.wait(HOUR_MS);
    await app.restart({ link: '/bookings/7' });
    expect(sees('Slip 7')).toBe(true);
    await app.openLink('/guides/CA');
    expect(sees('Three miles out')).toBe(true);
  });

  test('a list read page by page comes back whole with no connection', async () => {
    const reply = ({ query }) => (query.cursor ? page([{ id: 'older' }]) : page([{ id: 'newer' }], 'next'));
    const app = await open({ signedInAs: FAMILY, link: '/orders', replies: [[routes.orders, reply]] });
    await press('More');
    await app.setConnection('offline');
    await app.restart({ link: '/orders' });
    expect(['2 loaded', 'newer', 'older'].filter(sees)).toHaveLength(3);
  });

  test('a saved booking draws without waiting for any request', async () => {
    const app = await openBooking();
    app.server.reply(accountRoutes.me, NO_ANSWER);
    app.server.reply(routes.booking, NO_ANSWER);
    await app.restart({ link: '/bookings/7' });
    expect(sees('Slip 7')).toBe(true);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Disk error'))],
    ['never answers', NO_ANSWER],
  ])('storage that %s leads to a retry, and nothing is lost', async (_, broken) => {
    const quiet = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
    const app = await openBooking();
    useBasket.setState({ items: ['urn'] });
    await app.setConnection('offline');
    await app.device.savedData.getItem.withImplementation(broken, () => app.restart({ link: '/bookings/7' }));
    await app.wait(10_000);
    expect(sees('Eight Bells could not start')).toBe(true);

    await press('Try again');
    expect(sees('Slip 7')).toBe(true);
    expect(everythingSaved(app)).toContain('urn');
    quiet.forEach((spy) => spy.mockRestore());
  });

  test('damaged values do not stop the app', async () => {
    const app = await openBooking();
    await app.wait(1000);
    for (const key of app.device.savedData.values.keys()) app.device.savedData.values.set(key, '{"cut sh');
    await app.restart({ link: '/bookings/7' });
    expect(sees('Slip 7')).toBe(true);
  });

  test('a screen that crashes is reported, and a retry starts from the tabs', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation();
    const app = await openBooking([[routes.booking, { text: null }]]);
    expect(app.device.crashReports.report).toHaveBeenCalledWith(expect.any(TypeError));
    await press('Try again');
    expect(sees(/Open booking/i)).toBe(true);
    quiet.mockRestore();
  });
});

describe('photos', () => {
  async function choose(source: string, device = {}) {
    const replies = [[photoRoutes.upload, { url: '/photos/1' }]];
    const app = await open({ signedInAs: FAMILY, link: '/photos', replies, device });
    await press('Add');
    await press(source);
    await app.wait(500);
    await settle();
    return app;
  }

  test('a chosen photo is kept, shown, uploaded, and then fetched with the token', async () => {
    const app = await choose('Choose from your photos');
    const [name] = app.device.keptFiles.names;
    expect(sees(`file:///kept/${name}`)).toBe(true);

    await press('Upload');
    expect(app.device.keptFiles.appendTo).toHaveBeenCalledWith(expect.any(FormData), 'photo', name);
    expect(app.server.callsTo(photoRoutes.upload)).toMatchObject([{ query: { purpose: 'document' } }]);
    expect(sees(`http://127.0.0.1/photos/1?size=thumb Bearer ${sessionOf(FAMILY).token}`)).toBe(true);
  });

  test('a denied camera shows the way to Settings', async () => {
    const app = await choose('Take a photo', { photoPicker: { pick: async () => ({ outcome: 'denied' }) } });
    expect(sees(/open Settings and allow Eight Bells to use the camera/)).toBe(true);
    await press('Open Settings');
    expect(app.device.openSettings).toHaveBeenCalled();
  });
});
