import type { Socket } from 'node:net';
import type { PoolClient } from 'pg';

/**
 * Pings `client` after half of `timeoutMs` without traffic, and destroys it if the ping takes over `timeoutMs`.
 * A ping queues behind the active query, so this covers stalled queries and idle LISTEN connections alike.
 * pg's pool-wide `query_timeout` is not enough: it rejects the query but returns the dead client to the pool.
 */
export function watchConnection(client: PoolClient, timeoutMs: number): void {
  const socket = client.connection.stream as Socket;
  // PostgreSQL accepts an empty statement even in an aborted transaction.
  const ping = { text: '', query_timeout: timeoutMs };

  function destroySocket(): void {
    socket.destroy(new Error(`Connection terminated after ${timeoutMs} ms without a response`));
  }

  function schedulePing(): void {
    socket.setTimeout(timeoutMs / 2, () => void client.query(ping).then(schedulePing, destroySocket));
  }

  schedulePing();
}
