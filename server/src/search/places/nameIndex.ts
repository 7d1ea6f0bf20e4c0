export interface NameIndex<Value> {
  /**
   * Reports each name that `typed` spells (`whole`) or begins, within `allowed` slips. A slip is a letter
   * added, dropped, wrong, or swapped with its neighbor. A name can be reported both ways.
   */
  search: (
    typed: string,
    allowed: number,
    found: (value: Value, slips: number, whole: boolean) => void,
  ) => void;
}

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** A trie of sorted keys, laid flat in walking order: a megabyte, where objects would take twenty. */
function flatTrie(keys: string[]) {
  const shared = keys.map((key, index) => sharedLength(key, keys[index - 1] ?? ''));
  const size = keys.reduce((total, key, index) => total + key.length - (shared[index] ?? 0), 0);
  const letters = new Uint16Array(size);
  const depths = new Uint8Array(size);
  /** The node that follows everything under this one. */
  const exits = new Uint32Array(size).fill(size);
  const firstKeys = new Uint32Array(size + 1).fill(keys.length);

  const path: number[] = [];
  let node = 0;
  keys.forEach((key, index) => {
    for (const finished of path.splice(shared[index] ?? 0)) exits[finished] = node;
    for (; path.length < key.length; node++) {
      letters[node] = key.charCodeAt(path.length);
      depths[node] = path.push(node);
      firstKeys[node] = index;
    }
  });
  return { size, letters, depths, exits, firstKeys };
}

export function indexNames<Value>(entries: [key: string, value: Value][]): NameIndex<Value> {
  entries.sort(([a], [b]) => (a < b ? -1 : a > b ? 1 : 0));
  const values = entries.map(([, value]) => value);
  const { size, letters, depths, exits, firstKeys } = flatTrie(entries.map(([key]) => key));

  const search: NameIndex<Value>['search'] = (typed, allowed, found) => {
    const report = (fromNode: number, toNode: number, slips: number, whole: boolean) => {
      const end = firstKeys[toNode] ?? 0;
      for (let key = firstKeys[fromNode] ?? 0; key < end; key++) found(values[key] as Value, slips, whole);
    };

    // The edit-distance table has a row for each letter of the path, which names that begin alike share.
    const width = typed.length + 1;
    const tooMany = allowed + 1;
    const table = new Array<number>(width * (width + tooMany)).fill(tooMany);
    for (let slips = 0; slips <= allowed; slips++) table[slips] = table[slips * width] = slips;
    const path = [0];
    const fewestAbove = [tooMany];

    for (let node = 0; node < size;) {
      const depth = depths[node] ?? 0;
      const letter = (path[depth] = letters[node] ?? 0);
      const exit = exits[node] ?? size;
      let fewest = depth;
      const lastColumn = Math.min(typed.length, depth + allowed);
      for (let column = Math.max(1, depth - allowed); column <= lastColumn; column++) {
        const cell = depth * width + column;
        const wanted = typed.charCodeAt(column - 1);
        const swapped = column > 1 && wanted === path[depth - 1] && typed.charCodeAt(column - 2) === letter;
        const slips = Math.min(
          (table[cell - width - 1] ?? 0) + (wanted === letter ? 0 : 1),
          (table[cell - width] ?? 0) + 1,
          (table[cell - 1] ?? 0) + 1,
          swapped ? (table[cell - 2 * width - 2] ?? 0) + 1 : tooMany,
        );
        table[cell] = slips;
        fewest = Math.min(fewest, slips);
      }

      const slips = table[depth * width + typed.length] ?? tooMany;
      const above = fewestAbove[depth - 1] ?? tooMany;
      if (slips <= allowed) report(node, node + 1, slips, true);
      if (slips < above) report(node, exit, slips, false);
      fewestAbove[depth] = Math.min(slips, above);
      node = fewest <= allowed ? node + 1 : exit;
    }
  };
  return { search };
}
