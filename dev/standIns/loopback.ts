import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

export async function listenOnFreePort(server: Server, wanted = 0): Promise<number> {
  await once(server.listen(wanted, LOOPBACK), 'listening');
  return (server.address() as AddressInfo).port;
}

/** For a program that has to be told its port before it starts. Rejects if `wanted` is taken. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer();
  const port = await listenOnFreePort(probe, wanted);
  await once(probe.close(), 'close');
  return port;
}
