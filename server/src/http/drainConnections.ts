import type { FastifyInstance } from 'fastify';
import type { SocketServer } from '../core/context';

const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections, and resolves once every in-flight request has its response. */
export async function drainConnections(http: FastifyInstance, io: SocketServer): Promise<void> {
  function closeIdleConnections(): void {
    // Closing the transport, unlike a disconnect, makes each client reconnect to another server.
    io.engine.close();
    http.server.closeIdleConnections();
  }

  closeIdleConnections();
  // A connection that becomes idle later would otherwise stay open for the whole keep-alive timeout.
  const timer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
  await http.close();
  clearInterval(timer);
}
