const PLACEHOLDER = '[player]';
const WORD = /[\p{L}\p{M}]+/gu;
/** Scripts that put no space between a name and what follows it. */
export const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** Fields whose values are ours, which must survive an athlete called Plan or Game. */
const OUR_FIELDS = ['id', 'kind', 'scope', 'ageGroup'];

const fold = (word: string): string =>
  word
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** "Anne-Marie O'Neil" may be typed as any of its parts, or as "AnneMarie" or "ONeil". */
function spellingsOf(name: string): string[] {
  const parts = name.match(WORD) ?? [];
  const joined = parts.slice(1).map((part, index) => parts[index] + part);
  return [...joined, ...parts].filter((spelling) => spelling.length > 1 || UNSPACED.test(spelling));
}

/**
 * A copy of the data with every part of these names replaced, in any case and with or without accents.
 * It errs toward privacy: with a Chase on the roster, "chase" goes too.
 */
export function withholdNames<Data>(data: Data, names: readonly string[]): Data {
  const spellings = names.flatMap(spellingsOf);
  const known = new Set(spellings.map(fold));
  const unspaced = spellings.filter((spelling) => UNSPACED.test(spelling));

  function cleanWord(word: string): string {
    const folded = fold(word);
    if (known.has(folded) || (folded.endsWith('s') && known.has(folded.slice(0, -1)))) return PLACEHOLDER;
    return UNSPACED.test(word)
      ? unspaced.reduce((rest, name) => rest.replaceAll(name, PLACEHOLDER), word)
      : word;
  }

  return JSON.parse(JSON.stringify(data), (field, value: unknown) =>
    typeof value === 'string' && !OUR_FIELDS.includes(field) ? value.replace(WORD, cleanWord) : value,
  );
}
