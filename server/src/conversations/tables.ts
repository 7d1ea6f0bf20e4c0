import type { Generated, JSONColumnType } from 'kysely';

export interface ConversationsTables {
  conversations: {
    id: Generated<string>;
    requestId: string;
    familyId: string;
    captainId: string;
    timeZone: string;
    lastSeq: Generated<number>;
    lastMessageAt: Date;
    firstReplyAt: Date | null;
    createdAt: Date;
  };
  messages: {
    id: Generated<string>;
    conversationId: string;
    seq: number;
    senderId: string | null;
    clientId: string | null;
    text: Generated<string>;
    photoUrl: string | null;
    offerId: string | null;
    event: JSONColumnType<object | null, string | null, never>;
    sentAt: Date;
  };
}
