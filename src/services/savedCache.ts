import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { SavedData } from './device';
import { createSavedReads, type IndexEntry, parseSaved, type Saved, type SavedRead } from './savedReads';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { saved?: Saved };
  }
}

/**
 * Step n turns reads saved in format n into format n + 1. Add one whenever a saved reply changes shape:
 * an update may be opened for the first time on a dock with no signal.
 */
const MIGRATIONS: ((reads: SavedRead[]) => SavedRead[])[] = [];

const INDEX_KEY = 'cache/index';
const SAVE_EVERY_MS = 250;

interface Index {
  format: number;
  entries: IndexEntry[];
}

/** A read comes back as it last succeeded, whatever became of later refreshes. */
const toQuery = ({ saved, updatedAt, data, ...query }: SavedRead): DehydratedState['queries'][number] => ({
  ...query,
  dehydratedAt: updatedAt,
  state: {
    data,
    dataUpdatedAt: updatedAt,
    dataUpdateCount: 1,
    status: 'success',
    fetchStatus: 'idle',
    isInvalidated: true,
    error: null,
    errorUpdatedAt: 0,
    errorUpdateCount: 0,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    fetchMeta: null,
  },
});

export type SavedCache = ReturnType<typeof createSavedCache>;

export function createSavedCache(
  queryClient: QueryClient,
  storage: SavedData,
  onError: (error: Error) => void,
) {
  const reads = createSavedReads(storage);
  // One read can have several users. The strongest wish in this run holds, or else that of the last run.
  const wished = new Map<string, Saved>();
  const restored = new Map<string, Saved>();
  const savedAs = (queryHash: string) => wished.get(queryHash) ?? restored.get(queryHash);
  let lastWrite: Promise<unknown> = Promise.resolve();

  /** One at a time, so that a wipe cannot be overtaken by the save before it. */
  function write(queries: DehydratedState['queries']): Promise<IndexEntry[]> {
    const entries = lastWrite.then(() =>
      reads.write(
        queries.flatMap(({ queryKey, queryHash, queryType, state: { data, dataUpdatedAt } }) => {
          const saved = savedAs(queryHash);
          return saved ? [{ queryKey, queryHash, queryType, saved, updatedAt: dataUpdatedAt, data }] : [];
        }),
      ),
    );
    lastWrite = Promise.allSettled([entries]);
    return entries;
  }

  async function deserialize(text: string): Promise<PersistedClient> {
    const { format = 0, entries = [] } = (parseSaved(text) ?? {}) as Partial<Index>;
    const found = (await Promise.all(entries.map((entry) => reads.read(entry)))).filter(
      (read) => read !== null,
    );
    const current = MIGRATIONS.slice(format).reduce((migrated, step) => step(migrated), found);
    for (const { queryHash, saved } of current) restored.set(queryHash, saved);
    return {
      timestamp: Date.now(),
      buster: '',
      clientState: { mutations: [], queries: current.map(toQuery) },
    };
  }

  const persister = createAsyncStoragePersister({
    storage,
    key: INDEX_KEY,
    throttleTime: SAVE_EVERY_MS,
    serialize: async ({ clientState }) =>
      JSON.stringify({
        format: MIGRATIONS.length,
        entries: await write(clientState.queries),
      } satisfies Index),
    deserialize,
    // The next change saves again.
    retry: ({ error }) => void onError(error),
  });

  return {
    restore: (): Promise<void> =>
      persistQueryClientRestore({
        queryClient,
        // Storage that fails to answer once is no reason to discard what it holds.
        persister: { ...persister, removeClient: () => undefined },
        maxAge: Infinity,
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      }),

    /** Returns the way to stop. */
    keepSaving: (): (() => void) => {
      const stopNoting = queryClient.getQueryCache().subscribe(({ query: { queryHash, meta } }) => {
        if (meta?.saved && wished.get(queryHash) !== 'always') wished.set(queryHash, meta.saved);
      });
      const stopSaving = persistQueryClientSubscribe({
        queryClient,
        persister,
        dehydrateOptions: {
          shouldDehydrateMutation: () => false,
          shouldDehydrateQuery: ({ queryHash, state }) => state.data !== undefined && !!savedAs(queryHash),
        },
      });
      return () => {
        stopNoting();
        stopSaving();
      };
    },

    /** Forgets every read, in memory and on the device. */
    wipe: async (): Promise<void> => {
      queryClient.clear();
      wished.clear();
      restored.clear();
      await write([]);
      await persister.removeClient();
    },
  };
}
