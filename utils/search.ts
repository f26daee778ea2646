import Fuse from 'fuse.js';

/** Shorter words have too many near neighbours for a typo to be guessed. */
const SHORTEST_FUZZY_WORD = 4;

const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027·]+/;

function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return plain.split(SEPARATORS).filter(Boolean);
}

function buildIndex<Item>(
  items: readonly Item[],
  textsOf: (item: Item) => readonly string[],
): (typed: string) => Set<Item> {
  const itemsByWord = new Map<string, Item[]>();
  for (const item of items) {
    for (const word of wordsOf(textsOf(item).join(' '))) {
      if (!itemsByWord.has(word)) itemsByWord.set(word, []);
      itemsByWord.get(word)!.push(item);
    }
  }
  // Ten seasons use hardly more distinct words than one, so the words are searched and not the items.
  const words = [...itemsByWord.keys()];
  const fuse = new Fuse(words, { threshold: 0.34, ignoreLocation: true });

  return (typed) => {
    const exact = words.filter((word) => word.includes(typed));
    const mayBeTypo = exact.length === 0 && typed.length >= SHORTEST_FUZZY_WORD;
    const matches = mayBeTypo ? fuse.search(typed).map(({ item }) => item) : exact;
    return new Set(matches.flatMap((word) => itemsByWord.get(word)!));
  };
}

/** Finds the items that match every typed word, in their given order. It forgives case, accents and typos. */
export function createSearch<Item>(
  items: readonly Item[],
  textsOf: (item: Item) => readonly string[],
): (query: string) => readonly Item[] {
  let itemsMatching: ((typed: string) => Set<Item>) | undefined;
  return (query) => {
    const matches = wordsOf(query).map((typed) => (itemsMatching ??= buildIndex(items, textsOf))(typed));
    return matches.length === 0
      ? items
      : items.filter((item) => matches.every((matching) => matching.has(item)));
  };
}
