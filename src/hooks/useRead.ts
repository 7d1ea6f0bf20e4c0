import type { Route, RouteInput, RouteReply } from '@eight-bells/contract/core/route';
import type { Page } from '@eight-bells/contract/core/wire';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { type PagedRoute, pagesOptions, readOptions, type Saving } from '../services/reads';
import { useIsSignedIn } from '../store/session';

interface ReadSettings extends Saving {
  enabled?: boolean;
  /** Goes on showing the last reply while one for new input loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;

function useQuerySettings(route: Route, { saved, enabled = true, keepPrevious, ...timing }: ReadSettings) {
  const isSignedIn = useIsSignedIn();
  return {
    ...timing,
    enabled: enabled && (isSignedIn || route.access === 'public'),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Reads a route. A failed refresh sets `error` and keeps `data`, so look at `data` first. */
export function useRead<R extends Route>(route: R, input: RouteInput<R>, settings: ReadSettings = {}) {
  return useQuery({ ...readOptions(route, input, settings), ...useQuerySettings(route, settings) });
}

/** Reads a list page by page. `items` holds every page so far, and `loadMore` is safe to call at any time. */
export function useReadPages<R extends PagedRoute>(
  route: R,
  input: RouteInput<R>,
  settings: ReadSettings = {},
) {
  const query = useInfiniteQuery({
    ...pagesOptions(route, input, settings),
    ...useQuerySettings(route, settings),
  });
  const pages = query.data?.pages as Page<ItemOf<R>>[] | undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return { ...query, items, loadMore };
}
