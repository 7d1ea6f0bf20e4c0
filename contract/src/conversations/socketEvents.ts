import { z } from 'zod';
import type { SocketEvent } from '../core/socketEvent';
import { id } from '../core/wire';
import type { Offer } from '../planning/offer';
import { type Message, message, newMessage } from './message';

export const conversationEvents = {
  join: {
    summary: 'Open a conversation and get the sequence number of its newest message',
    access: 'party',
    payload: id,
    reply: z.object({ lastSeq: z.number() }),
  },
  'message:send': {
    summary: 'Send text, a photo or both. A repeated `clientId` returns the stored message',
    access: 'party',
    payload: newMessage,
    reply: message,
  },
  'message:read': {
    summary: 'Mark every message up to `seq` as read',
    access: 'party',
    payload: z.object({ conversationId: id, seq: z.int32().min(1) }),
    reply: z.object({}),
  },
  typing: {
    summary: 'Notify the other participant that the caller is typing',
    access: 'party',
    payload: id,
    reply: z.object({}),
  },
} as const satisfies Record<string, SocketEvent>;

export interface ReadReceipt {
  conversationId: string;
  userId: string;
  seq: number;
}

export interface ConversationBroadcasts {
  'message:new': (message: Message) => void;
  'offer:new': (offer: Offer) => void;
  'message:read': (receipt: ReadReceipt) => void;
  typing: (event: { conversationId: string }) => void;
}
