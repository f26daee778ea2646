import ICAL from 'ical.js';
import { assertEventCount } from '@/utils/import/schedule/draft';
import { calendarClocks, type Clocks, rawText } from '@/utils/import/schedule/ics-times';
import { ImportError } from '@/utils/import/source';
import { LONGEST_VALUE, quote, tidy } from '@/utils/import/words';

/** One VEVENT. */
export interface Entry {
  readonly event: ICAL.Component;
  readonly number: number;
  readonly clocks: Clocks;
  /** The whole file is a cancellation (METHOD:CANCEL). */
  readonly isWithdrawn: boolean;
  /** The file holds the same event with a higher SEQUENCE. */
  readonly isOutdated?: boolean;
}

export const field = ({ event }: Entry, name: string): string =>
  tidy(rawText(event, name).slice(0, LONGEST_VALUE));

function parseCalendars(text: string): ICAL.Component[] {
  // Blank lines, and spaces after BEGIN or END, would make ical.js lose its place without an error.
  const body = text
    .slice(text.search(/BEGIN:VCALENDAR/i))
    .replace(/\n\n+/g, '\n')
    .replace(/^((?:BEGIN|END):\w+)[ \t]+$/gim, '$1')
    .replace(/^(RRULE:\S*[^\s;]);?[ \t]*$(?!\n[ \t])/gim, '$1')
    .trim();
  if (!/END:VCALENDAR/i.test(body.slice(-200))) {
    throw new ImportError(
      'This calendar is cut short: it has no END:VCALENDAR line. Download or export it again.',
    );
  }
  // ical.js would drop the offset and keep the hour.
  const offsetLine = /^(?:DTSTART|DTEND)[^\n]{0,200}:\d{8}T\d{6}[+-]\d.*/im.exec(body)?.[0];
  if (offsetLine) {
    throw new ImportError(
      `${quote(offsetLine)} has an offset, which calendar files don't allow. Export it with times in UTC or a named zone.`,
    );
  }
  try {
    const parsed: unknown[] = ICAL.parse(body);
    return (Array.isArray(parsed[0]) ? (parsed as unknown[][]) : [parsed]).map(
      (root) => new ICAL.Component(root),
    );
  } catch (error) {
    throw new ImportError(
      `This calendar is damaged: ${(error as Error).message.slice(0, 160)}. Export it again.`,
    );
  }
}

/** The entries of each UID. */
export function readSeries(text: string, zone: string): Entry[][] {
  const series = new Map<string | number, Entry[]>();
  const latest = new Map<string, number>();
  const versionKey = (entry: Entry): string =>
    `${field(entry, 'uid') || entry.number} ${field(entry, 'recurrence-id')}`;
  const sequenceOf = (entry: Entry): number => Number(field(entry, 'sequence')) || 0;
  let number = 0;
  for (const calendar of parseCalendars(text)) {
    const shared = {
      clocks: calendarClocks(calendar, zone),
      isWithdrawn: /cancel/i.test(rawText(calendar, 'method')),
    };
    for (const event of calendar.getAllSubcomponents('vevent')) {
      assertEventCount((number += 1));
      const entry = { event, number, ...shared };
      const uid = field(entry, 'uid') || number;
      if (!series.has(uid)) series.set(uid, []);
      series.get(uid)!.push(entry);
      latest.set(versionKey(entry), Math.max(latest.get(versionKey(entry)) ?? 0, sequenceOf(entry)));
    }
  }
  return [...series.values()].map((entries) =>
    entries.map((entry) => ({ ...entry, isOutdated: sequenceOf(entry) < latest.get(versionKey(entry))! })),
  );
}
