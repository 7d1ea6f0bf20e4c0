import { fillPath, type Route, type RouteInput, type RouteReply } from '@eight-bells/contract/core/route';
import type { Page } from '@eight-bells/contract/core/wire';
import { infiniteQueryOptions, QueryClient, type QueryKey, queryOptions } from '@tanstack/react-query';
import type { z } from 'zod';
import type { CallParts } from './api';
import { runtime } from './runtime';
import type { Saved } from './savedReads';

export type PagedRoute = Route & { response: z.ZodType<Page<unknown>> };

export interface Saving {
  /** Keeps the reply on the device, to be read with no connection. */
  saved?: Saved;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A read fails at once and says why, and is tried again when the connection or the user returns.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      // A write may hold a card number, so it never waits for a network and is not kept once unused.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** `/bookings/7` is `['bookings', '7']`, which matches every read under that path. */
export const pathKey = (path: string): string[] => path.split('/').filter(Boolean);

function keyOf(route: Route, { params, query }: CallParts, marker?: object): QueryKey {
  const segments = pathKey(fillPath(route, params));
  return query || marker ? [...segments, { ...query, ...marker }] : segments;
}

const savingOptions = (saved?: Saved) => (saved ? { meta: { saved }, gcTime: Infinity } : {});

/** For prefetching a read, or for editing it through its `queryKey`. */
export const readOptions = <R extends Route>(route: R, input: RouteInput<R>, { saved }: Saving = {}) =>
  queryOptions({
    queryKey: keyOf(route, input as object),
    queryFn: ({ signal }): Promise<RouteReply<R>> => runtime().api.call(route, input, { signal }),
    ...savingOptions(saved),
  });

/** The same for a list that is read page by page. */
export const pagesOptions = <R extends PagedRoute>(route: R, input: RouteInput<R>, { saved }: Saving = {}) =>
  infiniteQueryOptions({
    queryKey: keyOf(route, input as object, { paged: true }),
    queryFn: ({ signal, pageParam }): Promise<RouteReply<R>> => {
      const query = { ...(input as CallParts).query, cursor: pageParam ?? undefined };
      return runtime().api.call(route, { ...input, query }, { signal });
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    ...savingOptions(saved),
  });

/** Reads everything under these paths again: now if it is in use, otherwise when next used. */
export async function refreshPaths(paths: readonly string[]): Promise<void> {
  const { queryClient } = runtime();
  await Promise.all(
    paths.map(pathKey).map(async (queryKey) => {
      // A first load still under way would be joined, though its answer may predate the change.
      await queryClient.cancelQueries({ queryKey, type: 'active' });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
