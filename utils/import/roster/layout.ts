import { cleanJersey, couldBeName, isJersey, isPosition, isSuffix } from '@/utils/import/roster/cells';
import { rosterHeaderScore } from '@/utils/import/roster/headings';
import { mapByHeader, mapByValues, type MappingGuess } from '@/utils/import/roster/mapping';
import { cellAt, filledCells, findHeader } from '@/utils/import/table';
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

/** Typed lines leave out what they like, so "Sam Lee, Jr., Libero" is lined up under "Maya Chen, 7, Setter". */
function lineUp(rows: readonly TableRow[]): TableRow[] {
  const sorted = rows.map((row) => {
    const cells = filledCells(row);
    const [lead, ...rest] = cells.filter((cell) => !isJersey(cell) && !isPosition(cell) && !isSuffix(cell));
    if (!lead) return [cells, [], []];
    const positions = cells.filter(isPosition).join(', ');
    return [
      [[lead, ...cells.filter(isSuffix)].join(' '), ...rest],
      cells.filter(isJersey),
      positions ? [positions] : [],
    ];
  });
  const widths = [0, 1, 2].map((part) =>
    sorted.reduce((widest, parts) => Math.max(widest, parts[part]!.length), 0),
  );
  return rows.map(({ number }, index) => ({
    number,
    cells: widths.flatMap((length, part) =>
      Array.from({ length }, (_, at) => sorted[index]![part]![at] ?? ''),
    ),
  }));
}

function layOutList(rows: readonly TableRow[], isProse: boolean): MappingGuess & Pick<RosterLayout, 'body'> {
  const isRagged = rows.some(({ cells }) => cells.length !== rows[0]!.cells.length || cells.some(isSuffix));
  const body = isProse && isRagged ? lineUp(rows) : rows;
  return { body, ...mapByValues(body.slice(0, SAMPLE_ROWS), isProse) };
}

/** Headings in a language that we don't know still show, as a word on top of a column of numbers. */
function layOutByValues(sheet: Sheet): RosterLayout {
  const list = layOutList(unfoldLine(sheet), sheet.isProse);
  const [first, ...rest] = list.body;
  const top = first ? cellAt(first, list.mapping.jersey) : '';
  if (!first || /\d/.test(top) || !cleanJersey(top)) return { above: [], header: null, ...list };
  // It stays in the body too, so that the preview lists it as skipped.
  return {
    above: [],
    header: first,
    body: list.body,
    ...mapByValues(rest.slice(0, SAMPLE_ROWS), sheet.isProse),
  };
}

/** Child and Player are surnames too: a row with no other heading, under a row just like it, is an athlete's. */
function isAthleteRow(row: TableRow, previous: TableRow | undefined): boolean {
  const isLikePrevious = row.cells.length > 1 && previous?.cells.length === row.cells.length;
  return (
    isLikePrevious && rosterHeaderScore(row.cells) === 1 && !row.cells.some((cell) => /name/i.test(cell))
  );
}

export function layOutRoster(sheet: Sheet): RosterLayout {
  const at = findHeader(sheet.rows, rosterHeaderScore);
  const header = sheet.rows[at];
  if (!header || isAthleteRow(header, sheet.rows[at - 1])) {
    return layOutByValues(sheet);
  }
  const above = sheet.rows.slice(0, at);
  const body = sheet.rows.slice(at + 1);
  const sample = body.slice(0, SAMPLE_ROWS);
  const guess = mapByHeader(header, above.at(-1), sample);
  // A lone "Players" over lines such as "Chen, Maya" heads the list, not its first column.
  const headsList =
    header.cells.length === 1 && !guess.problem && sample.some(({ cells }) => cells.length > 1);
  return { above, header, body, ...(headsList ? layOutList(body, sheet.isProse) : guess) };
}
