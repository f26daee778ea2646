import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { attendanceCsv, rosterCsv } from '@/utils/export/csv';
import { readRoster } from '@/utils/import/roster/read-roster';

const cells = (csv: string) => Papa.parse<string[]>(csv, { skipEmptyLines: true }).data;

it.each(['=1+1', '+Sam', '-Sam', '@Sam', '=A1\nB'])('keeps the name %j as text', (name) => {
  expect(cells(rosterCsv([{ id: 'a', name, jersey: '', position: '' }], []))[1]?.[0]).toBe(`'${name}`);
});

it('writes a roster with its groups that imports again unchanged', async () => {
  const fields = [
    { name: 'Zoë "Zo" Müller', jersey: '00', position: 'Setter, Libero' },
    { name: '=Sam', jersey: '', position: '' },
  ];
  const groups = [
    { name: 'U12', athleteIds: ['a0', 'gone'] },
    { name: 'Varsity', athleteIds: ['a0'] },
  ];
  const csv = rosterCsv(
    fields.map((athlete, index) => ({ ...athlete, id: `a${index}` })),
    groups,
  );
  expect(cells(csv).map((row) => row[3])).toEqual(['Groups', 'U12, Varsity', '']);
  expect((await readRoster({ fileName: 'roster.csv', bytes: Buffer.from(csv) })).athletes).toMatchObject(
    fields,
  );
});

it('writes attendance by date, with totals', () => {
  const practices = [
    { id: 'late', title: '', date: '2027-03-09', startTime: '18:00' },
    { id: 'early', title: 'Serving', date: '2027-03-02', startTime: '18:00' },
  ];
  const csv = attendanceCsv([{ id: 'a', name: '=Sam', jersey: '7' }], practices, (id) =>
    id === 'early' ? 'in' : null,
  );
  expect(cells(csv)).toEqual([
    ['Name', 'Jersey', '2027-03-02 18:00 Serving', '2027-03-09 18:00', 'In', 'Out', 'Unknown'],
    ["'=Sam", '7', 'IN', '', '1', '0', '1'],
  ]);
});
