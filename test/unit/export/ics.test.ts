import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { type CalendarEntry, writeCalendar } from '@/utils/export/ics';

const practice: CalendarEntry = {
  id: 'a',
  title: 'Practice',
  start: '2027-03-13T18:00',
  end: '2027-03-13T19:30',
  allDay: false,
  cancelled: false,
  location: '',
  description: '',
  sequence: 1,
  updatedAt: 0,
};

const write = (values: Partial<CalendarEntry>, name = 'Otters') =>
  writeCalendar({ name, zone: 'America/Los_Angeles', entries: [{ ...practice, ...values }] });
const eventsIn = (text: string) =>
  ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
const readBack = (values: Partial<CalendarEntry>) => eventsIn(write(values))[0]!;

it('keeps the UID and gives the right instant when an event moves across a clock change', () => {
  const before = readBack({});
  const after = readBack({ start: '2027-03-14T18:00', end: '2027-03-14T19:30', sequence: 2 });
  expect([before.startDate, after.startDate, after.endDate].map(String)).toEqual([
    '2027-03-14T02:00:00Z',
    '2027-03-15T01:00:00Z',
    '2027-03-15T02:30:00Z',
  ]);
  expect([after.uid, after.sequence]).toEqual([before.uid, 2]);
});

it('ends an all-day event on the day after its last, and marks a cancellation', () => {
  const text = write({ start: '2027-03-27T00:00', end: '2027-03-28T23:59', allDay: true, cancelled: true });
  expect(text).toContain('DTSTART;VALUE=DATE:20270327\r\nDTEND;VALUE=DATE:20270329\r\n');
  expect(text).toContain('STATUS:CANCELLED');
});

it('escapes text and folds it within 75 octets', () => {
  const title = `a, b; c\\d\r\nEND:VEVENT\rBEGIN:VEVENT ${'é🏐'.repeat(40)}${'x'.repeat(200)}`;
  const text = write({ title }, title);
  expect(eventsIn(text).map(({ summary }) => summary)).toEqual([title.replace(/\r\n?/g, '\n')]);
  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});
