import { RowError } from '@/utils/import/schedule/draft';
import { isPlaceholder, quote, unaccent } from '@/utils/import/words';

export interface WrittenTime {
  /** Since midnight, with any am or pm applied. */
  readonly minutes: number;
  /** "6:30pm" is on the 12-hour clock, "18:30" and "06:30" on the 24-hour one. "6:30" doesn't say. */
  readonly dial: 12 | 24 | null;
}

export interface WrittenTimes {
  /** None, a start, or a start and an end. */
  readonly times: WrittenTime[];
  readonly zone: string;
}

export const DAY_MINUTES = 24 * 60;
export const NOON = 12 * 60;

const NO_TIME = /^(all[ -]?day|ganztagig|time tb[acd])$/;
/** A minus is an offset only after seconds or a zone's name; elsewhere it joins a range. */
const ZONE =
  /(?: ?\(?\b(?!noon)((?:utc|gmt) ?[+-][\d:]+|[a-z]{1,3}t|utc|mes?z)\)?|(?<=\d) ?(z|\+\d\d:?(?:\d\d)?)|(?<=:\d\d:\d\d(?:\.\d{1,9})?) ?(-\d\d:?\d\d))$/;

/** A spreadsheet takes a typed 18.30 for a number, and saves it as 18.3. */
const withBothMinuteDigits = (text: string): string =>
  /^\d{1,2}[.,][03]$/.test(text) ? `${text.replace(',', '.')}0` : text;

function parseTime(text: string): WrittenTime | null {
  if (/^(12 ?)?(noon|midday)$/.test(text)) return { minutes: NOON, dial: 12 };
  if (text === 'midnight') return { minutes: 0, dial: 12 };
  const [, hours, minutes = '0', half] =
    /^(\d{1,2}?)(?:(?:[:.]| ?[hu] ?)?([0-5]\d))?(?::[0-5]\d(?:\.\d+)?)? ?(?:([ap])\.? ?m?\.?|h|hrs?|uhr|uur)?$/.exec(
      withBothMinuteDigits(text),
    ) ?? [];
  const hour = Number(hours);
  const total = hour * 60 + Number(minutes);
  if (!hours || total > DAY_MINUTES || (half === 'a' && hour > 12)) return null;
  if (half) return { minutes: (total % NOON) + (half === 'p' ? NOON : 0), dial: 12 };
  return { minutes: total, dial: hour > 12 || hours.startsWith('0') ? 24 : null };
}

/** Reads "6:30pm-8pm", "18h30", "1830", "7 PM ET" or a spreadsheet's fraction of a day. Null if it is no time. */
export function parseTimes(cell: string): WrittenTimes | null {
  const text = unaccent(cell)
    .replace(/\b(ko|kick[ -]?off|start|at|from|ab|um|kl)\b\.?/g, '')
    .trim();
  if (isPlaceholder(text) || NO_TIME.test(text)) return { times: [], zone: '' };
  if (/^0?[.,]\d+$/.test(text)) {
    return {
      times: [{ minutes: Math.round(Number(text.replace(',', '.')) * DAY_MINUTES), dial: 24 }],
      zone: '',
    };
  }
  const zone = ZONE.exec(text);
  const times = text
    .slice(0, zone?.index)
    .split(/ ?(?:[-‐-―−~]|to|until|till|bis) ?/)
    .map(parseTime);
  if (times.length > 2 || times.includes(null)) return null;
  return { times: times as WrittenTime[], zone: zone?.slice(1).find(Boolean) ?? '' };
}

/** Minutes in "1:30", "90", "90 min", "1h30" or "1.5 hours". A bare number takes its unit from the heading, else its size. */
export function parseDuration(cell: string, heading: string): number | null {
  if (isPlaceholder(cell)) return null;
  const text = unaccent(cell).replace(',', '.');
  if (/^\d{1,4}(\.\d+)?$/.test(text)) {
    const isHours = !/min/i.test(heading) && (/hour|hrs|\(h\)/i.test(heading) || Number(text) < 10);
    return Math.round(Number(text) * (isHours ? 60 : 1));
  }
  const match = /^(?:(\d{1,2}(?:\.\d+)?) ?(?::|h[a-z]*|std)\.? ?)?(?:(\d{1,4})(?::00| ?m[a-z]*\.?)?)?$/.exec(
    text,
  );
  if (!match) throw new RowError(`${quote(cell)} is not a length such as 1:30 or 90 min.`);
  return Math.round(Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0));
}
