import type { Athlete, FieldsOf } from '@/types/records';
import { athleteFieldsSchema } from '@/types/team';
import {
  cleanJersey,
  cleanPosition,
  couldBeName,
  isPosition,
  joinName,
  parseNameCell,
} from '@/utils/import/roster/cells';
import { readHeading } from '@/utils/import/roster/headings';
import type { RosterLayout } from '@/utils/import/roster/layout';
import { cellAt, filledCells, skippedRow } from '@/utils/import/table';
import type { ImportedAthlete, RosterMapping, RosterPreview, TableRow } from '@/utils/import/types';
import { foldWords, isPlaceholder } from '@/utils/import/words';
import { describeError } from '@/utils/validation';

export type KnownAthlete = Pick<Athlete, 'id' | 'name' | 'jersey'>;
type Fields = FieldsOf<'athletes'>;

const STAFF =
  /^((head|assistant|asst|team) )?(coach|manager|trainer|physio|staff|volunteer|parent|guardian|entrenador|entraineur)$/;
const STAFF_LINE = /^((head|assistant|asst\.?|team) )?(coach|manager)\b[: ]|\((\w+ )?(coach|manager)\)/i;
const ADULTS_HEADING = /^(coaches|coaching staff|staff|managers|parents|guardians|volunteers)$/;
const TOTAL =
  /^((grand |sub ?)?totals?( players| athletes)?( \d+)?|(count|sum) \d+|\d+ (players|athletes|rows))$/;
const NOTE =
  /:$|^(#|\/\/) ?[^\d ]|\b(roster|squad|team|season|total|exported|generated|printed|updated|notes?:|source:|page \d|u-?\d{1,2}|(19|20)\d\d)(?!\w)/i;

function fieldsIn(row: TableRow, mapping: RosterMapping): Fields {
  const read = (column: number | null): Fields => parseNameCell(cellAt(row, column), mapping.jersey === null);
  const first = read(mapping.name ?? mapping.firstName);
  const last = read(mapping.name === null ? mapping.lastName : null);
  return {
    name: joinName(first.name, last.name),
    jersey: cleanJersey(cellAt(row, mapping.jersey)) || first.jersey || last.jersey,
    position: cleanPosition(cellAt(row, mapping.position)) || first.position || last.position,
  };
}

function reasonToSkip(row: TableRow, fields: Fields, header: TableRow | null): string | null {
  const cells = filledCells(row);
  const lead = cells[0]!;
  if (row.cells.join() === header?.cells.join() || cells.every(readHeading)) return 'A row of headings.';
  if (TOTAL.test(foldWords(lead))) return 'A total, not a name.';
  const isNote = NOTE.test(fields.name.replace(/\(.*\)/, '')) || /^page \d/i.test(lead) || isPosition(lead);
  if (cells.length === 1 && isNote) return 'A heading or a note, not a name.';
  if (isPlaceholder(fields.name) || !couldBeName(fields.name)) return 'No name.';
  const { error } = athleteFieldsSchema.safeParse(fields);
  return error ? describeError(error) : null;
}

/** Rows marked as staff or parents, and those under a heading such as "Coaches:", up to a gap or the next heading. */
function adultRows({ header, body }: RosterLayout, mapping: RosterMapping): Set<TableRow> {
  const meanings = header?.cells.map((cell) => readHeading(cell)?.meaning) ?? [];
  const adults = new Set<TableRow>();
  let nextInSection = 0;
  for (const row of body) {
    const [lead = '', ...rest] = filledCells(row);
    const isHeading =
      rest.length === 0 && (lead.endsWith(':') || isPosition(lead) || readHeading(lead) !== null);
    const isInSection =
      (rest.length === 0 && ADULTS_HEADING.test(foldWords(lead))) ||
      (row.number === nextInSection && !isHeading);
    if (isInSection) nextInSection = row.number + 1;
    const isMarked =
      /^(y|yes|true|x|1)$/i.test(cellAt(row, meanings.indexOf('nonPlayer'))) ||
      [meanings.indexOf('role'), mapping.position].some((column) =>
        STAFF.test(foldWords(cellAt(row, column))),
      ) ||
      STAFF_LINE.test(cellAt(row, mapping.name));
    if (isInSection || isMarked) adults.add(row);
  }
  return adults;
}

function byName<Item extends { name: string }>(items: readonly Item[]): (name: string) => Item[] {
  const keyOf = (name: string): string => foldWords(name).replace(/ /g, '');
  const groups = new Map<string, Item[]>(items.map(({ name }) => [keyOf(name), []]));
  for (const item of items) groups.get(keyOf(item.name))!.push(item);
  return (name) => groups.get(keyOf(name)) ?? [];
}

/** In one file, namesakes with different jerseys are two athletes. Against the roster the name is enough: jerseys change. */
function flagDuplicates(
  athletes: Omit<ImportedAthlete, 'duplicate'>[],
  existing: readonly KnownAthlete[],
): ImportedAthlete[] {
  const inFile = byName(athletes);
  const onRoster = byName(existing);
  return athletes.map((athlete) => {
    const { name, jersey, row } = athlete;
    const earlier = inFile(name).find(
      (other) => other.row < row && (!other.jersey || !jersey || other.jersey === jersey),
    );
    if (earlier) return { ...athlete, duplicate: { of: 'file', row: earlier.row } };
    const known =
      onRoster(name).find((other) => other.jersey === jersey) ??
      onRoster(name).find((other) => inFile(name).every((namesake) => namesake.jersey !== other.jersey));
    return { ...athlete, duplicate: known ? { of: 'roster', athleteId: known.id } : null };
  });
}

export function readAthletes(
  layout: RosterLayout,
  mapping: RosterMapping,
  existing: readonly KnownAthlete[],
): Pick<RosterPreview, 'athletes' | 'skipped'> {
  const adults = adultRows(layout, mapping);
  const skipped = layout.above.map((row) => skippedRow(row, 'Above the headings.'));
  const athletes = layout.body.flatMap((row) => {
    const fields = fieldsIn(row, mapping);
    const reason = adults.has(row)
      ? 'Listed as staff or family, not as an athlete.'
      : reasonToSkip(row, fields, layout.header);
    if (reason) skipped.push(skippedRow(row, reason));
    return reason ? [] : [{ ...fields, row: row.number }];
  });
  return { athletes: flagDuplicates(athletes, existing), skipped };
}
