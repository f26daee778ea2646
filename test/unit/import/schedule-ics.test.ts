import { describe, expect, it } from 'vitest';
import { calendar, fixture, lines, preview } from './sources';

const starts = async (...events: string[][]) =>
  (await preview(calendar(...events))).rows.map(({ start }) => start);

describe('a calendar file', () => {
  it('repeats across a clock change until the season ends, with an exception, a move and a cancellation', async () => {
    expect((await preview(fixture('team.ics'), { zone: 'UTC' })).rows).toMatchObject([
      { title: 'Practice', start: '2027-03-02T23:00', end: '2027-03-03T00:30', type: 'practice' },
      { title: 'Practice', start: '2027-03-17T21:00', end: '2027-03-17T22:30', location: 'Main gym' },
      { start: '2027-03-23T22:00', cancelled: true },
      { title: 'Montréal Cup', start: '2027-03-27T00:00', end: '2027-03-28T23:59', allDay: true },
      { start: '2027-03-30T22:00', cancelled: false },
    ]);
  });

  it.each([
    'DTSTART:20270320T170000Z',
    'DTSTART:20270320T130000',
    'DTSTART;TZID=Europe/Berlin:20270320T180000',
    'DTSTART;TZID=/mozilla.org/20050126_1/Europe/Berlin:20270320T180000',
    'DTSTART;TZID="Pacific Standard Time":20270320T100000',
  ])('converts %s', async (start) => expect(await starts([start])).toEqual(['2027-03-20T13:00']));

  it("uses the file's own definition of a zone", async () => {
    const zone =
      'BEGIN:VTIMEZONE\nTZID:Club\nBEGIN:STANDARD\nDTSTART:19700101T000000\nTZOFFSETFROM:+0300\nTZOFFSETTO:+0300\nEND:STANDARD\nEND:VTIMEZONE';
    const text = calendar(['DTSTART;TZID=Club:20270320T200000', 'DURATION:PT45M']).text.replace(
      '\n',
      `\n${zone}\n`,
    );
    expect((await preview({ text })).rows).toMatchObject([
      { start: '2027-03-20T13:00', end: '2027-03-20T13:45' },
    ]);
  });

  it('reads CR CR LF line ends with folded lines, and says when it assumes an end', async () => {
    const text = calendar(['SUMMARY:Otters vs He', ' rons', 'DTSTART:20270320T130000']).text.replace(
      /\n/g,
      '\r\r\n',
    );
    expect(await preview({ text })).toMatchObject({
      rows: [{ end: '2027-03-20T14:30', teams: ['Otters', 'Herons'] }],
      notices: ['No end time, so given 90 minutes: 1 event.'],
    });
  });

  it('compares a UTC UNTIL as an instant, and adds RDATEs', async () => {
    const event = [
      'DTSTART;TZID=Pacific/Auckland:20270302T090000',
      'RRULE:FREQ=WEEKLY;UNTIL=20270308T200000Z',
      'RDATE:20270310T200000Z',
    ];
    expect(await starts(event)).toEqual(['2027-03-01T15:00', '2027-03-08T15:00', '2027-03-10T15:00']);
  });

  it('keeps an old endless repeat within the season', async () => {
    const event = ['SUMMARY:Swim', 'DTSTART:20150101T070000', 'RRULE:FREQ=DAILY'];
    const found = await starts(event);
    expect([found[0], found.at(-1)]).toEqual(['2026-09-01T07:00', '2027-03-31T07:00']);
    await expect(preview(calendar(event), { until: undefined })).rejects.toThrow(
      '“Swim” repeats without end',
    );
  });

  it('moves this and all following occurrences', async () => {
    const series = ['UID:a', 'DTSTART:20270301T180000', 'RRULE:FREQ=DAILY;COUNT=3'];
    const change = ['UID:a', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270302T180000', 'DTSTART:20270302T190000'];
    expect(await starts(series, change)).toEqual([
      '2027-03-01T18:00',
      '2027-03-02T19:00',
      '2027-03-03T19:00',
    ]);
  });

  it('takes the newer version of an event, but keeps events that merely share a UID', async () => {
    const [first, second] = [
      ['UID:a', 'DTSTART:20270301'],
      ['UID:a', 'DTSTART:20270302'],
    ];
    expect(await starts(first, [...second, 'SEQUENCE:1'])).toEqual(['2027-03-02T00:00']);
    expect(
      new Set((await preview(calendar(first, second))).rows.map(({ importKey }) => importKey)).size,
    ).toBe(2);
  });

  it.each([
    ['Cancelled: Practice', true],
    ['Otters v Lynx (postponed)', true],
    ['Make-up for the cancelled game', false],
  ])('reads the title %j as cancelled: %s', async (title, cancelled) =>
    expect((await preview(calendar([`SUMMARY:${title}`, 'DTSTART:20270301']))).rows).toMatchObject([
      { cancelled },
    ]),
  );

  it.each([
    ['“Club time” is not known', calendar(['DTSTART;TZID=Club time:20270320T100000'])],
    ['no start', calendar(['SUMMARY:A'])],
    ['DTSTART is not a date', calendar(['DTSTART:20270231T100000'])],
    ['has an offset', calendar(['DTSTART:20270301T100000+0100'])],
    ['ends before it starts', calendar(['DTSTART:20270301T100000', 'DTEND:20270301T090000'])],
    ['never reaches a date', calendar(['DTSTART:20270301T100000', 'RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=TU'])],
    ['not a valid daily', calendar(['DTSTART:20270301T100000', 'RRULE:FREQ=SECONDLY'])],
    ['at most 2,000 events', calendar(['DTSTART:20270301T100000', 'RRULE:FREQ=DAILY;COUNT=999999'])],
    ['holds no events', calendar()],
    ['damaged', calendar(['a stray line'])],
    ['cut short', lines('BEGIN:VCALENDAR', 'BEGIN:VEVENT')],
    ['not a calendar', { fileName: 'a.ics', bytes: Buffer.from('<html>') }],
  ])('says %j', (message, source) => expect(preview(source)).rejects.toThrow(message));
});
