import Papa from 'papaparse';
import type { Athlete, Plan, RosterGroup } from '@/types/records';
import { joinDateTime } from '@/utils/wall-clock';

type ListedAthlete = Pick<Athlete, 'id' | 'name' | 'jersey'>;
type Practice = Pick<Plan, 'id' | 'title' | 'date' | 'startTime'>;
type AttendanceLookup = (practiceId: string, athleteId: string) => 'in' | 'out' | null | undefined;

/** Without it, Excel reads accents in the machine's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Our own pattern, because Papa's lets through a formula that holds a line break. */
const STARTS_LIKE_FORMULA = /^(?:[\t\r]|\s*[=+\-@])/;

function writeCsv(rows: (string | number)[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: STARTS_LIKE_FORMULA, quotes: true })}\r\n`;
}

export function rosterCsv(
  athletes: readonly (ListedAthlete & Pick<Athlete, 'position'>)[],
  groups: readonly Pick<RosterGroup, 'name' | 'athleteIds'>[],
): string {
  const groupNames = new Map<string, string[]>(athletes.map(({ id }) => [id, []]));
  for (const group of groups) for (const id of group.athleteIds) groupNames.get(id)?.push(group.name);
  return writeCsv([
    ['Name', 'Jersey', 'Position', 'Groups'],
    ...athletes.map(({ id, name, jersey, position }) => [
      name,
      jersey,
      position,
      groupNames.get(id)!.join(', '),
    ]),
  ]);
}

/** A row per athlete and a column per practice, oldest first, then each athlete's totals. */
export function attendanceCsv(
  athletes: readonly ListedAthlete[],
  practices: readonly Practice[],
  stateOf: AttendanceLookup,
): string {
  const startOf = ({ date, startTime }: Practice): string => joinDateTime(date, startTime);
  const columns = [...practices].sort((a, b) => startOf(a).localeCompare(startOf(b)));
  const headings = columns.map(({ date, startTime, title }) => `${date} ${startTime} ${title}`.trim());
  const rows = athletes.map(({ id, name, jersey }) => {
    const states = columns.map((practice) => stateOf(practice.id, id)?.toUpperCase() ?? '');
    const totals = ['IN', 'OUT', ''].map((wanted) => states.filter((state) => state === wanted).length);
    return [name, jersey, ...states, ...totals];
  });
  return writeCsv([['Name', 'Jersey', ...headings, 'In', 'Out', 'Unknown'], ...rows]);
}
