import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { asRecord, make } from '@/test/support/records';
import { scheduleOf } from '@/test/unit/season/schedule-fixtures';
import { agendaOn } from '@/utils/season/agenda';
import { blankEventForm, newEvents, nextTimeOfDay } from '@/utils/season/event-form';
import { monthMarks } from '@/utils/season/month-marks';
import { monthOf, monthTicks, monthWeeks, plusMonths } from '@/utils/season/months';
import { formatDaysAway, formatShortDate } from '@/utils/season/wording';
import { localDate } from '@/utils/wall-clock';

// The clocks change early on each of these Sundays. `midnight` is the instant at which that day ends.
describe.each([
  {
    zone: 'Pacific/Auckland',
    days: ['2027-04-03', '2027-04-04', '2027-04-05'],
    midnight: '2027-04-04T12:00Z',
  },
  {
    zone: 'Pacific/Auckland',
    days: ['2027-09-25', '2027-09-26', '2027-09-27'],
    midnight: '2027-09-26T11:00Z',
  },
  {
    zone: 'America/Los_Angeles',
    days: ['2027-03-13', '2027-03-14', '2027-03-15'],
    midnight: '2027-03-15T07:00Z',
  },
  {
    zone: 'America/Los_Angeles',
    days: ['2027-11-06', '2027-11-07', '2027-11-08'],
    midnight: '2027-11-08T08:00Z',
  },
])('on a device in $zone, around $days.1', ({ zone, days, midnight }) => {
  const [saturday, sunday, monday] = days;
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  it('a repeat keeps its hour across the change', () => {
    expect(new Date(`${saturday}T12:00`).getTimezoneOffset()).not.toBe(
      new Date(`${monday}T12:00`).getTimezoneOffset(),
    );
    const form = blankEventForm(
      asRecord(make('seasons', 'season', { endDate: monday })),
      saturday,
      'practice',
    );
    expect(newEvents({ ...form, weekdays: [6, 0, 1] }, 'season')).toMatchObject(
      days.map((day) => ({ start: `${day}T18:00`, end: `${day}T19:30` })),
    );
  });

  it('the month has each day once, under its weekday', () => {
    const fromSunday = monthWeeks(monthOf(sunday), 0);
    expect(new Set(fromSunday.flat()).size).toBe(fromSunday.length * 7);
    expect(fromSunday.map((week) => week[0])).toContain(sunday);
    expect(monthWeeks(monthOf(sunday), 1).map((week) => week[6])).toContain(sunday);
    expect(formatShortDate(sunday)).toContain(String(Number(sunday.slice(8))));
  });

  it('a practice past midnight is on both days, and one that ends at midnight is on one', () => {
    const daysMarked = (targetMinutes) => {
      const tables = scheduleOf(make('plans', 'late', { date: saturday, startTime: '23:00', targetMinutes }));
      return [...monthMarks(tables, 'season', monthOf(saturday)).keys()];
    };
    expect(daysMarked(90)).toEqual([saturday, sunday]);
    expect(daysMarked(60)).toEqual([saturday]);
    expect(nextTimeOfDay(`${saturday}T23:00`, '00:30')).toBe(`${sunday}T00:30`);
  });

  it('Home turns over at local midnight, and counts whole days', () => {
    const tables = scheduleOf(
      make('plans', 'sunday', { date: sunday }),
      make('plans', 'monday', { date: monday }),
    );
    const shownAt = (instant) => agendaOn(tables, localDate(instant)).practices.map(({ id }) => id);
    expect(shownAt(Date.parse(midnight) - 1)).toEqual(['sunday']);
    expect(shownAt(Date.parse(midnight))).toEqual(['monday']);
    expect(days.map((day) => formatDaysAway(saturday, `${day}T23:30`))).toEqual([
      'Today',
      'Tomorrow',
      'In 2 days',
    ]);
  });
});

it('turns months across a year, and draws only the weeks that a month needs', () => {
  expect([plusMonths('2027-12-01', 1), plusMonths('2027-01-01', -1)]).toEqual(['2028-01-01', '2026-12-01']);
  expect([monthWeeks('2027-02-01', 1).length, monthWeeks('2027-01-01', 0).length]).toEqual([4, 6]);
});

it("thins a timeline's months to fit", () => {
  expect(monthTicks({ startDate: '2027-01-01', endDate: '2027-02-10' }, 6)).toEqual([
    '2027-01-01',
    '2027-02-01',
  ]);
  expect(monthTicks({ startDate: '2027-01-05', endDate: '2027-01-20' }, 6)).toEqual([]);
  expect(monthTicks({ startDate: '2027-01-05', endDate: '2127-01-20' }, 6)).toHaveLength(6);
});
