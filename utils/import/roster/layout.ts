import { couldBeName, isPosition } from '@/utils/import/roster/cells';
import { rosterHeaderScore } from '@/utils/import/roster/headings';
import { mapByHeader, mapByValues, type MappingGuess } from '@/utils/import/roster/mapping';
import { filledCells, findHeader } from '@/utils/import/table';
import type { Sheet, TableRow } from '@/utils/import/types';

export interface RosterLayout extends MappingGuess {
  readonly above: readonly TableRow[];
  readonly header: TableRow | null;
  readonly body: readonly TableRow[];
}

/** Enough rows to tell what a column holds. */
const SAMPLE_ROWS = 100;

/** "Maya Chen, Sam Ortiz and Ana Ruiz" on one line is three athletes; "Chen, Maya" is one. */
function unfoldLine({ rows, isProse }: Sheet): readonly TableRow[] {
  if (rows.length > 1) return rows;
  const names = filledCells(rows[0]!)
    .flatMap((cell) => cell.split(/(?:^| )(?:and|&) /))
    .filter(Boolean);
  const areNames = names.every((name) => couldBeName(name) && !isPosition(name) && !/^[js]r\.?$/i.test(name));
  const areWhole = names.every((name) => name.includes(' ')) || names.length > (isProse ? 2 : 3);
  return areNames && areWhole ? names.map((name, index) => ({ number: index + 1, cells: [name] })) : rows;
}

export function layOutRoster(sheet: Sheet): RosterLayout {
  const at = findHeader(sheet.rows, rosterHeaderScore);
  const header = sheet.rows[at];
  if (!header) {
    const body = unfoldLine(sheet);
    return { above: [], header: null, body, ...mapByValues(body.slice(0, SAMPLE_ROWS), sheet.isProse) };
  }
  const above = sheet.rows.slice(0, at);
  const body = sheet.rows.slice(at + 1);
  const sample = body.slice(0, SAMPLE_ROWS);
  const guess = mapByHeader(header, above.at(-1), sample);
  // A lone "Players" over lines such as "Chen, Maya" heads the list, not its first column.
  const headsList =
    header.cells.length === 1 && !guess.problem && sample.some(({ cells }) => cells.length > 1);
  return { above, header, body, ...(headsList ? mapByValues(sample, sheet.isProse) : guess) };
}
