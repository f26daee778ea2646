/** More than any field that we keep can hold. Cutting a value here bounds the work of matching patterns in it. */
export const LONGEST_VALUE = 500;

/** Lower case with no accents. */
export function unaccent(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** For comparing: "  O'Néil-Smith " becomes "o neil smith". */
export function foldWords(text: string): string {
  return unaccent(text)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** One line with single spaces, and none of the invisible marks that web pages and chats leave in a paste. */
export function tidy(text: string): string {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** What people type in a cell that has no value yet. */
export function isPlaceholder(text: string): boolean {
  // In these letter cases only: Nan and Na are names.
  if (/^(NaN|nan|NA)$/.test(text)) return true;
  return /^(|tb[acd]|t b [acd]|n a|none|null|unknown|to be (announced|confirmed|determined|decided))$/.test(
    foldWords(text),
  );
}

/** A cell as a message quotes it. */
export function quote(text: string): string {
  return `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;
}
