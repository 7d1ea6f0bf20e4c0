import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n/t';
import { size, space } from '../../theme/tokens';
import { useIsInFront } from '../../ui/layers';
import { NotLoadedPage } from '../../ui/NotLoadedPage';
import { Page } from '../../ui/Page';
import { Spinner } from '../../ui/Spinner';
import { StatusPanel } from '../../ui/StatusPanel';
import { PinnedRequest } from '../planning/PinnedRequest';
import { useRequest } from '../planning/useRequest';
import { Composer } from './Composer';
import { ConversationMenu } from './ConversationMenu';
import { MessageList } from './MessageList';
import { buildConversationQuery, buildThreadQuery } from './queries';
import { RestrictionPanel } from './RestrictionPanel';
import type { Thread } from './thread';
import { useErasedMessagePurge } from './useErasedMessagePurge';
import { useJoinConversation } from './useThreadPresence';

function LoadedConversation({
  conversation,
  threadQuery,
}: {
  conversation: Conversation;
  threadQuery: UseQueryResult<Thread>;
}) {
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // With a sheet in front, the keyboard belongs to the sheet, which may be a child of the pinned request.
  const isComposing = useIsInFront(undefined) && isKeyboardVisible;
  // Offer cards take their height from the request, and the list needs final heights for its initial position.
  const requestQuery = useRequest(conversation.requestId);
  const isRequestSettled = requestQuery.data !== undefined || requestQuery.isFetched;
  // If the thread is neither cached nor reachable, the list row's last message and the outbox still render.
  const thread = threadQuery.data ?? (threadQuery.isFetched ? [conversation.lastMessage] : undefined);
  useErasedMessagePurge(conversation, threadQuery.data);
  const subtitle = t(`conversations.subtitle.${conversation.role}`, { boat: conversation.boat.name });

  return (
    <Page
      scroll={false}
      width="full"
      title={conversation.counterpartName}
      subtitle={isComposing ? undefined : subtitle}
      actions={<ConversationMenu conversation={conversation} />}
      footer={
        <View style={styles.footer}>
          {conversation.restriction ? (
            <RestrictionPanel conversation={conversation} />
          ) : (
            <View style={styles.composer}>
              <Composer conversation={conversation} />
            </View>
          )}
        </View>
      }
    >
      <View style={isComposing && styles.hidden}>
        <PinnedRequest requestId={conversation.requestId} />
      </View>
      {threadQuery.isError && isOnline && (
        <View style={styles.syncError}>
          <StatusPanel
            tone="caution"
            body={t('conversations.syncFailed')}
            action={{ label: t('ui.retry'), onPress: threadQuery.refetch }}
          />
        </View>
      )}
      {thread && isRequestSettled ? <MessageList conversation={conversation} thread={thread} /> : <Spinner />}
    </Page>
  );
}

/** A conversation, as a pushed screen or as the detail pane beside a list. */
export function ConversationView({ conversationId }: { conversationId: string }) {
  const conversationQuery = useQuery(buildConversationQuery(conversationId));
  const threadQuery = useQuery(buildThreadQuery(conversationId));
  useJoinConversation(conversationId);

  if (conversationQuery.data)
    return <LoadedConversation conversation={conversationQuery.data} threadQuery={threadQuery} />;
  return <NotLoadedPage title={t('conversations.title')} query={conversationQuery} />;
}

const styles = StyleSheet.create({
  footer: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  // The icon buttons have their own inset, so the composer needs less padding than a page footer has.
  composer: { marginHorizontal: -space.sm, marginVertical: -space.xs },
  syncError: { padding: space.md },
  hidden: { display: 'none' },
});
