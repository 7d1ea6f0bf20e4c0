import type { Conversation, InboxGroup } from '@eight-bells/contract/conversations/conversation';
import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { usePanes } from '../../hooks/usePanes';
import { useReadPages } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { BlankState, type BlankStateProps } from '../../ui/BlankState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';
import { TwoPanes } from '../../ui/TwoPanes';
import { ConversationCard } from './ConversationCard';
import { ConversationView } from './ConversationView';
import { cacheConversation } from './queries';

interface ConversationBrowserProps {
  title: string;
  /** Selects a group of the captain's Inbox. Without it, the family's conversations are listed. */
  group?: InboxGroup;
  /** Fixed above the list. */
  toolbar?: ReactNode;
  /** Scrolls with the list. */
  header: ReactNode;
  emptyState: BlankStateProps;
}

/** A list of conversations, with the selected one beside it on wide screens. */
export function ConversationBrowser({ title, group, toolbar, header, emptyState }: ConversationBrowserProps) {
  const navigation = useNavigation();
  const { gutter } = useLayout();
  const nowMs = useNow().getTime();
  const query = useReadPages(conversationRoutes.listConversations, { query: { group } }, { saved: 'recent' });
  const { selected, open } = usePanes((conversationId) =>
    navigation.navigate('Conversation', { conversationId }),
  );

  function openConversation(conversation: Conversation): void {
    cacheConversation(conversation);
    open(conversation.id);
  }

  const list = (
    <Page title={title} scroll={false} width="wide">
      {toolbar && (
        <View style={{ paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: space.xs }}>
          {toolbar}
        </View>
      )}
      <PagedList
        key={group}
        query={query}
        header={header}
        empty={<BlankState {...emptyState} />}
        renderItem={(conversation) => (
          <ConversationCard
            conversation={conversation}
            nowMs={nowMs}
            selected={conversation.id === selected}
            onPress={() => openConversation(conversation)}
          />
        )}
      />
    </Page>
  );

  // The Inbox keeps both panes, so that its toolbar stays in position when a group is empty.
  const hasNoConversations = !group && query.data !== undefined && query.items.length === 0;
  if (hasNoConversations) return list;

  const selectionPrompt: BlankStateProps = {
    icon: 'forum',
    title: t('conversations.noSelection.title'),
    body: t('conversations.noSelection.body'),
  };
  return (
    <TwoPanes
      list={list}
      detail={selected && <ConversationView key={selected} conversationId={selected} />}
      empty={query.items.length > 0 ? selectionPrompt : undefined}
    />
  );
}
