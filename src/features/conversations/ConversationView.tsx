import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { size, space, textGrowth } from '../../theme/tokens';
import { useIsInFront } from '../../ui/layers';
import { NotLoaded } from '../../ui/NotLoaded';
import { Page } from '../../ui/Page';
import { Spinner } from '../../ui/Spinner';
import { StatusPanel } from '../../ui/StatusPanel';
import { PinnedRequest } from '../planning/PinnedRequest';
import { useRequest } from '../planning/useRequest';
import { Composer } from './Composer';
import { ConversationMenu } from './ConversationMenu';
import { MessageList } from './MessageList';
import { buildConversationQuery, buildThreadQuery, refetchThread } from './queries';
import type { Thread } from './thread';
import { useBlockActions } from './useBlockActions';
import { useJoinConversation } from './useThreadPresence';

function RestrictionPanel({ conversation }: { conversation: Conversation }) {
  const { restriction, counterpartName: name } = conversation;
  const { removeBlock, isUnblocking } = useBlockActions(conversation);
  if (restriction !== 'blockedByViewer') {
    const key = restriction === 'counterpartDeleted' ? 'deleted' : 'unavailable';
    return <StatusPanel tone="neutral" body={t(`conversations.restriction.${key}`)} />;
  }
  return (
    <StatusPanel
      tone="neutral"
      icon="block"
      maxFontSizeMultiplier={textGrowth.large}
      body={t('conversations.restriction.blocked', { name })}
      action={{ label: t('conversations.restriction.unblock'), busy: isUnblocking, onPress: removeBlock }}
    />
  );
}

/** A sync never refetches old messages, so the cache is reset if it holds any that account deletion erased. */
function useErasedMessagePurge({ id, restriction }: Conversation, thread: Thread = []): void {
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  const hasErasedMessages =
    restriction === 'counterpartDeleted' &&
    thread.some(
      ({ senderId, text, photoUrl }) => senderId !== null && senderId !== userId && (text || photoUrl),
    );
  useEffect(() => {
    if (!hasErasedMessages) return;
    queryClient.setQueryData(buildThreadQuery(id).queryKey, []);
    void refetchThread(id);
  }, [hasErasedMessages, id, queryClient]);
}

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
  return (
    <Page title={t('conversations.title')}>
      <NotLoaded query={conversationQuery} />
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  // The icon buttons have their own inset, so the composer needs less padding than a page footer has.
  composer: { marginHorizontal: -space.sm, marginVertical: -space.xs },
  syncError: { padding: space.md },
  hidden: { display: 'none' },
});
