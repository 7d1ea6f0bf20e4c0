import { connect, createServer, type Socket } from 'node:net';
import { listenOnFreePort, LOOPBACK } from '../standIns/loopback';

type Direction = 'requests' | 'responses';

/** A TCP proxy to a local test server that can discard traffic or reset connections. */
export async function startFaultProxy(serverUrl: string) {
  const sockets = new Set<Socket>();
  const discarded = new Set<Direction>();
  let targetUrl = serverUrl;

  function forwardTraffic(source: Socket, destination: Socket, direction: Direction): void {
    let hasLostData = false;
    sockets.add(source);
    source.on('data', (chunk) => {
      // TCP never delivers bytes after a loss, so the stream stays silent from then on.
      hasLostData ||= discarded.has(direction);
      if (!hasLostData) destination.write(chunk);
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: LOOPBACK, port: Number(new URL(targetUrl).port), noDelay: true });
    forwardTraffic(client, upstream, 'requests');
    forwardTraffic(upstream, client, 'responses');
  });
  const resetConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: `http://${LOOPBACK}:${await listenOnFreePort(server)}`,
    resetConnections,
    /** Discards traffic in `directions` without closing any connection. */
    discardTraffic: (...directions: Direction[]) =>
      directions.forEach((direction) => discarded.add(direction)),
    restoreTraffic: () => discarded.clear(),
    /** Routes new connections to another local server. */
    setTarget: (url: string) => void (targetUrl = url),
    stop: () => {
      server.close();
      resetConnections();
    },
  };
}
