import type { ClientEvents, ServerEvents } from '@eight-bells/contract/core/live';
import { io, type Socket } from 'socket.io-client';

const RETRY_MS = 2000;

type LiveSocket = Socket<ServerEvents, ClientEvents>;

interface LiveSettings {
  baseUrl: string;
  /** The server no longer takes the current token. */
  onSignedOut: () => void;
}

export type Live = ReturnType<typeof createLive>;

/** One socket for the life of the app, so that listeners outlast every reconnection and sign-in. */
export function createLive({ baseUrl, onSignedOut }: LiveSettings) {
  // WebSocket alone, since long polling would need every call to reach the same server.
  const socket: LiveSocket = io(baseUrl, { autoConnect: false, forceNew: true, transports: ['websocket'] });
  let isWanted = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function reconnect(): void {
    clearTimeout(retry);
    socket.disconnect();
    if (isWanted) socket.connect();
  }

  // Socket.IO retries a lost connection by itself, but gives up once the server closes or refuses it.
  function retryIfGivenUp(): void {
    clearTimeout(retry);
    if (isWanted && !socket.active) retry = setTimeout(reconnect, RETRY_MS * (0.5 + Math.random()));
  }

  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect') retryIfGivenUp();
  });
  socket.on('connect_error', (error) => (error.message === 'signed_out' ? onSignedOut() : retryIfGivenUp()));

  return {
    socket,
    /** Starts afresh at once: for a connection that has gone silent, or a network that has come back. */
    reconnect,
    /** Connects with this token, or with null ends the connection. */
    setToken: (token: string | null): void => {
      isWanted = token !== null;
      socket.auth = { token };
      // What one person emitted while disconnected must not go out as the next.
      socket.sendBuffer = [];
      reconnect();
    },
  };
}
