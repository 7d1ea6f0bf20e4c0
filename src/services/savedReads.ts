import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { SavedData } from './device';

/** `recent` reads make way for newer ones, oldest first. `always` reads do not. */
export type Saved = 'always' | 'recent';

export interface SavedRead {
  queryKey: QueryKey;
  queryHash: string;
  queryType?: 'infinite';
  saved: Saved;
  updatedAt: number;
  data: unknown;
}

/** A line of the index. Each read's data has a value of its own, so a write replaces one read or none. */
export type IndexEntry = Omit<SavedRead, 'data'>;

const KEY_PREFIX = 'cache/read/';

// Android cannot read back a value above 2 MB, and holds 6 MB in all. The rest is left for unsent messages.
const VALUE_BYTES = 1_000_000;
const PAGES_BYTES = 250_000;
const TOTAL_BYTES: Record<Saved, number> = { always: 4_000_000, recent: 2_500_000 };
/** What a read's key and its line in the index are taken to cost. */
const ENTRY_BYTES = 1000;

interface Packed {
  source: unknown;
  text: string;
  bytes: number;
}

const bytesOf = (text: string): number => new TextEncoder().encode(text).length;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

/** How many leading `items` fit in `PAGES_BYTES`, with a minimum of one. */
function countFittingItems(items: readonly unknown[]): number {
  let totalBytes = 0;
  const overflowIndex = items.findIndex(
    (item) => (totalBytes += bytesOf(JSON.stringify(item))) > PAGES_BYTES,
  );
  return overflowIndex === -1 ? items.length : Math.max(overflowIndex, 1);
}

/** Keeps the leading items of an array or the leading pages of a paged query. Other data is unchanged. */
function truncateList(data: unknown): unknown {
  if (Array.isArray(data)) return data.slice(0, countFittingItems(data));
  if (!isPaged(data)) return data;
  const pageCount = countFittingItems(data.pages);
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}

function serializeData(source: unknown): Packed {
  const text = JSON.stringify(truncateList(source));
  return { source, text, bytes: bytesOf(text) };
}

type Candidate = { entry: IndexEntry; packed: Packed };

/** Small `always` reads lead, so that no long conversation can crowd out a booking or a guide. */
function byClaim(a: Candidate, b: Candidate): number {
  if (a.entry.saved !== b.entry.saved) return a.entry.saved === 'always' ? -1 : 1;
  return a.entry.saved === 'always' ? a.packed.bytes - b.packed.bytes : b.entry.updatedAt - a.entry.updatedAt;
}

function thoseThatFit(candidates: Candidate[]): Candidate[] {
  let total = 0;
  return candidates
    .filter(({ packed }) => packed.bytes <= VALUE_BYTES)
    .sort(byClaim)
    .filter(({ entry, packed }) => (total += packed.bytes + ENTRY_BYTES) <= TOTAL_BYTES[entry.saved]);
}

export function createSavedReads(storage: SavedData) {
  const keyOf = ({ queryHash }: IndexEntry) => KEY_PREFIX + queryHash;
  // Unchanged data keeps its identity through a refresh, and is then neither packed nor written again.
  let lastPacked = new Map<string, Packed>();
  const written = new Map<string, Packed>();

  async function removeAllBut(keys: Set<string>): Promise<void> {
    for (const key of await storage.getAllKeys()) {
      if (!key.startsWith(KEY_PREFIX) || keys.has(key)) continue;
      written.delete(key);
      await storage.removeItem(key);
    }
  }

  return {
    /** Leaves storage holding those of `reads` that fit, and returns their index. */
    async write(reads: SavedRead[]): Promise<IndexEntry[]> {
      const candidates = reads.map(({ data, ...entry }) => {
        const last = lastPacked.get(keyOf(entry));
        return { entry, packed: last && last.source === data ? last : serializeData(data) };
      });
      lastPacked = new Map(candidates.map(({ entry, packed }) => [keyOf(entry), packed]));

      const chosen = thoseThatFit(candidates);
      await removeAllBut(new Set(chosen.map(({ entry }) => keyOf(entry))));
      for (const { entry, packed } of chosen) {
        if (written.get(keyOf(entry)) === packed) continue;
        await storage.setItem(keyOf(entry), packed.text);
        written.set(keyOf(entry), packed);
      }
      return chosen.map(({ entry }) => entry);
    },

    /** Null for a read that was evicted just before the app was killed. */
    async read(entry: IndexEntry): Promise<SavedRead | null> {
      const text = await storage.getItem(keyOf(entry));
      const data = parseSaved(text);
      if (text === null || data === undefined) return null;
      const packed = { source: data, text, bytes: bytesOf(text) };
      lastPacked.set(keyOf(entry), packed);
      written.set(keyOf(entry), packed);
      return { ...entry, data };
    },
  };
}

/** A damaged value counts as missing: trying again would never mend it. */
export function parseSaved(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
