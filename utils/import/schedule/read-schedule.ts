import { LIMITS } from '@/constants/limits';
import { countOf } from '@/utils/format';
import { readSheets } from '@/utils/import/read-sheets';
import { scheduleHeaderScore } from '@/utils/import/schedule/columns';
import { assertEventCount, type Draft, type Reading } from '@/utils/import/schedule/draft';
import { importKeys } from '@/utils/import/schedule/import-keys';
import { readIcs } from '@/utils/import/schedule/read-ics';
import { readTable } from '@/utils/import/schedule/read-table';
import { guessType, placeName } from '@/utils/import/schedule/titles';
import { extensionOf, ImportError, isText, textOf } from '@/utils/import/source';
import { chooseSheet, findHeader } from '@/utils/import/table';
import type {
  ImportSource,
  ScheduleOptions,
  SchedulePreview,
  ScheduleResult,
  ScheduleRow,
} from '@/utils/import/types';
import { foldWords, quote } from '@/utils/import/words';
import { isTimeZone } from '@/utils/time-zone';
import { plusMinutes } from '@/utils/wall-clock';

const ASSUMED_MINUTES = 90;

const clip = (text: string): string =>
  text.length > LIMITS.titleLength
    ? `${text.slice(0, LIMITS.titleLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
    : text;

function toRow(draft: Draft, importKey: string, teams: string[]): ScheduleRow {
  const { start, allDay, cancelled } = draft;
  const end = draft.end ?? plusMinutes(start, ASSUMED_MINUTES);
  return {
    importKey,
    title: clip(draft.title) || 'Event',
    start,
    // When the clocks go back during an event, its end can read earlier than its start.
    end: end < start ? start : end,
    endAssumed: draft.end === null,
    allDay,
    cancelled,
    type: guessType(draft.title, draft.category, teams),
    location: clip(placeName(draft.location)),
    address: draft.address.slice(0, LIMITS.noteLength),
    area: clip(draft.area),
    teams,
  };
}

function toPreview(
  { drafts, skipped, notices }: Reading,
  unit: 'Row' | 'Event',
): Omit<SchedulePreview, 'sheet' | 'sheets'> {
  assertEventCount(drafts.length);
  if (drafts.length === 0) {
    const fault = skipped.find(({ reason }) => !reason.includes('headings'));
    throw new ImportError(
      fault
        ? `No event could be read. ${unit} ${fault.row} (${quote(fault.text)}): ${fault.reason}`
        : 'This file holds no events.',
    );
  }
  // One spelling per team, so that filtering by "Otters" keeps the rows that say "OTTERS".
  const spellings = new Map(
    drafts.flatMap(({ teams }) => teams.map((team) => [foldWords(team), team] as const)).reverse(),
  );
  const inOrder = [...drafts].sort((a, b) => Number(a.start > b.start) - Number(a.start < b.start));
  const keys = importKeys(inOrder);
  const rows = inOrder.map((draft, index) =>
    toRow(
      draft,
      keys[index]!,
      draft.teams.map((team) => spellings.get(foldWords(team))!),
    ),
  );
  const endless = rows.filter(({ endAssumed }) => endAssumed).length;
  return {
    status: 'ready',
    rows,
    teams: [...spellings.values()].sort((a, b) => a.localeCompare(b)),
    skipped: skipped.sort((a, b) => a.row - b.row),
    notices:
      endless > 0
        ? [...notices, `No end time, so given ${ASSUMED_MINUTES} minutes: ${countOf(endless, 'event')}.`]
        : notices,
  };
}

export async function readSchedule(source: ImportSource, options: ScheduleOptions): Promise<ScheduleResult> {
  if (!isTimeZone(options.zone)) {
    throw new ImportError(`${quote(options.zone)} is not a time zone. Use a name such as Europe/London.`);
  }
  const text = isText(source) ? textOf(source) : '';
  if (/^[ \t\uFEFF]*BEGIN:VCALENDAR/im.test(text))
    return { ...toPreview(readIcs(text, options), 'Event'), sheets: [''], sheet: '' };
  if (extensionOf(source) === 'ics') {
    throw new ImportError(
      'This file is not a calendar: it has no BEGIN:VCALENDAR line. Download or export it again.',
    );
  }
  const sheets = await readSheets(source, scheduleHeaderScore);
  const sheet = chooseSheet(sheets, options.sheet, ({ rows }) =>
    Number(findHeader(rows, scheduleHeaderScore) >= 0),
  );
  const reading = readTable(sheet, options);
  if ('status' in reading) return reading;
  return { ...toPreview(reading, 'Row'), sheets: sheets.map(({ name }) => name), sheet: sheet.name };
}
