import type { Server as HttpServer } from 'node:http';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { SocketServer } from '../core/context';

const RESYNC_DELAY_MS = 2000;

/**
 * Creates a Socket.IO server that relays events to other servers through LISTEN and NOTIFY on `relayPool`.
 * NOTIFY has no replay, so after a relay failure clients must reconnect: they authenticate again and refetch.
 */
export function createSocketServer(httpServer: HttpServer, relayPool: Pool, log: Logger): SocketServer {
  let resyncTimer: NodeJS.Timeout | undefined;
  let listenerAttemptCount = 0;
  const logRelayError = (err: unknown) => log.warn({ err }, 'The socket event relay failed');

  function resyncLocalClients(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  /** The `resync` event uses the relay too, so its own failure schedules the next attempt. */
  function scheduleClusterResync(): void {
    resyncTimer ??= setTimeout(() => {
      resyncTimer = undefined;
      if (relayPool.ending) return;
      resyncLocalClients();
      io.serverSideEmit('resync');
    }, RESYNC_DELAY_MS).unref();
  }

  async function runRelayQuery(text: string, values?: unknown[]) {
    try {
      return await relayPool.query(text, values);
    } catch (error) {
      scheduleClusterResync();
      throw error;
    }
  }

  /** The adapter awaits NOTIFY before it delivers to local sockets, but never reads the result. */
  async function runAdapterQuery(text: string, values?: unknown[]) {
    const result = runRelayQuery(text, values);
    if (!text.includes('pg_notify')) return result;
    result.catch(logRelayError);
  }

  async function connectListener() {
    listenerAttemptCount++;
    const client = await relayPool.connect();
    // The adapter replaces a lost client without releasing it, which would exhaust the pool.
    client.once('end', () => client.release(true));
    // The outage may also have dropped a commit's response, and with it events meant for other servers.
    if (listenerAttemptCount > 1) scheduleClusterResync();
    return client;
  }

  // The adapter calls only these two methods of its pool.
  const adapterPool = { query: runAdapterQuery, connect: connectListener } as Pool;
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: LIMITS.bodyKilobytes * 1024,
    // Sockets authenticate by token and never by cookie, so an origin grants no access.
    cors: { origin: '*' },
    adapter: createAdapter(adapterPool, { errorHandler: logRelayError }),
  });
  io.on('resync', resyncLocalClients);
  return io;
}
