import { ConversationSync } from '../../features/conversations/ConversationSync';
import { useInboxBadge, useMessagesBadge } from '../../features/conversations/useUnreadCounts';
import { ConversationScreen } from '../../screens/conversations/ConversationScreen';
import { InboxScreen } from '../../screens/conversations/InboxScreen';
import { MessagesScreen } from '../../screens/conversations/MessagesScreen';
import type { Area } from '../area';

export const conversations: Area = {
  tabs: {
    Messages: { component: MessagesScreen, useBadge: useMessagesBadge },
    Inbox: { component: InboxScreen, useBadge: useInboxBadge },
  },
  screens: {
    Conversation: { component: ConversationScreen, access: 'private', path: 'conversations/:conversationId' },
  },
  whileSignedIn: [ConversationSync],
};
