import { connect, createServer, type Socket } from 'node:net';
import { listenOnFreePort, LOOPBACK } from '../standIns/loopback';

type Direction = 'requests' | 'responses';

/** A TCP proxy to a local test server that can discard traffic, and reset or refuse connections. */
export async function startFaultProxy(serverUrl: string) {
  const sockets = new Set<Socket>();
  const discarded = new Set<Direction>();
  const partitionedSockets = new WeakSet<Socket>();
  let isPartitioned = false;
  let targetUrl = serverUrl;

  function forwardTraffic(source: Socket, destination: Socket, direction: Direction): void {
    let hasLostData = false;
    sockets.add(source);
    if (isPartitioned) partitionedSockets.add(source);
    source.on('data', (chunk) => {
      // TCP never delivers bytes after a loss, so the stream stays silent from then on.
      hasLostData ||= discarded.has(direction) || partitionedSockets.has(source);
      if (!hasLostData) destination.write(chunk);
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      if (!partitionedSockets.has(source)) destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    const target = new URL(targetUrl);
    const upstream = connect({ host: target.hostname, port: Number(target.port), noDelay: true });
    forwardTraffic(client, upstream, 'requests');
    forwardTraffic(upstream, client, 'responses');
  });
  const resetConnections = () => sockets.forEach((socket) => socket.destroy());
  const port = await listenOnFreePort(server);

  function stopProxy(): void {
    server.close();
    resetConnections();
  }

  return {
    url: `http://${LOOPBACK}:${port}`,
    resetConnections,
    /** Discards traffic in `directions` without closing any connection. */
    discardTraffic: (...directions: Direction[]) =>
      directions.forEach((direction) => discarded.add(direction)),
    restoreTraffic: () => discarded.clear(),
    /** Routes new connections to another local server. */
    setTarget: (url: string) => void (targetUrl = url),
    /**
     * `refused` resets every connection and refuses new ones. `silent` is a network partition: a connection that
     * is open at any time during it never delivers data or a close again.
     */
    startOutage: (mode: 'refused' | 'silent') => {
      if (mode === 'refused') return stopProxy();
      isPartitioned = true;
      sockets.forEach((socket) => partitionedSockets.add(socket));
    },
    endOutage: async () => {
      isPartitioned = false;
      if (!server.listening) await listenOnFreePort(server, port);
    },
    stop: stopProxy,
  };
}
