import { LIMITS } from '@/constants/limits';
import { type KnownAthlete, readAthletes } from '@/utils/import/roster/athletes';
import { rosterHeaderScore } from '@/utils/import/roster/headings';
import { layOutRoster, type RosterLayout } from '@/utils/import/roster/layout';
import { NO_NAME_COLUMN } from '@/utils/import/roster/mapping';
import { readSheets } from '@/utils/import/read-sheets';
import { ImportError } from '@/utils/import/source';
import { cellAt, chooseSheet, columnIndexes, columnLetter } from '@/utils/import/table';
import type { ImportColumn, ImportSource, RosterMapping, RosterPreview, Sheet } from '@/utils/import/types';

interface RosterOptions {
  readonly existing?: readonly KnownAthlete[];
  /** The coach's own choice of columns. */
  readonly mapping?: RosterMapping;
  readonly sheet?: string;
}

const TOO_MANY = `An import can hold at most ${LIMITS.athletesPerImport} athletes. Split the list and import each part.`;

/** Leaves room for staff, notes and unused template rows, yet refuses a huge file before reading its names. */
const MAX_ROWS = LIMITS.athletesPerImport * 4;

function describeColumns({ header, body }: RosterLayout): ImportColumn[] {
  return columnIndexes(header ? [header, ...body] : body).map((index) => ({
    index,
    header: header?.cells[index] || `Column ${columnLetter(index)}`,
    sample: body.find((row) => cellAt(row, index))?.cells[index] ?? '',
  }));
}

function rosterLikeness(sheet: Sheet): number {
  const { header, problem, body } = layOutRoster(sheet);
  return header ? 1 + Number(problem === null && body.length > 0) : 0;
}

export async function readRoster(source: ImportSource, options: RosterOptions = {}): Promise<RosterPreview> {
  const sheets = await readSheets(source, rosterHeaderScore);
  const sheet = chooseSheet(sheets, options.sheet, rosterLikeness);
  if (/^BEGIN:V/i.test(cellAt(sheet.rows[0]!, 0))) {
    throw new ImportError(
      'This is a calendar or a contact card, not a roster. Use a CSV, TSV or .xlsx file.',
    );
  }
  const layout = layOutRoster(sheet);
  if (layout.body.length > MAX_ROWS) throw new ImportError(TOO_MANY);

  const mapping = options.mapping ?? layout.mapping;
  const frame = {
    sheets: sheets.map(({ name }) => name),
    sheet: sheet.name,
    columns: describeColumns(layout),
    mapping,
  };
  if ((mapping.name ?? mapping.firstName ?? mapping.lastName) === null) {
    return { ...frame, athletes: [], skipped: [], problem: layout.problem ?? NO_NAME_COLUMN };
  }
  const { athletes, skipped } = readAthletes(layout, mapping, options.existing ?? []);
  if (athletes.length > LIMITS.athletesPerImport) throw new ImportError(TOO_MANY);
  return { ...frame, athletes, skipped, problem: null };
}
