import type { ServerEvents } from '@eight-bells/contract/core/live';
import { useEffect, useEffectEvent } from 'react';
import { runtime } from '../../services/runtime';

type Payload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: Payload<Name>) => void,
) {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const { socket } = runtime().live;
    // Socket.IO's listener type does not resolve for a generic event name.
    const listener = ((payload: Payload<Name>) => handleEvent(payload)) as never;
    socket.on(name, listener);
    return () => void socket.off(name, listener);
  }, [name]);
}
