/** The first index at which `isPast` holds, in a list where it holds from there to the end. */
export function firstPast<Item>(items: readonly Item[], isPast: (item: Item) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isPast(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

const MILES_PER_DEGREE = 69;

/** Of items in order from south to north, those whose latitude is within `miles` of `lat`. */
export function latitudeBand<Item extends { lat: number }>(
  items: Item[],
  lat: number,
  miles: number,
): Item[] {
  const reach = miles / MILES_PER_DEGREE;
  return items.slice(
    firstPast(items, (item) => item.lat >= lat - reach),
    firstPast(items, (item) => item.lat > lat + reach),
  );
}
