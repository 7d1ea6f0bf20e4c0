import { create, type StateCreator } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';
import { reportError, runtime } from '../services/runtime';
import { parseSaved } from '../services/savedReads';

interface SavedStoreOptions<State> {
  name: string;
  /** A `personal` store is emptied when its person signs out or another signs in. A visitor's carries over. */
  scope: 'device' | 'personal';
  /** Raise it, and give `migrate`, when the saved shape changes. */
  version: number;
  migrate?: (saved: unknown, fromVersion: number) => Partial<State>;
  /** The part to save, when that is not everything. */
  partialize?: (state: State) => Partial<State>;
}

interface Registered {
  scope: 'device' | 'personal';
  load: () => Promise<void>;
  empty: () => unknown;
}

const stores = new Map<string, Registered>();

const deviceStorage = <Value>(): PersistStorage<Value, Promise<void>> => ({
  getItem: async (key) =>
    (parseSaved(await runtime().device.savedData.getItem(key)) ?? null) as StorageValue<Value> | null,
  setItem: (key, value) => runtime().device.savedData.setItem(key, JSON.stringify(value)).catch(reportError),
  removeItem: (key) => runtime().device.savedData.removeItem(key),
});

/** A zustand store that survives a restart, and is loaded before the first screen. */
export function savedStore<State extends object>(
  { name, scope, ...options }: SavedStoreOptions<State>,
  creator: StateCreator<State, [['zustand/persist', unknown]]>,
) {
  let loadError: unknown;
  const store = create<State>()(
    persist<State, [], [], Partial<State>>(creator, {
      ...options,
      name: `store/${name}`,
      storage: deviceStorage(),
      skipHydration: true,
      merge: (saved): State => ({ ...store.getInitialState(), ...(saved as Partial<State> | undefined) }),
      onRehydrateStorage: () => (_state, error) => {
        loadError = error;
      },
    }),
  );

  stores.set(name, {
    scope,
    load: async () => {
      await store.persist.rehydrate();
      // Carrying on with an empty store would overwrite what could not be read.
      if (loadError) throw new Error(`The ${name} store could not be loaded.`, { cause: loadError });
    },
    empty: () => store.setState(store.getInitialState(), true),
  });
  return store;
}

export async function loadSavedStores(): Promise<void> {
  await Promise.all([...stores.values()].map(({ load }) => load()));
}

export async function emptyPersonalStores(): Promise<void> {
  await Promise.all(
    [...stores.values()].filter(({ scope }) => scope === 'personal').map(({ empty }) => empty()),
  );
}
