import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import type { User } from '@eight-bells/contract/accounts/user';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions, Linking } from 'react-native';
import { App } from '../../App';
import type { Reach } from '../../src/services/connection';
import type { Device } from '../../src/services/device';
import { fakeDevice } from './fakeDevice';
import { network } from './fakeNetwork';
import { fakeServer, refusal, type Replies } from './fakeServer';
import { type Answers, fakeSocketServer } from './fakeSocket';
import { sessionOf } from './people';

export const SHEET_DISMISSAL_MS = 100;
const WINDOWS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

interface Setting {
  signedInAs?: User;
  /** The path that launches the app, such as `/bookings/7`. */
  link?: string;
  replies?: Replies;
  /** What the server acknowledges each socket event with. */
  events?: Answers;
  device?: { [Part in keyof Device]?: Partial<Device[Part]> };
  window?: keyof typeof WINDOWS;
}

const urlOf = (path: string) => `eightbells://${path.replace(/^\//, '')}`;

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Runs `change`, then lets the app draw, make the calls that follow, and draw their replies. */
export async function settle(change?: () => unknown) {
  await act(async () => void (await change?.()));
  await wait(10);
  await wait(10);
}

let hasFakeTimers = false;

// On iOS an unmounted sheet blocks the next one, even in a later test, until its dismissal timer fires.
afterEach(() => {
  cleanup();
  if (hasFakeTimers) jest.advanceTimersByTime(SHEET_DISMISSAL_MS);
  hasFakeTimers = false;
});

/** Mounts the real app on a fake device, network and clock. */
export async function renderApp({ signedInAs, link, replies = [], events = {}, ...setting }: Setting = {}) {
  jest.useFakeTimers({ now: Date.now() });
  hasFakeTimers = true;
  network.reach = 'online';
  Dimensions.set({ window: { ...WINDOWS[setting.window ?? 'phone'], scale: 2, fontScale: 1 } });
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  const server = fakeServer([[accountRoutes.me, signedInAs ?? refusal('not_found')], ...replies]);
  const socket = fakeSocketServer(events);
  const device = fakeDevice();
  for (const [part, given] of Object.entries(setting.device ?? {})) {
    device[part] = typeof given === 'function' ? given : { ...device[part], ...given };
  }
  if (signedInAs) await device.tokenStore.write(sessionOf(signedInAs).token);

  async function launch(path?: string) {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? urlOf(path) : null);
    render(<App device={device} apiUrl="http://127.0.0.1" />);
    await settle();
  }
  await launch(link);

  return {
    device,
    server,
    wait,
    socket: {
      ...socket,
      receive: (event: string, payload?: unknown) =>
        settle(() => socket.client().incoming.emit(event, payload)),
    },
    setConnection: (reach: Reach) =>
      settle(() => {
        network.change(reach);
        if (reach !== 'online') socket.client().drop('transport close');
      }),
    openLink: (path: string) =>
      settle(() => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: urlOf(path) })),
    /** Closes the app, a second after its last change, and opens it again on the same device. */
    async restart(next: { link?: string } = {}) {
      await wait(1000);
      screen.unmount();
      await launch(next.link);
    },
  };
}
