import { describe, expect, it } from 'vitest';
import { createRecord } from '@/utils/edits/changes';
import { readRoster } from '@/utils/import/roster/read-roster';
import { rosterEdits } from '@/utils/import/roster/roster-edits';
import type { ImportSource } from '@/utils/import/types';
import { emptyTables, fixture, lines, save } from './sources';

const read = async (source: ImportSource) =>
  (await readRoster(source)).athletes.map(({ name, jersey, position }) =>
    [name, jersey, position].filter(Boolean).join('|'),
  );

describe('a roster with headings', () => {
  it.each([
    'NAME;JERSEY #;POS\nChen, Maya;#7;Setter',
    'Otters, spring, 2027\n\nNo.\tPlayer\tPosition\n\n7.0\tMaya Chen\tSetter\nTotal: 1',
    'sep=;\nName;Vorname;Rückennummer;Position\nChen;Maya;7;Setter',
    'Name,Number,Position\nChen, Maya,7,Setter',
    'No.  Name        Position\n7    Maya Chen   Setter',
    'Nom;Prénom;N°;Poste\nChen;Maya;7;Setter',
    'Nombre,Apellidos,Dorsal,Posición\nMaya,Chen,7,Setter',
    "Name,Child's name,Shirt size,Shirt number,Position\nLi Chen,Maya Chen,10,7,Setter",
    'Parent,,Player,,,\nFirst,Last,First,Last,Number,Position\nLi,Wu,Maya,Chen,7,Setter',
    'firstName,lastName,playerFirstName,playerLastName,jersey_number,position\nLi,Wu,Maya,Chen,7,Setter',
    '#,Name,No,Position\n1,Maya Chen,7,Setter',
    'Name, Jersey, Position\n"Chen, Maya", 7, "Setter"',
    'Name,Jersey,Position,Non-Player (Y/N) \nMaya Chen,7,Setter,N\nLi Chen,,,Y\nJo Park,,Head Coach,',
    'Name,Jersey,Position\rMaya Chen,7,Setter\rName,Jersey,Position\r',
  ])('reads %j', async (text) => expect(await read({ text })).toEqual(['Maya Chen|7|Setter']));

  it('leaves guardians and contact details behind', async () => {
    expect(await read(fixture('roster.csv'))).toEqual([
      'Maya Chen|7|Setter',
      'Zoë Müller|12|Libero',
      "Sam O'Neil|3",
      'Ana María de la Cruz|21|Outside hitter',
    ]);
    expect(await read(lines('Name,Number', 'Maya Chen,555-010-0101'))).toEqual(['Maya Chen']);
  });

  it('reads jerseys as spreadsheets save them', async () => {
    const source = lines('Name;Jersey', 'A;="00"', 'B;1.20E+01', 'C;７', 'D;#DIV/0!', 'E;n/a');
    expect(await read(source)).toEqual(['A|00', 'B|12', 'C|7', 'D', 'E']);
  });

  it('finds the sheet of a workbook that holds the roster', async () => {
    expect(await read(fixture('club.xlsx'))).toEqual(['Maya Chen|7|Setter', 'Zoë Müller|00']);
    expect(await readRoster(fixture('club.xlsx'))).toMatchObject({
      sheets: ['Notes', 'Players', 'Games'],
      sheet: 'Players',
      skipped: [{ row: 1, text: 'Otters U12', reason: 'Above the headings.' }],
    });
  });

  it('asks for the column when only a guardian is named, and takes the answer', async () => {
    const source = lines('Guardian name,Kiddo', 'Li Chen,Maya Chen', 'Jo Park,');
    const first = await readRoster(source);
    expect(first).toMatchObject({ athletes: [], problem: expect.stringContaining('No column') });
    expect(first.columns[1]).toEqual({ index: 1, header: 'Kiddo', sample: 'Maya Chen' });
    expect(await readRoster(source, { mapping: { ...first.mapping, name: 1 } })).toMatchObject({
      problem: null,
      athletes: [{ name: 'Maya Chen' }],
      skipped: [{ row: 3, reason: 'No name.' }],
    });
  });

  it('flags duplicates, but not namesakes in different jerseys', async () => {
    const source = lines('Name,No', 'Maya Chen,7', '"CHEN, MAYA",', 'Sam Lee,1', 'Sam Lee,2', 'Zoe Muller,4');
    const existing = [
      { id: 'zoe', name: 'Zoë Müller', jersey: '12' },
      { id: 'sam', name: 'Sam Lee', jersey: '2' },
    ];
    expect((await readRoster(source, { existing })).athletes.map(({ duplicate }) => duplicate)).toEqual([
      null,
      { of: 'file', row: 2 },
      null,
      { of: 'roster', athleteId: 'sam' },
      { of: 'roster', athleteId: 'zoe' },
    ]);
  });
});

