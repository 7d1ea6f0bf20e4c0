import type { Page } from '@eight-bells/contract/core/wire';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { t } from '../i18n/t';
import { describeFailure } from '../services/failure';
import { space } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { isOffline, NotLoaded, type QueryProgress } from './NotLoaded';
import { Spinner } from './Spinner';
import { Stack } from './Stack';
import { StatusPanel } from './StatusPanel';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedQuery<Item> extends QueryProgress {
  data: { pages: Page<Item>[] } | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  columns?: number;
  ref?: Ref<FlashListRef<Item>>;
}

// Each cell carries half of the gap, so that rows and columns are spaced alike.
const HALF_GAP = space.md / 2;

function NextPage({ query }: { query: PagedQuery<unknown> }) {
  if (query.isFetchingNextPage) return <Spinner />;
  if (isOffline(query.error))
    return <StatusPanel tone="neutral" icon="cloud-off" body={t('ui.load.moreWhenOnline')} />;
  if (!query.isFetchNextPageError)
    return <ActionButton kind="quiet" label={t('ui.load.more')} onPress={query.fetchNextPage} />;
  return (
    <StatusPanel
      tone="caution"
      title={t('ui.load.moreFailed')}
      body={describeFailure(query.error)}
      action={{ label: t('ui.retry'), onPress: query.fetchNextPage }}
    />
  );
}

export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  header,
  columns = 1,
  ref,
}: PagedListProps<Item>) {
  const { gutter } = useLayout();
  const refreshControl = usePullToRefresh(query.refetch);
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  const loadMore = () => {
    if (query.hasNextPage && query.fetchStatus === 'idle' && !query.isFetchNextPageError)
      query.fetchNextPage();
  };
  return (
    <FlashList
      ref={ref}
      data={items}
      numColumns={columns}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => (
        <View style={[styles.cell, columns > 1 && styles.grow]}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header ? <Stack style={styles.cell}>{header}</Stack> : null}
      ListEmptyComponent={
        <View style={[styles.cell, styles.grow]}>{pages ? empty : <NotLoaded query={query} />}</View>
      }
      ListFooterComponent={
        <Stack style={styles.cell}>{query.hasNextPage && <NextPage query={query} />}</Stack>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // Otherwise a new first item would arrive out of sight, above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter - HALF_GAP, paddingVertical: HALF_GAP }}
    />
  );
}

const styles = StyleSheet.create({ cell: { padding: HALF_GAP }, grow: { flexGrow: 1 } });
