import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { dateSchema } from '@/types/fields';
import { readRoster } from '@/utils/import/roster/read-roster';
import { readSchedule } from '@/utils/import/schedule/read-schedule';
import { assertFileSize } from '@/utils/import/source';
import { DATE_ORDERS, type ImportSource, type SkippedRow } from '@/utils/import/types';

const USAGE = `Usage: npm run -s import-preview -- roster FILE
       npm run -s import-preview -- schedule FILE --zone ZONE [--until DATE] [--date-order ${DATE_ORDERS.join('|')}]`;

const OPTIONS = {
  zone: { type: 'string' },
  until: { type: 'string' },
  'date-order': { type: 'string' },
} as const;
type Flags = Partial<Record<keyof typeof OPTIONS, string>>;

async function open(fileName: string): Promise<ImportSource> {
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', fileName);
  const stats = await stat(path).catch(() => null);
  if (!stats || stats.isDirectory()) throw new Error(`There is no file at ${path}.`);
  assertFileSize(stats.size);
  return { fileName, bytes: await readFile(path) };
}

/** On standard error, so that standard output stays plain JSON. */
function warn(skipped: SkippedRow[], notices: string[]): void {
  for (const { row, text, reason } of skipped) console.warn(`Skipped ${row} (${text}): ${reason}`);
  for (const notice of notices) console.warn(notice);
}

async function previewRoster(source: ImportSource): Promise<object[]> {
  const { athletes, columns, skipped, problem } = await readRoster(source);
  if (problem) throw new Error(problem);
  const repeats = athletes
    .filter(({ duplicate }) => duplicate)
    .map(({ row, name }) => `Row ${row} repeats ${name}.`);
  warn(skipped, athletes.length > 0 ? repeats : [`Found ${columns.length} columns and no athletes.`]);
  return athletes.map(({ name, jersey, position }) => ({ name, jersey, position }));
}

async function previewSchedule(
  source: ImportSource,
  { zone, until, 'date-order': order }: Flags,
): Promise<object[]> {
  const dateOrder = DATE_ORDERS.find((known) => known === order);
  if (!zone) throw new Error(`--zone is required.\n${USAGE}`);
  if (order !== dateOrder) throw new Error(`--date-order must be ${DATE_ORDERS.join(' or ')}.`);
  if (!dateSchema.optional().safeParse(until).success)
    throw new Error('--until must be a date such as 2027-06-30.');

  const result = await readSchedule(source, { zone, until, dateOrder });
  if (result.status === 'ask-date-order') {
    throw new Error(
      `${result.message} Pass ${DATE_ORDERS.map((known) => `--date-order ${known}`).join(' or ')}.`,
    );
  }
  warn(result.skipped, result.notices);
  return result.rows.map(({ title, start, end, cancelled }) => ({ title, start, end, cancelled }));
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [kind, fileName, ...extra] = positionals;
  if ((kind !== 'roster' && kind !== 'schedule') || !fileName || extra.length > 0) throw new Error(USAGE);
  const source = await open(fileName);
  const rows = kind === 'roster' ? await previewRoster(source) : await previewSchedule(source, values);
  console.log(JSON.stringify(rows, null, 2));
}

main().catch(({ message }: Error) => {
  console.error(message.endsWith('a last date is needed.') ? `${message} Pass --until DATE.` : message);
  process.exitCode = 1;
});
