const collator = new Intl.Collator(undefined, { numeric: true });

/** For dates, times, ids and order keys, which sort by their characters and not by any language. */
export function compareKeys(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function sortedByKey<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, key: keyOf(item) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ item }) => item);
}

export function sortedByName<Item extends { name: string }>(items: Iterable<Item>): Item[] {
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}

/** Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(item);
  }
  return groups;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
