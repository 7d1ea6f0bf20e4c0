import type { ServerEvents } from '@eight-bells/contract/core/live';
import type { Context } from './context';

export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Reaches every device of these people, on whichever server, once the transaction commits. */
export function emitTo<Name extends keyof ServerEvents>(
  ctx: Context,
  userIds: readonly string[],
  name: Name,
  ...payload: Parameters<ServerEvents[Name]>
): void {
  // To Socket.IO, no rooms means everyone.
  if (userIds.length === 0) return;
  ctx.afterCommit(() => ctx.io.to(userIds.map(userRoom)).emit(name as never, ...(payload as never)));
}

/** Has these people's apps read again whatever they hold at or under the API's `paths`. */
export const announceChange = (ctx: Context, userIds: readonly string[], paths: string[]): void =>
  emitTo(ctx, userIds, 'changed', { paths });

export function endSockets(ctx: Context, sessionIds: readonly string[]): void {
  for (const sessionId of sessionIds) {
    ctx.afterCommit(() => ctx.io.in(sessionRoom(sessionId)).disconnectSockets(true));
  }
}
