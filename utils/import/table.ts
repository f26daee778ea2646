import type { Sheet, SkippedRow, TableRow } from '@/utils/import/types';
import { foldWords } from '@/utils/import/words';

/** How many headings a row holds; 0 for one that can't be the header. */
export type HeaderScore = (cells: readonly string[]) => number;

export const HEADER_SEARCH_ROWS = 40;

export const cellAt = (row: TableRow, column: number | null | undefined): string =>
  row.cells[column ?? -1] ?? '';

export const filledCells = (row: TableRow): string[] => row.cells.filter(Boolean);

export function columnValues(rows: readonly TableRow[], column: number | null | undefined): string[] {
  return rows.map((row) => cellAt(row, column)).filter(Boolean);
}

export function columnIndexes(rows: readonly TableRow[]): number[] {
  const length = rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
  return Array.from({ length }, (_, index) => index);
}

/** A, B, … Z, AA */
export function columnLetter(index: number): string {
  return (
    (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
  );
}

export function mostly<Item>(items: readonly Item[], test: (item: Item) => boolean): boolean {
  return items.length > 0 && items.filter(test).length * 2 >= items.length;
}

/** "playerFirstName (required)" gives player, first, name. */
export function headingWords(heading: string): string[] {
  const spaced = heading
    .slice(0, 100)
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/(.)[([].*$/, '$1')
    .replace(/#|n[°º]/gi, ' number ');
  return foldWords(spaced).split(' ');
}

/** The row with the most headings, or -1. A wider row beats a one-word title such as "Players". */
export function findHeader(rows: readonly TableRow[], score: HeaderScore): number {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row, index) => ({ index, headings: score(row.cells), width: filledCells(row).length }))
    .filter(({ headings }) => headings > 0);
  return (
    candidates.sort((a, b) => b.headings - a.headings || b.width - a.width || a.index - b.index)[0]?.index ??
    -1
  );
}

/** The sheet of that name, else the first with the highest rank: workbooks often open with a cover or notes. */
export function chooseSheet(
  sheets: readonly Sheet[],
  name: string | undefined,
  rank: (sheet: Sheet) => number,
): Sheet {
  const named = sheets.length === 1 ? sheets[0] : sheets.find((sheet) => sheet.name === name);
  if (named) return named;
  const ranks = sheets.map(rank);
  return sheets[ranks.indexOf(Math.max(...ranks))]!;
}

export function skippedRow(row: TableRow, reason: string): SkippedRow {
  return { row: row.number, text: filledCells(row).join(', ').slice(0, 120), reason };
}
