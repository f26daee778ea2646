/** A–Z and 2–9 without O and I, which are read as 0 and 1. */
export const CODE_SYMBOLS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const SHARE_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;

/** 130 bits: a team link can't be guessed, so it needs no limit on tries. */
export const TOKEN_LENGTH = 26;

/** A code as it was typed or pasted: in any case, with spaces or dashes, or inside a share link. */
export function normalizeCode(typed: string): string {
  const fromLink = /\/s\/([\w-]+)/i.exec(typed)?.[1];
  return (fromLink ?? typed).replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function isCode(code: string, length: number): boolean {
  return code.length === length && [...code].every((symbol) => CODE_SYMBOLS.includes(symbol));
}

/** What to tell someone whose typing fails `isCode`. */
export function codeFormat(length: number): string {
  return `A code has ${length} letters and digits, and never 0, O, 1 or I.`;
}
