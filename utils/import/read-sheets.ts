import Papa from 'papaparse';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';
import { decompressWorkbook } from '@/utils/import/decompress-workbook';
import { assertFileSize, ImportError, isText, textOf } from '@/utils/import/source';
import { findHeader, HEADER_SEARCH_ROWS, type HeaderScore, mostly } from '@/utils/import/table';
import type { ImportSource, Sheet, TableRow } from '@/utils/import/types';
import { LONGEST_VALUE, tidy } from '@/utils/import/words';

/** In the order that settles a tie: a comma is as often part of a value. */
const SEPARATORS = ['\t', ';', ',', '|'];
const MINUTE_MS = 60_000;

/** Also drops what exports put around a value to keep it text: `'=name` and `="00"`. */
const cleanCell = (cell: string): string =>
  tidy(cell.slice(0, LONGEST_VALUE))
    .replace(/^'(?=[=+\-@\d])/, '')
    .replace(/^=?"([^"]*)"$/, '$1');

function toRows(grid: readonly string[][]): TableRow[] {
  return grid.flatMap((line, index) => {
    const cells = line.map(cleanCell);
    while (cells.at(-1) === '') cells.pop();
    return cells.length > 0 ? [{ number: index + 1, cells }] : [];
  });
}

/** Papa's own guess is thrown by a title row or by "Last, First", so take the separator that reveals a header. */
function chooseSeparator(text: string, score: HeaderScore): string {
  const trials = SEPARATORS.map((delimiter, rank) => {
    const { data } = Papa.parse<string[]>(text.trimStart(), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROWS,
    });
    const split = data.filter((cells) => cells.length > 1);
    const headings = Math.max(0, ...split.map((cells) => score(cells.map(cleanCell))));
    return { delimiter, rank, headings, rows: split.length };
  });
  return trials.sort((a, b) => b.headings - a.headings || b.rows - a.rows || a.rank - b.rank)[0]!.delimiter;
}

/** A row wider than its header has a typed comma in a value, as in `Chen, Maya,7`. The space gives it away. */
function rejoinTypedCommas(grid: string[][], score: HeaderScore): string[][] {
  const top = toRows(grid.slice(0, HEADER_SEARCH_ROWS));
  const width = top[findHeader(top, score)]?.cells.length ?? 0;
  if (width < 2) return grid;
  return grid.map((cells) => {
    if (cells.length <= width) return cells;
    const joined: string[] = [];
    for (const cell of cells)
      joined.push(cell.startsWith(' ') && joined.length > 0 ? `${joined.pop()},${cell}` : cell);
    return joined.length === width ? joined : cells;
  });
}

/** Text copied from a PDF or an email lines its columns up with spaces. */
function withTabs(text: string): string {
  const lines = text.split('\n', HEADER_SEARCH_ROWS).filter((line) => line.trim());
  return mostly(lines, (line) => /[^\s.)•] {2,}\S/.test(line) && !/[\t;,|]/.test(line))
    ? text.replace(/^ +/gm, '').replace(/ {2,}/g, '\t')
    : text;
}

function readDelimited(raw: string, score: HeaderScore): Sheet {
  const text = withTabs(raw.replace(/^"?sep=."?$/im, ''));
  const delimiter = chooseSeparator(text, score);
  // A quote opens a value only straight after the separator, where people type a space.
  const snug = text.replace(new RegExp(`([${delimiter}]) +"(?=[^"\\n${delimiter}])`, 'g'), '$1"');
  const { data, errors } = Papa.parse<string[]>(snug, { delimiter, newline: '\n' });
  const [error] = errors;
  if (error) {
    throw new ImportError(
      `Row ${(error.row ?? 0) + 1} has a quotation mark (") that isn't closed at the end of its cell. Close or remove it.`,
    );
  }
  const isProse = delimiter === ',' && !/,[^\s,]/.test(text);
  return { name: '', rows: toRows(delimiter === ',' ? rejoinTypedCommas(data, score) : data), isProse };
}

function workbookCell(value: CellValue | null): string {
  if (!(value instanceof Date)) return String(value ?? '');
  if (Number.isNaN(value.getTime())) return '#####';
  // Excel keeps a time as a fraction of a day, so 18:30 can come back as 18:29:59.999.
  const iso = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const [date, time] = [iso.slice(0, 10), iso.slice(11, 16)];
  if (date < '1905') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

async function parseWorkbook(bytes: Uint8Array): Promise<{ sheet: string; data: (CellValue | null)[][] }[]> {
  return readXlsxFile(decompressWorkbook(bytes));
}

async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  assertFileSize(bytes.length);
  const sheets = await parseWorkbook(bytes).catch(() => {
    throw new ImportError(
      "This workbook can't be opened: it is damaged, has a password or is too large for this device. Save the sheet as “CSV UTF-8” and import that.",
    );
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: toRows(data.map((cells) => cells.map(workbookCell))),
    isProse: false,
  }));
}

/** At least one sheet, each with at least one row. */
export async function readSheets(source: ImportSource, score: HeaderScore): Promise<Sheet[]> {
  const isWorkbook = 'bytes' in source && !isText(source);
  const sheets = isWorkbook ? await readWorkbook(source.bytes) : [readDelimited(textOf(source), score)];
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0)
    throw new ImportError(`The ${'text' in source ? 'pasted text' : 'file'} is empty.`);
  return filled;
}
