import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { ThreadRow } from './threadRows';

/** Within this fraction of the list's height from the end, the list follows new content. */
export const END_THRESHOLD = 0.2;

const isOwnRow = (row: ThreadRow) => row.type === 'pending' || ('isOwn' in row && row.isOwn);

/**
 * Keeps the end of the list in view until the user scrolls up. FlashList's own autoscroll misses a row that
 * grows right after it is added, as an offer card does when its request loads.
 */
export function useFollowEnd(
  listRef: RefObject<FlashListRef<ThreadRow> | null>,
  rows: ThreadRow[],
  startsAtEnd: boolean,
) {
  const isVisible = useIsScreenVisible();
  const [isAtEnd, setIsAtEnd] = useState(true);
  const isFollowing = useRef(startsAtEnd);
  const isDragging = useRef(false);
  const lastOffset = useRef(0);
  const lastRow = rows.at(-1);
  const ownKey = lastRow && isOwnRow(lastRow) ? lastRow.key : undefined;
  const handledOwnKey = useRef(ownKey);

  // The user's own message, or an offer sent from another screen, always scrolls into view.
  useEffect(() => {
    if (!isVisible || ownKey === undefined || ownKey === handledOwnKey.current) return;
    handledOwnKey.current = ownKey;
    isFollowing.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }, [listRef, ownKey, isVisible]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isNearEnd = distanceToEnd <= layoutMeasurement.height * END_THRESHOLD;
    if (isNearEnd || contentOffset.y < lastOffset.current) isFollowing.current = isNearEnd;
    lastOffset.current = contentOffset.y;
    setIsAtEnd(isNearEnd);
  }

  function handleContentSizeChange(): void {
    // Rows are measured as a drag reveals them, which changes the content size.
    if (!isFollowing.current || isDragging.current) return;
    // FlashList's own `scrollToEnd` is deferred, and throws if the list unmounts first.
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const scrollHandlers = {
    onScroll: handleScroll,
    onContentSizeChange: handleContentSizeChange,
    onScrollBeginDrag: () => {
      isDragging.current = true;
    },
    onScrollEndDrag: () => {
      isDragging.current = false;
    },
  };
  return { isAtEnd, scrollHandlers };
}
