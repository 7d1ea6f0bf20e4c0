import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as `user` for the current test and records every broadcast. */
export async function connectSocket(url, user) {
  const socket = io(url, {
    auth: { token: user.token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const broadcasts = [];
  socket.onAny((name, payload) => broadcasts.push({ name, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  return {
    socket,
    emitEvent: (name, payload) => socket.emitWithAck(name, payload),
    sendMessage: (payload) => socket.emitWithAck('message:send', { clientId: randomUUID(), ...payload }),
    getBroadcasts: (name) => broadcasts.filter((entry) => entry.name === name).map(({ payload }) => payload),
  };
}
