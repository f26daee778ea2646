import { describe, expect, it } from 'vitest';
import { readSchedule } from '@/utils/import/schedule/read-schedule';
import { fixture, lines, preview, SEASON } from './sources';

const spans = async (...rows: string[]) =>
  (await preview(lines(...rows))).rows.map(({ start, end }) => `${start} ${end}`);

describe('dates', () => {
  it.each([
    '2027-03-14',
    '2027/3/14',
    '20270314',
    '14/3/27',
    '3/14/2027',
    '14.03.2027',
    '14-03-2027',
    '14-03-27',
    '14-Mar-27',
    '14-Mar',
    'Sun 14 Mar',
    'Sunday, March 14th, 2027',
    'Sun - 14 Mar',
    'So., 14. März 2027',
    'dimanche 14 mars',
    '14 de marzo de 2027',
    '2027年3月14日',
    '3/14',
    '46460',
    '2027-03-14 00:00:00',
  ])('reads %j', async (date) => {
    expect(await spans('Date;Time', `${date};18:00`)).toEqual(['2027-03-14T18:00 2027-03-14T19:30']);
  });

  it.each([
    '13-14 Mar',
    'March 13–14, 2027',
    '13/03/2027 - 14/03/2027',
    '13.-14.03.2027',
    'Mar 13-Mar 14',
    '3/13-14',
    '13/14 Mar',
    'Sat 13 - Sun 14 Mar',
  ])('reads the weekend %j', async (dates) => {
    expect(await spans('Date;Event', `${dates};Cup`)).toEqual(['2027-03-13T00:00 2027-03-14T23:59']);
  });

  it('places dates with no year in the season, across New Year', async () => {
    const source = lines('Date,Event', '12 Dec,A', '9 Jan,B');
    expect((await preview(source)).rows.map(({ start }) => start)).toEqual([
      '2026-12-12T00:00',
      '2027-01-09T00:00',
    ]);
    expect(await spans('Date;Event', 'Dec 30 - Jan 2, 2027;Camp')).toEqual([
      '2026-12-30T00:00 2027-01-02T23:59',
    ]);
    await expect(readSchedule(source, { zone: 'UTC' })).rejects.toThrow('“12 Dec” has no year');
  });

  it('asks for the order only when nothing in the column settles it', async () => {
    const rows = ['Date,Event', '03/04/2027,A'];
    expect(await readSchedule(lines(...rows), SEASON)).toMatchObject({
      status: 'ask-date-order',
      readings: { 'day-first': '2027-04-03', 'month-first': '2027-03-04' },
    });
    expect((await preview(lines(...rows), { dateOrder: 'month-first' })).rows[0]?.start).toBe(
      '2027-03-04T00:00',
    );
    expect((await spans(...rows, '24/04/2027,B'))[0]).toContain('2027-04-03');
    expect((await spans('Day,Date,Event', 'Thu,03/04/2027,A'))[0]).toContain('2027-03-04');
    await expect(spans(...rows, '24/04/2027,B', '04/25/2027,C')).rejects.toThrow(
      /row 3 has the day first.*row 4/,
    );
  });

  it('carries a merged or heading date down, and says so', async () => {
    const { rows, notices } = await preview(
      lines('Date,Time,Event', '13 Mar 2027,9am,A', ',11am,B', 'Sunday 14 March 2027', ',9am,C'),
    );
    expect(rows.map(({ start }) => start)).toEqual([
      '2027-03-13T09:00',
      '2027-03-13T11:00',
      '2027-03-14T09:00',
    ]);
    expect(notices).toContain('No date, so given the one above: rows 3, 5.');
  });
});

