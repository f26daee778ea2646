import { assertEventCount, type Draft, type Reading, RowError } from '@/utils/import/schedule/draft';
import { type Entry, field, readSeries } from '@/utils/import/schedule/ics-entries';
import { occurrenceIndex, occurrenceStarts, repeats } from '@/utils/import/schedule/ics-repeats';
import {
  instantAt,
  rawText,
  readStamps,
  readStart,
  type Stamp,
  timing,
} from '@/utils/import/schedule/ics-times';
import { uidKey } from '@/utils/import/schedule/import-keys';
import { isCancelledStatus, isCancelledTitle, teamsInTitle } from '@/utils/import/schedule/titles';
import type { ScheduleOptions, SkippedRow } from '@/utils/import/types';
import { tidy } from '@/utils/import/words';
import { wallClockAt } from '@/utils/time-zone';
import { datePart, minutesBetween, plusMinutes } from '@/utils/wall-clock';

/** An entry that replaces one occurrence of a repeating event. */
interface Override extends Entry {
  readonly replaces: Stamp;
  readonly start: Stamp;
}

const localTime = (stamp: Stamp, zone: string): string =>
  stamp.isDate ? stamp.wallClock : wallClockAt(instantAt(stamp), zone);

/** `original` is the occurrence's start before any move, and null for an event that doesn't repeat. */
function toDraft(entry: Entry, master: Entry, start: Stamp, original: Stamp | null, zone: string): Draft {
  const holder = (...names: string[]): Entry =>
    names.some((name) => entry.event.hasProperty(name)) ? entry : master;
  const uid = field(entry, 'uid');
  const title = field(holder('summary'), 'summary');
  // Apple's calendars put the place's name on the first line and its address below.
  const [location = '', ...address] = rawText(holder('location').event, 'location')
    .split('\n')
    .map(tidy)
    .filter(Boolean);
  const timed = holder('dtend', 'duration');
  return {
    ...timing(timed.event, timed.clocks, zone)(start),
    key: uid ? uidKey(uid, original && datePart(localTime(original, zone))) : null,
    title,
    category: field(holder('categories'), 'categories'),
    cancelled:
      entry.isWithdrawn ||
      isCancelledTitle(title) ||
      [entry, master].some((from) => isCancelledStatus(field(from, 'status'))),
    location,
    address: address.join(', '),
    area: '',
    teams: teamsInTitle(title),
  };
}

function readOverride(entry: Entry, zone: string): Override {
  const { event, clocks } = entry;
  // Checked now, so that a faulty override is skipped alone and not with its series.
  timing(event, clocks, zone);
  const start = readStart(event, clocks);
  return { ...entry, start, replaces: readStamps(event, 'recurrence-id', clocks, start.clock)[0]! };
}

/** Takes the overrides that it uses out of `pending`. */
function expand(master: Entry, starts: Stamp[], pending: Set<Override>, zone: string): Draft[] {
  const overrideOf = occurrenceIndex([...pending].map((override) => [override.replaces, override] as const));
  const onward = [...pending]
    .filter(({ event }) =>
      /future/i.test(String(event.getFirstProperty('recurrence-id')?.getParameter('range'))),
    )
    .sort((a, b) => instantAt(b.replaces) - instantAt(a.replaces));
  return starts.map((start) => {
    const override = overrideOf(start);
    if (override) {
      pending.delete(override);
      return toDraft(override, master, override.start, start, zone);
    }
    const change = onward.find(({ replaces }) => instantAt(replaces) < instantAt(start));
    if (!change) return toDraft(master, master, start, repeats(master.event) ? start : null, zone);
    const shift = minutesBetween(localTime(change.replaces, zone), localTime(change.start, zone));
    return toDraft(change, master, { ...start, wallClock: plusMinutes(start.wallClock, shift) }, start, zone);
  });
}

export function readIcs(text: string, season: ScheduleOptions): Reading {
  const drafts: Draft[] = [];
  const skipped: SkippedRow[] = [];
  const notices = new Set<string>();

  function attempt<Result>(entry: Entry, read: () => Result[]): Result[] {
    try {
      if (entry.isOutdated) throw new RowError('The file also holds a newer version of it.');
      return read();
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skipped.push({ row: entry.number, text: field(entry, 'summary'), reason: error.message });
      return [];
    }
  }

  for (const entries of readSeries(text, season.zone)) {
    const isOverride = (entry: Entry): boolean => /\d/.test(field(entry, 'recurrence-id'));
    const masters = entries.filter((entry) => !isOverride(entry));
    const pending = new Set(
      entries.filter(isOverride).flatMap((entry) => attempt(entry, () => [readOverride(entry, season.zone)])),
    );
    for (const master of masters) {
      const found = attempt(master, () => {
        const starts = occurrenceStarts(master.event, master.clocks, season, notices);
        if (starts.length === 0) throw new RowError('None of its repeats falls within the season.');
        return expand(master, starts, pending, season.zone);
      });
      assertEventCount(drafts.push(...found));
    }
    // An invitation to one occurrence comes without the rest of its series.
    for (const lone of pending) {
      drafts.push(
        ...attempt(lone, () => [toDraft(lone, masters[0] ?? lone, lone.start, lone.replaces, season.zone)]),
      );
    }
  }
  return { drafts, skipped, notices: [...notices] };
}
