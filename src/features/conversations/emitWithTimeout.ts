import type { ClientEvents, EventName, EventReply } from '@eight-bells/contract/core/live';
import type { ErrorReply } from '@eight-bells/contract/core/wire';
import type { Socket } from 'socket.io-client';
import type { Live } from '../../services/live';

const ACK_TIMEOUT_MS = 10_000;

/**
 * Resolves with the acknowledgement, or with null after a disconnect or `timeoutMs`. A timeout on a connection
 * that is still open means that it drops traffic silently, so that connection is replaced.
 */
export async function emitWithTimeout<Name extends EventName>(
  live: Live,
  name: Name,
  payload: Parameters<ClientEvents[Name]>[0],
  timeoutMs = ACK_TIMEOUT_MS,
): Promise<EventReply<Name> | ErrorReply | null> {
  const socket: Socket = live.socket;
  const connectionId = socket.id;
  try {
    return (await socket.timeout(timeoutMs).emitWithAck<string>(name, payload)) as
      EventReply<Name> | ErrorReply;
  } catch {
    if (socket.connected && socket.id === connectionId) live.reconnect();
    return null;
  }
}
