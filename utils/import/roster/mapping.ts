import {
  couldBeName,
  isJersey,
  isPosition,
  isSuffix,
  mentionsGuardian,
  parseNameCell,
} from '@/utils/import/roster/cells';
import { type Heading, readHeading } from '@/utils/import/roster/headings';
import { cellAt, columnIndexes, columnLetter, columnValues, filledCells, mostly } from '@/utils/import/table';
import type { RosterField, RosterMapping, TableRow } from '@/utils/import/types';
import { isPlaceholder } from '@/utils/import/words';

export interface MappingGuess {
  readonly mapping: RosterMapping;
  readonly problem: string | null;
}

type Candidate = Heading & { readonly index: number };

export const NO_NAME_COLUMN =
  "No column of athletes' names was found. Choose the column, or give it the heading “Name”.";
const SURNAME_PARTICLE = /^(de|del|da|di|dos|la|le|van|von) /i;
const NO_NAME = { name: null, firstName: null, lastName: null };

const twoNameColumns = (first: number, second: number): string =>
  `Columns ${columnLetter(first)} and ${columnLetter(second)} both hold names. Choose the athletes' column, or give it the heading “Athlete”.`;

/** Of several columns of numbers, one that runs 1, 2, 3 only counts the rows. */
function likeliestJersey(columns: number[], rows: readonly TableRow[]): number | null {
  const countsRows = (column: number): boolean =>
    columnValues(rows, column).every((value, index) => Number(value) === index + 1);
  return columns.find((column) => !countsRows(column)) ?? columns[0] ?? null;
}

/** A merged "Parent" cell above the header covers the columns up to the next one. A title covers none. */
function isUnderGuardian(banner: TableRow | undefined, column: number): boolean {
  if (!banner || (filledCells(banner).length === 1 && banner.cells[0])) return false;
  return mentionsGuardian(
    banner.cells
      .slice(0, column + 1)
      .filter(Boolean)
      .at(-1) ?? '',
  );
}

function valuesSuit({ meaning, isSpecific, index }: Candidate, rows: readonly TableRow[]): boolean {
  const values = columnValues(rows, index).filter((value) => !isPlaceholder(value));
  if (values.length === 0) return meaning !== 'name' || rows.length === 0 || isSpecific;
  return meaning === 'jersey'
    ? isSpecific || mostly(values, isJersey)
    : meaning === 'position' || mostly(values, couldBeName);
}

export function mapByHeader(
  header: TableRow,
  banner: TableRow | undefined,
  rows: readonly TableRow[],
): MappingGuess {
  const candidates = header.cells.flatMap((cell, index): Candidate[] => {
    const heading = readHeading(cell);
    const isGuardians = /name/i.test(heading?.meaning ?? '') && isUnderGuardian(banner, index);
    return heading && !isGuardians && valuesSuit({ ...heading, index }, rows) ? [{ ...heading, index }] : [];
  });
  const best = (...fields: RosterField[]): Candidate[] => {
    const matches = candidates.filter(({ meaning }) => fields.some((field) => field === meaning));
    return matches.some(({ isSpecific }) => isSpecific)
      ? matches.filter(({ isSpecific }) => isSpecific)
      : matches;
  };
  const columnsFor = (field: RosterField): number[] => best(field).map(({ index }) => index);
  const details = {
    jersey: likeliestJersey(columnsFor('jersey'), rows),
    position: columnsFor('position')[0] ?? null,
  };
  const guess = (names: Partial<RosterMapping>, problem: string | null = null): MappingGuess => ({
    mapping: { ...NO_NAME, ...details, ...names },
    problem,
  });

  const [name, otherName] = columnsFor('name');
  const [firstName = null, otherFirstName] = columnsFor('firstName');
  const [lastName = null] = columnsFor('lastName');
  const halvesRank = best('name', 'firstName', 'lastName').some(({ meaning }) => meaning !== 'name');
  const hasBothHalves = firstName !== null && lastName !== null;

  if (name === undefined || (hasBothHalves && halvesRank)) {
    if (otherFirstName !== undefined) return guess({}, twoNameColumns(firstName!, otherFirstName));
    return guess({ firstName, lastName }, (firstName ?? lastName) === null ? NO_NAME_COLUMN : null);
  }
  if (otherName !== undefined) return guess({}, twoNameColumns(name, otherName));

  // Beside "Surname" or "Vorname", "Name" is the other half, unless it holds that half already.
  const half = firstName ?? lastName;
  const holdsHalf = (row: TableRow): boolean => cellAt(row, name).includes(cellAt(row, half));
  if (
    half === null ||
    hasBothHalves ||
    mostly(
      rows.filter((row) => cellAt(row, half)),
      holdsHalf,
    )
  )
    return guess({ name });
  return guess({ firstName: firstName ?? name, lastName: lastName ?? name });
}

/** For a paste with no header. */
export function mapByValues(rows: readonly TableRow[], isProse: boolean): MappingGuess {
  const columnsOf = (test: (cell: string) => boolean): number[] =>
    columnIndexes(rows).filter((column) => mostly(columnValues(rows, column), test));
  const [first, ...others] = columnsOf((cell) => couldBeName(cell) && !isPosition(cell));
  const codes = columnsOf((cell) => /^[A-Z]{1,2}(\/[A-Z]{1,2})*$/.test(cell)).filter(
    (column) => column !== first,
  );
  const isGender = (column: number): boolean =>
    columnValues(rows, column).every((cell) => /^[MF]$/.test(cell));
  const mapping = {
    ...NO_NAME,
    jersey: likeliestJersey(columnsOf(isJersey), rows),
    position: columnsOf(isPosition)[0] ?? codes.find((column) => !isGender(column)) ?? null,
  };
  if (first === undefined) return { mapping, problem: NO_NAME_COLUMN };

  const isFullName = (cell: string): boolean =>
    parseNameCell(cell, true)
      .name.split(' ')
      .filter((word) => !isSuffix(word)).length > 1;
  const next = others.find((column) => column === first + 1 && !codes.includes(column));
  const isHalved = (row: TableRow): boolean =>
    !isFullName(cellAt(row, first)) || SURNAME_PARTICLE.test(cellAt(row, first));
  if (
    next !== undefined &&
    mostly(
      rows.filter((row) => cellAt(row, next)),
      isHalved,
    )
  ) {
    const [firstName, lastName] = isProse ? [next, first] : [first, next];
    return { mapping: { ...mapping, firstName, lastName }, problem: null };
  }
  const rival = others.find((column) => mostly(rows, (row) => isFullName(cellAt(row, column))));
  return rival === undefined
    ? { mapping: { ...mapping, name: first }, problem: null }
    : { mapping, problem: twoNameColumns(first, rival) };
}