describe('times', () => {
  it.each([
    ['6:30pm-8pm', '18:30', '20:00'],
    ['6:30 – 8 p.m.', '18:30', '20:00'],
    ['11-1pm', '11:00', '13:00'],
    ['6pm to 7:15', '18:00', '19:15'],
    ['18h30', '18:30', '20:00'],
    ['18.30 Uhr', '18:30', '20:00'],
    ['18.00-19.00', '18:00', '19:00'],
    ['18.3', '18:30', '20:00'],
    ['1830', '18:30', '20:00'],
    ['1830-1930', '18:30', '19:30'],
    ['0.7708333', '18:30', '20:00'],
    ['12:00:00 PM', '12:00', '13:30'],
    ['noon', '12:00', '13:30'],
    ['4:30', '16:30', '18:00'],
    ['06:30', '06:30', '08:00'],
    ['4 PM PT', '19:00', '20:30'],
    ['TBD', '00:00', '23:59'],
    ['All day', '00:00', '23:59'],
  ])('reads %j', async (time, start, end) => {
    expect(await spans('Date,Time,Event', `2027-03-14,${time},A`)).toEqual([
      `2027-03-14T${start} 2027-03-14T${end}`,
    ]);
  });

  it.each([
    ['Start,End', '2027-03-14T22:00:00Z,2027-03-14T23:00:00.000Z'],
    ['Start,End', '2027-03-14T15:00-07:00,2027-03-14T16:00-07:00'],
    ['Start,End', '3/14/2027 6:00 PM,3/14/2027 7:00 PM'],
    ['Date,Time (UTC),Duration', '2027-03-14,22:00,1:00'],
    ['Date,Arrival time,Kick-off,Length', '2027-03-14,17:15,18:00,60 min'],
    ['Datum;Beginn;Ende', '14.03.2027;18:00;19:00'],
    ['Day,Month,Year,Time', '14,3,2027,6-7pm'],
    ['Date,Event', 'Sun 14 Mar 6-7pm,A'],
    ['When,What', 'Sun 14 Mar - 6pm-7pm,A'],
  ])('reads %j: %j', async (header, row) =>
    expect(await spans(header, row)).toEqual(['2027-03-14T18:00 2027-03-14T19:00']),
  );

  it('runs past midnight', async () => {
    expect(await spans('Date,Time', '2027-03-20,10pm-1am')).toEqual(['2027-03-20T22:00 2027-03-21T01:00']);
  });
});

describe('a table of events', () => {
  it('gives teams, places and cancellations from a league file', async () => {
    const { rows, teams } = await preview(fixture('league.csv'));
    expect(teams).toEqual(['Herons', 'Lynx', 'Otters']);
    expect(rows.map(({ cancelled }) => cancelled)).toEqual([false, false, true, false]);
    expect(rows[1]).toMatchObject({
      title: 'Lynx vs Otters',
      type: 'competition',
      location: 'Estádio Norte',
      teams: ['Lynx', 'Otters'],
    });
  });

  it("titles and types a team's own rows", async () => {
    const { rows } = await preview(
      lines('Date,Name,Opponent,Venue', '1 Mar,,Herons,A', '2 Mar,Training,,', '3 Mar,Team photos,,H'),
    );
    expect(rows).toMatchObject([
      { title: 'at Herons', type: 'competition', location: '' },
      { title: 'Training', type: 'practice' },
      { title: 'Team photos', type: 'other' },
    ]);
  });

  it("reads a workbook's dates, times and lengths", async () => {
    expect((await preview(fixture('club.xlsx'))).rows).toMatchObject([
      { title: 'vs Herons', start: '2027-03-14T18:30', end: '2027-03-14T20:00' },
      { title: 'vs Lynx', start: '2027-03-21T07:30', end: '2027-03-21T08:30' },
    ]);
  });

  it.each([
    ['TBD,6pm,A', 'No date.'],
    ['"Mar 13, 14",6pm,A', 'is not a date'],
    ['31/02/2027,6pm,A', 'no such date as “31/02/2027”'],
    ['soon,6pm,A', '“soon” is not a date'],
    ['2 Mar,25:00,A', '“25:00” is not a time'],
    ['2 Mar,6:30,A', 'morning or evening'],
    ['2 Mar,18:00-17:00,A', 'ends before it starts'],
    ['2 Mar,6pm IST,A', 'time zone'],
    ['2 Mar,,BYE', 'A bye.'],
    ['1 Mar,6pm,A', 'The same as row 2.'],
  ])('skips %j and says why', async (row, reason) => {
    const { rows, skipped } = await preview(lines('Date,Time,Opponent', '1 Mar,6pm,A', row));
    expect(rows).toHaveLength(1);
    expect(skipped).toMatchObject([{ row: 3, reason: expect.stringContaining(reason) }]);
  });

  it('never returns nothing without a cause', async () => {
    await expect(spans('Date,Time')).rejects.toThrow('holds no events');
    await expect(preview(fixture('roster.csv'))).rejects.toThrow('No column of dates');
    await expect(preview(fixture('league.csv'), { zone: 'Mars/Olympus' })).rejects.toThrow('not a time zone');
    const many = Array.from({ length: 2001 }, (_, index) => `2027-03-14,Game ${index}`);
    await expect(spans('Date,Event', ...many)).rejects.toThrow('at most 2,000 events');
  });
});
