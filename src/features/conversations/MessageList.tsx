import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { FlashList, type FlashListRef, type ListRenderItemInfo, type ViewToken } from '@shopify/flash-list';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { t } from '../../i18n/t';
import { describeFailure } from '../../services/failure';
import { useUser } from '../../store/session';
import { size, space } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { IconButton } from '../../ui/IconButton';
import { showNotice } from '../../ui/notice';
import { PhotoViewer } from '../../ui/PhotoViewer';
import type { Shot } from '../../ui/Picture';
import { useOutbox } from './outbox';
import { loadOlderMessages } from './queries';
import { hasOlderMessages, type Thread } from './thread';
import { buildThreadRows, type ThreadRow } from './threadRows';
import { ThreadRowView } from './ThreadRowView';
import { TypingIndicator } from './TypingIndicator';
import { END_THRESHOLD, useFollowEnd } from './useFollowEnd';
import { useUnreadMarker } from './useUnreadMarker';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

const getRowKey = (row: ThreadRow) => row.key;
const getRowType = (row: ThreadRow) => row.type;

/** Older pages load on scrolling. The button serves screen readers and retries. */
function OlderMessagesButton({ mutation }: { mutation: UseMutationResult<void, Error, void> }) {
  const onError = (error: Error) => showNotice({ tone: 'caution', text: describeFailure(error) });
  return (
    <ActionButton
      kind="quiet"
      label={t('conversations.showEarlier')}
      busy={mutation.isPending}
      onPress={() => mutation.mutate(undefined, { onError })}
    />
  );
}

const getRowSeq = (row: ThreadRow | undefined) => (row && 'message' in row ? row.message.seq : 0);

export function MessageList({ conversation, thread }: { conversation: Conversation; thread: Thread }) {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const isMotionReduced = useReducedMotion();
  const userId = useUser()?.id;
  const entries = useOutbox(
    useShallow((state) => state.entries.filter(({ conversationId }) => conversationId === conversation.id)),
  );
  const [viewedSeq, setViewedSeq] = useState(0);
  const [openPhoto, setOpenPhoto] = useState<Shot>();
  const olderMessages = useMutation({ mutationFn: () => loadOlderMessages(conversation.id) });
  const { firstUnreadSeq, unseenCount } = useUnreadMarker(conversation, thread, viewedSeq);
  const rows = useMemo(
    () => buildThreadRows({ thread, entries, userId, firstUnreadSeq }),
    [thread, entries, userId, firstUnreadSeq],
  );
  const [initialUnreadIndex] = useState(() => rows.findIndex(({ type }) => type === 'unread'));
  const { isAtEnd, scrollHandlers } = useFollowEnd(listRef, rows, initialUnreadIndex < 0);
  const hasOlder = hasOlderMessages(thread);

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<ThreadRow>) => (
      <View style={[styles.column, styles.row]}>
        <ThreadRowView conversation={conversation} row={item} onOpenPhoto={setOpenPhoto} />
      </View>
    ),
    [conversation],
  );

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ThreadRow>[] }) => {
      setViewedSeq((seq) => Math.max(seq, ...viewableItems.map(({ item }) => getRowSeq(item))));
    },
    [],
  );

  function handleStartReached(): void {
    if (hasOlder && !olderMessages.isPending) olderMessages.mutate();
  }

  return (
    <View style={styles.fill}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        initialScrollIndex={initialUnreadIndex >= 0 ? initialUnreadIndex : undefined}
        onViewableItemsChanged={handleViewableItemsChanged}
        {...scrollHandlers}
        onStartReached={handleStartReached}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        ListHeaderComponent={
          <View style={styles.header}>{hasOlder && <OlderMessagesButton mutation={olderMessages} />}</View>
        }
        ListFooterComponent={
          <View style={styles.column}>
            <TypingIndicator conversation={conversation} />
          </View>
        }
      />
      {!isAtEnd && (
        <IconButton
          kind="outlined"
          icon="arrow-downward"
          label={t('conversations.showLatest')}
          count={unseenCount}
          onPress={() => listRef.current?.scrollToEnd({ animated: !isMotionReduced })}
          style={styles.latestButton}
        />
      )}
      {openPhoto && <PhotoViewer photos={[openPhoto]} onClose={() => setOpenPhoto(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.md },
  row: { paddingVertical: space.xs },
  // Constant with and without the button, so that loading the first page does not shift the rows.
  header: { minHeight: size.control },
  latestButton: { position: 'absolute', right: space.md, bottom: space.md },
});