describe('a pasted list', () => {
  it.each([
    ['1. Maya Chen\n2) Marie Parent\n• *Ana*', ['Maya Chen', 'Marie Parent', 'Ana']],
    ['1.\tMaya Chen\n2.\tSam Lee', ['Maya Chen', 'Sam Lee']],
    [
      '#7 Maya Chen\nSam Lee (00)\nAna Ruiz - 9 - GK\n4 Bo Li',
      ['Maya Chen|7', 'Sam Lee|00', 'Ana Ruiz|9|GK', 'Bo Li|4'],
    ],
    [
      'Chen, Maya\nde la Cruz, Ana\nSam Lee, Jr.\nBo Li',
      ['Maya Chen', 'Ana de la Cruz', 'Sam Lee Jr.', 'Bo Li'],
    ],
    ['Chen, Maya\nKing, Jr., Martin\nLee, Sam, III', ['Maya Chen', 'Martin King Jr.', 'Sam Lee III']],
    ['Players\nChen, Maya\nLee, Sam', ['Maya Chen', 'Sam Lee']],
    ['Chen, Maya', ['Maya Chen']],
    ['Oyuncu;Forma\nAli Kaya;7\nNan;9', ['Ali Kaya|7', 'Nan|9']],
    ['Maya Chen, Sam Lee and Ana Ruiz', ['Maya Chen', 'Sam Lee', 'Ana Ruiz']],
    ['Maya Chen, 7, Setter\nSam Lee, 9', ['Maya Chen|7|Setter', 'Sam Lee|9']],
    ['Maya Chen, 7, Setter\nSam Lee, Libero', ['Maya Chen|7|Setter', 'Sam Lee|Libero']],
    ['1\tMaya\tChen\t7\tNo\n2\tSam\tLee\t9\tYes', ['Maya Chen|7', 'Sam Lee|9']],
    ['Maya\tChen\nSam\tChild\nAna\tRuiz', ['Maya Chen', 'Sam Child', 'Ana Ruiz']],
    ['Maya Chen <li@example.com>\nSam Lee (mom: Jo) 555-010-0101', ['Maya Chen', 'Sam Lee']],
    ['U12 Otters\nForwards:\nMaya Chen\nGoalkeepers\nSam Lee\nCoaches:\nJo Park', ['Maya Chen', 'Sam Lee']],
  ])('reads %j', async (text, athletes) => expect(await read({ text })).toEqual(athletes));

  it('does not guess between two columns of full names', async () => {
    const { problem } = await readRoster(lines('Li Chen\tMaya Chen', 'Jo Lee\tSam Lee'));
    expect(problem).toContain('Columns A and B both hold names');
  });
});

describe('a roster that is refused', () => {
  const file = (fileName: string, bytes: Uint8Array) => ({ fileName, bytes });
  it.each([
    [/not UTF-8.*Save it again/, file('a.csv', Buffer.from('Name\nZoë', 'latin1'))],
    [/UTF-16/, file('a.txt', Buffer.from('Name\nSam', 'utf16le'))],
    [/\.xls file/, file('a.xls', Buffer.from('x'))],
    [/workbook can't be opened/, file('a.xlsx', Buffer.from('Name'))],
    [/at most 2 MB/, file('a.csv', new Uint8Array(2 * 1024 * 1024 + 1))],
    [/empty/, lines(' ', ',,')],
    [/Row 2 has a quotation mark/, lines('Name,No', '"Maya,7', 'Sam,9')],
    [/at most 500 athletes/, lines(...Array(501).fill('Maya Chen'))],
    [/not a roster/, fixture('team.ics')],
  ])('says %s', (message, source) => expect(readRoster(source)).rejects.toThrow(message));
});

describe('rosterEdits', () => {
  const athletes = Array.from({ length: 200 }, (_, index) => ({
    name: 'Sam',
    jersey: `${index}`,
    position: '',
  }));

  it('fills a new group within the size of an edit', () => {
    const tables = emptyTables();
    const edits = rosterEdits(athletes, { group: { name: 'U12' } });
    save(tables, edits);
    expect(edits.map((edit) => edit.length)).toEqual([100, 100, 3]);
    expect([...tables.rosterGroups.values()]).toMatchObject([
      { name: 'U12', athleteIds: [...tables.athletes.keys()] },
    ]);
    expect(rosterEdits(athletes).map((edit) => edit.length)).toEqual([100, 100]);
  });

  it('adds known athletes to an existing group', () => {
    const tables = emptyTables();
    save(tables, [[createRecord('rosterGroups', 'g', { name: 'U12', athleteIds: ['a'] })]]);
    save(tables, rosterEdits([], { group: { id: 'g' }, alsoInGroup: ['b'] }));
    expect(tables.rosterGroups.get('g')?.athleteIds).toEqual(['a', 'b']);
  });
});
