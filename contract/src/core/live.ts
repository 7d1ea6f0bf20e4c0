import type { z } from 'zod';
import { type ConversationBroadcasts, conversationEvents } from '../conversations/socketEvents';
import type { ErrorReply } from './wire';

/** Every event that the server listens for. */
export const EVENT_TABLE = conversationEvents;

export type EventName = keyof typeof EVENT_TABLE;

export type EventPayload<Name extends EventName> = z.output<(typeof EVENT_TABLE)[Name]['payload']>;
export type EventReply<Name extends EventName> = z.output<(typeof EVENT_TABLE)[Name]['reply']>;

export type ClientEvents = {
  [Name in EventName]: (
    payload: z.input<(typeof EVENT_TABLE)[Name]['payload']>,
    acknowledge: (reply: EventReply<Name> | ErrorReply) => void,
  ) => void;
};

export interface ServerEvents extends ConversationBroadcasts {
  /** What the API answers at or under these paths is no longer what the app holds. */
  changed: (change: { paths: string[] }) => void;
}
