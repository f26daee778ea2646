import { LIMITS } from '@/constants/limits';
import { foldWords } from '@/utils/import/words';
import { skillKey } from '@/utils/season/skills';
import { focusTagsOf } from '@/utils/sport';

/** As whole words: "Crisp passing" mentions passing, and "Bypassing the press" doesn't. */
export function mentions(text: string, tag: string): boolean {
  const words = foldWords(tag);
  return words !== '' && ` ${foldWords(text)} `.includes(` ${words} `);
}

function clipToTag(phrase: string): string {
  if (phrase.length <= LIMITS.labelLength) return phrase;
  const lastSpace = phrase.lastIndexOf(' ', LIMITS.labelLength);
  return phrase.slice(0, lastSpace > 0 ? lastSpace : LIMITS.labelLength);
}

/** The sport's tags that a focus mentions, which is what drills are found by, and then its own phrases. */
export function tagsForFocus(text: string, sport: string): string[] {
  const phrases = text.split(/[,;]/).map(skillKey).filter(Boolean).map(clipToTag);
  const known = focusTagsOf(sport).filter((tag) => mentions(text, tag));
  return [...new Set([...known, ...phrases])].slice(0, LIMITS.listItems);
}
