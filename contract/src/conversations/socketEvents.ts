import { z } from 'zod';
import type { SocketEvent } from '../core/socketEvent';
import { id } from '../core/wire';

export const conversationEvents = {
  join: {
    summary: 'Open a conversation, and learn the number of its newest message',
    access: 'party',
    payload: id,
    reply: z.object({ lastSeq: z.number() }),
  },
} as const satisfies Record<string, SocketEvent>;

export type ConversationBroadcasts = Record<never, never>;
