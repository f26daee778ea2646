import { dateSchema } from '@/types/fields';
import type { DateOrder } from '@/utils/import/types';
import { unaccent } from '@/utils/import/words';
import { plusMinutes } from '@/utils/wall-clock';

/** A date as written. If `isOrdered`, `first` is its day and `second` its month; otherwise the column decides. */
export interface WrittenDate {
  readonly first: number;
  readonly second: number;
  readonly isOrdered: boolean;
  readonly year: number | null;
  /** 0 is Sunday. */
  readonly weekday: number | null;
}

// English, German, French, Spanish, Italian, Portuguese and Dutch.
const MONTHS = [
  'january januar janner janvier enero gennaio janeiro januari',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz maerz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
];
const WEEKDAYS = [
  'sunday sonntag dimanche domingo domenica zondag',
  'monday montag lundi lunes lunedi segunda maandag',
  'tuesday dienstag mardi martes martedi terca dinsdag',
  'wednesday weds mittwoch mercredi miercoles mercoledi quarta woensdag',
  'thursday donnerstag jeudi jueves giovedi quinta donderdag',
  'friday freitag vendredi viernes venerdi sexta vrijdag',
  'saturday samstag samedi sabado sabato zaterdag',
];
const FILLER = /^(st|nd|rd|er|o|of|the|de|del|le|el|den|feira|at|um|a|as|om|las|alle|from)$/;
const TIME_START =
  /(?:^|[ ,@]|(?<=\d)t)(\d{1,2}(?::\d\d|h(?:\d\d|\b)|(?:\.\d\d)?(?: ?- ?\d{1,2}(?:[:.]\d\d)?)? ?(?:[ap]\.?m\b|uhr))|(?<=\d{4},? )\d{1,2}\.\d\d(?![.\d])|noon\b|tb[acd]\b|all day)/;
/** Two digits are a year in 14/3/27 and 14-Mar-27, but a second day in "Mar 13, 14". */
const SHORT_YEAR = /\d([^\d]+)\d{1,2}\1\d\d$|\d\D*[a-z]{3}\W*\d\d$|['’]\d\d$/;
const LONGEST_RANGE = 100;
const EXCEL_EPOCH = '1899-12-30';

export const isRealDate = (date: string): boolean =>
  date >= '1900' && date < '2200' && dateSchema.safeParse(date).success;

const matching = (names: string[], word: string): number[] =>
  names.flatMap((spellings, index) => (` ${spellings}`.includes(` ${word}`) ? [index] : []));

function monthNamed(word: string): number | null {
  const months = word.length < 3 ? [] : matching(MONTHS, word);
  return months.length === 1 ? months[0]! + 1 : null;
}

export function weekdayNamed(text: string): number | null {
  const days = matching(WEEKDAYS, unaccent(text).replace(/\.$/, ''));
  return text.length > 1 && days.length === 1 ? days[0]! : null;
}

/** Parts "Sat 14 Mar, 6:30pm" into its date and its time, either of which may be empty. */
export function splitDateAndTime(cell: string): { date: string; time: string } {
  // With its seconds, the offset in 2027-03-14T15:00-07:00 can't be taken for the end of a range.
  const plain = unaccent(cell)
    .replace(/[‐-―−]/g, '-')
    .replace(/(\dt\d\d:\d\d)-/, '$1:00-');
  const isSerial = /^[3-6]\d{4}([.,]\d+)?$/.test(plain);
  const text = isSerial
    ? plusMinutes(EXCEL_EPOCH, Math.round(Number(plain.replace(',', '.')) * 24 * 60))
        .replace('T00:00', '')
        .toLowerCase()
    : plain;
  const match = TIME_START.exec(text);
  if (!match) return { date: text, time: '' };
  return {
    date: text.slice(0, match.index).replace(/[ ,@-]+$/, ''),
    time: text.slice(match.index + match[0].length - match[1]!.length),
  };
}

const fullYear = (digits: string | undefined): number | null =>
  digits === undefined ? null : Number(digits) + (digits.length === 2 ? 2000 : 0);

function parseDate(text: string): WrittenDate | null {
  const spaced = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(\d)th\b/g, '$1')
    .replace(/[年月日]/g, ' ');
  const words = (spaced.match(/\p{L}+/gu) ?? []).filter((word) => !FILLER.test(word));
  const numbers: string[] = spaced.match(/\d+/g) ?? [];
  // "mar" is March, but also Tuesday in three languages: the month is the last word that can be one.
  const monthAt = numbers.length > 2 ? -1 : words.map((word) => monthNamed(word) !== null).lastIndexOf(true);
  const others = words.filter((_, index) => index !== monthAt);
  if (others.length > 1 || others.some((word) => matching(WEEKDAYS, word).length === 0)) return null;
  const weekday = weekdayNamed(others[0] ?? '');

  const startsWithYear = numbers[0]?.length === 4;
  const parts = startsWithYear ? [...numbers].reverse() : numbers;
  if (monthAt >= 0) parts.splice(1, 0, String(monthNamed(words[monthAt]!)));
  const [first, second, year] = parts;
  if (year?.length === 2 && !SHORT_YEAR.test(text)) return null;
  if (!first || !second || first.length > 2 || second.length > 2 || parts.length > 3) return null;
  return {
    first: Number(first),
    second: Number(second),
    isOrdered: startsWithYear || monthAt >= 0,
    year: fullYear(year),
    weekday,
  };
}

/** The two ends of a range that names its month once: "Sat 13 - Sun 14 Mar", "Mar 13-14" or "3/13-14". */
function shareMonth(text: string): string[] {
  const match =
    /^(\D*|\d{1,2}\/)(\d{1,2})(?:st|nd|rd|th|\.)? ?(?:-|&|to|and|\/(?=\d+\D? [a-z]{3})) ?([a-z]+\.? )?(\d{1,2})(?![\d-])(.*)$/.exec(
      text,
    );
  const [, before = '', from, weekday, to, after] = match ?? [];
  const namesSecondMonth = monthNamed(weekday?.replace(/\W/g, '') ?? '') !== null;
  if (!match || before.endsWith('-') || namesSecondMonth) return [];
  return [`${before}${from}${after}`, `${weekday ?? before}${to}${after}`];
}

/** One date, or the two ends of a range such as "30/03/2027 - 01/04/2027". Empty if it is neither. */
export function parseDates(text: string): WrittenDate[] {
  if (text.length > LONGEST_RANGE) return [];
  const ranges = [shareMonth(text), text.split(/ (?:-|to|bis|au|al|&) /), text.split('-')];
  const readings = [...ranges.filter((ends) => ends.length === 2), [text]].map((ends) => ends.map(parseDate));
  return (readings.find((ends) => !ends.includes(null)) ?? []) as WrittenDate[];
}

/** `YYYY-MM-DD`, or null if there is no such day. */
export function toDate(
  { first, second, isOrdered }: WrittenDate,
  order: DateOrder,
  year: number,
): string | null {
  const monthAndDay = isOrdered || order === 'day-first' ? [second, first] : [first, second];
  const date = [year, ...monthAndDay.map((part) => String(part).padStart(2, '0'))].join('-');
  return isRealDate(date) ? date : null;
}
