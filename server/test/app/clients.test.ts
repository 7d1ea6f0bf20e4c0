import { once } from 'node:events';
import { createServer } from 'node:http';
import { healthRoutes } from '@eight-bells/contract/health/routes';
import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort, LOOPBACK } from '../../../dev/standIns/loopback';
import { createApi } from '../../../src/services/api';
import { createLive } from '../../../src/services/live';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();

const nextConnection = ({ socket }) => new Promise((resolve) => socket.once('connect', resolve));

test('the app’s clients take the server’s refusal of a token as being signed out', async () => {
  const onSignedOut = vi.fn();
  let token = null;
  const api = createApi({ baseUrl: world.url, getToken: () => token, onSignedOut });
  expect(await api.call(healthRoutes.check, {})).toEqual({ status: 'ok' });

  token = 'no-longer-good';
  await expect(api.call(accountRoutes.me, {})).rejects.toMatchObject({ code: 'signed_out' });
  expect(onSignedOut).toHaveBeenCalledTimes(1);

  createLive({ baseUrl: world.url, onSignedOut }).setToken(token);
  await vi.waitFor(() => expect(onSignedOut).toHaveBeenCalledTimes(2), 10_000);
});

test('the app’s socket comes back after the server closes it and then turns it away once', async () => {
  const port = await freePort();
  const http = createServer().listen(port, LOOPBACK);
  await once(http, 'listening');
  const tokens = [];
  const server = new Server(http).use(({ handshake }, next) =>
    next(tokens.push(handshake.auth.token) === 2 ? new Error('database_unavailable') : undefined),
  );
  const onSignedOut = vi.fn();
  const live = createLive({ baseUrl: `http://${LOOPBACK}:${port}`, onSignedOut });
  onTestFinished(async () => {
    live.setToken(null);
    await server.close();
  });

  live.setToken('good');
  await nextConnection(live);
  server.disconnectSockets();
  await nextConnection(live);

  expect(tokens).toEqual(['good', 'good', 'good']);
  expect(onSignedOut).not.toHaveBeenCalled();
});
