import type { Athlete, Location, Season } from '@/types/records';
import { type CalendarEntry, writeCalendar } from '@/utils/export/ics';
import { capitalize } from '@/utils/format';
import { foldWords } from '@/utils/import/words';
import type { ScheduleEntry } from '@/utils/season/entries';
import { nameWords } from '@/utils/share/athlete-names';
import { UNSPACED, withholdNames } from '@/utils/team/withhold-names';

const wordPairsIn = (text: string): string[] =>
  foldWords(text)
    .split(' ')
    .flatMap((word, index, words) => (index > 0 ? `${words[index - 1]} ${word}` : []));

/** Returns its argument trimmed, or an empty string if that names an athlete. */
type TextFilter = (text: string) => string;

/** Any one word of a name disqualifies a title. `titles` are all that the filter will be given. */
function createTitleFilter(names: readonly string[][], titles: readonly string[]): TextFilter {
  const redacted = withholdNames(
    titles,
    names.map((words) => words.join(' ')),
  );
  const safeTitles = new Set(titles.filter((title, index) => title === redacted[index]));
  return (title) => (safeTitles.has(title) ? title.trim() : '');
}

/** A location needs a full name or a possessive: "Jackson Park" names nobody, where "Jackson's yard" does. */
function createLocationFilter(names: readonly string[][]): TextFilter {
  const namePairs = new Set(
    names.flatMap((words) => [words.join(' '), ...words.map((word) => `${word}'s`)]).flatMap(wordPairsIn),
  );
  const unspacedNames = names.map((words) => words.join('')).filter((name) => UNSPACED.test(name));
  const hasName = (text: string): boolean =>
    wordPairsIn(text).some((pair) => namePairs.has(pair)) ||
    unspacedNames.some((name) => text.includes(name));
  return (text) => (hasName(text) ? '' : text.trim());
}

/** Other companies' servers read and keep a calendar, so it has no notes, and no text that names an athlete. */
export function teamCalendar(
  season: Season,
  entries: readonly ScheduleEntry[],
  locations: ReadonlyMap<string | null, Location>,
  athletes: readonly Athlete[],
): string {
  const names = athletes.map(({ name }) => nameWords(name));
  const filterTitle = createTitleFilter(names, [season.name, ...entries.map(({ title }) => title)]);
  const filterLocation = createLocationFilter(names);

  const calendarEntry = (entry: ScheduleEntry): CalendarEntry => {
    const { id, start, end, allDay, cancelled } = entry;
    const { name = '', addressText = '' } = locations.get(entry.locationId) ?? {};
    // The event moves with its plan and outlives it, so its count of writes never falls.
    const { rev: sequence, updatedAt } = (entry.event ?? entry.plan)!;
    const title = (cancelled ? 'Canceled: ' : '') + (filterTitle(entry.title) || capitalize(entry.type));
    const location = [name, entry.area, addressText].map(filterLocation).filter(Boolean).join(', ');
    return { id, title, start, end, allDay, cancelled, location, description: '', sequence, updatedAt };
  };
  return writeCalendar({
    name: filterTitle(season.name) || 'Team schedule',
    zone: season.timeZone,
    entries: entries.map(calendarEntry),
  });
}
