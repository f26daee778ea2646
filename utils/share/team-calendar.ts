import type { Athlete, Location, Season } from '@/types/records';
import { type CalendarEntry, writeCalendar } from '@/utils/export/ics';
import { capitalize } from '@/utils/format';
import { foldWords } from '@/utils/import/words';
import type { ScheduleEntry } from '@/utils/season/entries';
import { nameWords } from '@/utils/share/athlete-names';

const wordsIn = (text: string): string[] => foldWords(text).split(' ');
const longWordsIn = (text: string): string[] => wordsIn(text).filter((word) => word.length > 1);
const wordPairsIn = (text: string): string[] =>
  wordsIn(text).flatMap((word, index, words) => (index > 0 ? `${words[index - 1]} ${word}` : []));

/** Gives a text back, or nothing if it shares a piece with one of the names. */
function unlessItHolds(
  names: readonly string[],
  piecesIn: (text: string) => string[],
): (text: string) => string {
  const barred = new Set(names.flatMap(piecesIn));
  return (text) => (piecesIn(text).some((piece) => barred.has(piece)) ? '' : text.trim());
}

/** Other companies' servers read and keep a calendar, so it has no notes, and no text that names an athlete. */
export function teamCalendar(
  season: Season,
  entries: readonly ScheduleEntry[],
  locations: ReadonlyMap<string | null, Location>,
  athletes: readonly Athlete[],
): string {
  const names = athletes.map(({ name }) => nameWords(name));
  const safeTitle = unlessItHolds(names.flat(), longWordsIn);
  // "Jackson Park" names nobody, where "Jackson's yard" does.
  const safePlace = unlessItHolds(
    names.flatMap((words) => [words.join(' '), ...words.map((word) => `${word}'s`)]),
    wordPairsIn,
  );

  const calendarEntry = (entry: ScheduleEntry): CalendarEntry => {
    const { id, start, end, allDay, cancelled } = entry;
    const { name = '', addressText = '' } = locations.get(entry.locationId) ?? {};
    // The event moves with its plan and outlives it, so its count of writes never falls.
    const { rev: sequence, updatedAt } = (entry.event ?? entry.plan)!;
    const title = (cancelled ? 'Canceled: ' : '') + (safeTitle(entry.title) || capitalize(entry.type));
    const location = [name, entry.area, addressText].map(safePlace).filter(Boolean).join(', ');
    return { id, title, start, end, allDay, cancelled, location, description: '', sequence, updatedAt };
  };
  return writeCalendar({
    name: safeTitle(season.name) || 'Team schedule',
    zone: season.timeZone,
    entries: entries.map(calendarEntry),
  });
}
