import type { InboxGroup } from '@eight-bells/contract/conversations/conversation';
import type { ConversationEvent } from '@eight-bells/contract/conversations/message';
import type { Generated, JSONColumnType } from 'kysely';

export interface ConversationsTables {
  conversations: {
    id: Generated<string>;
    requestId: string;
    familyId: string;
    captainId: string;
    timeZone: string;
    inboxGroup: Generated<InboxGroup>;
    lastSeq: Generated<number>;
    lastMessageAt: Date;
    firstReplyAt: Date | null;
    familyReadSeq: Generated<number>;
    familyUnreadCount: Generated<number>;
    familyAlertDueAt: Date | null;
    familyAlertedAt: Date | null;
    captainReadSeq: Generated<number>;
    captainUnreadCount: Generated<number>;
    captainAlertDueAt: Date | null;
    captainAlertedAt: Date | null;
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
    event: JSONColumnType<ConversationEvent | null, string | null, never>;
    contactHidden: Generated<boolean>;
    sentAt: Date;
  };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
}
