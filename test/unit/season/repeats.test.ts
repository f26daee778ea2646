import { describe, expect, it } from 'vitest';
import { asRecord, make } from '@/test/support/records';
import { afterEdits, errorsOf, onMarch12, scheduleOf } from '@/test/unit/season/schedule-fixtures';
import { deleteEntries, updateEntries } from '@/utils/season/entry-changes';
import {
  blankEventForm,
  detailsOf,
  eventFormOf,
  eventFormSchema,
  newEvents,
} from '@/utils/season/event-form';
import { ALL_DATES, entriesBetween, entryById } from '@/utils/season/schedule';
import { carriedOver, scopesOf } from '@/utils/season/series';

const season = asRecord(make('seasons', 'season'));
const formWith = (values) => ({ ...blankEventForm(season, '2027-03-01', 'practice'), ...values });

describe('the event form', () => {
  it('repeats until the season ends, each practice reserving its plan id', () => {
    const events = newEvents(formWith({ weekdays: [3] }), 'season');
    expect([events.length, events[0].start, events.at(-1).end]).toEqual([
      18,
      '2027-03-03T18:00',
      '2027-06-30T19:30',
    ]);
    expect(events.map(({ planId }) => planId)).toEqual(events.map(({ id }) => id));
    expect([...new Set(events.map(({ seriesId }) => seriesId))]).toEqual([expect.any(String)]);
  });

  it('makes an all-day competition once, over whole days', () => {
    const form = formWith({ type: 'competition', allDay: true, end: '2027-03-02T09:00', weekdays: [2] });
    expect(newEvents(form, 'season')).toMatchObject([
      {
        title: 'Competition',
        start: '2027-03-01T00:00',
        end: '2027-03-02T23:59',
        planId: null,
        seriesId: null,
      },
    ]);
  });

  it.each([
    [{ end: '2027-03-01T18:00' }, { end: 'It must end after it starts.' }],
    [{ end: '2027-03-02T07:30' }, { end: 'A practice can last at most 10 hours.' }],
    [{ weekdays: [2], until: '2027-07-01' }, { until: expect.stringContaining('The season ends on') }],
    [{ weekdays: [5], until: '2027-03-02' }, { until: expect.stringContaining('None of those days') }],
    [
      { weekdays: [1], start: '2000-01-01T18:00', end: '2000-01-01T19:00' },
      { until: expect.stringContaining('at most 400') },
    ],
  ])('refuses %j', (values, errors) =>
    expect(errorsOf(eventFormSchema(season), formWith(values))).toEqual(errors),
  );

  it('reserves a plan id when an event becomes a practice', () => {
    const tables = scheduleOf(onMarch12('event', '18:00', '19:00'));
    const edits = updateEntries([entryById(tables, 'event')], () => ({ type: 'practice' }), tables);
    expect(afterEdits(tables, edits).events.get('event').planId).toBe('event');
  });
});

describe('a series on Tuesdays and Thursdays, edited from its second Tuesday', () => {
  const practice = (day, fields = {}) =>
    make('events', `day${day}`, {
      type: 'practice',
      title: 'Practice',
      seriesId: 'series',
      start: `2027-03-${day}T18:00`,
      end: `2027-03-${day}T19:00`,
      ...fields,
    });
  const tables = scheduleOf(
    ['02', '04', '09', '11', '16'].map((day) => practice(day)),
    practice('18', { title: 'Scrimmage', end: '2027-03-18T20:00' }),
    make('plans', 'day16', { seasonId: 'season', title: 'Press break', date: '2027-03-16' }),
  );
  const entry = entryById(tables, 'day09');
  const [one, tuesdays, following] = scopesOf(entry, tables);
  const hours = (after) =>
    entriesBetween(after, ALL_DATES).map(({ start, end }) => `${start.slice(8)}-${end.slice(11)}`);

  function edited({ entries }, values) {
    const before = detailsOf(eventFormOf(entry));
    return afterEdits(
      tables,
      updateEntries(entries, (other) => carriedOver(before, { ...before, ...values }, other), tables),
    );
  }

  it('offers this one, its weekday, and all that follow', () => {
    expect([one, tuesdays, following].map(({ entries }) => entries.map(({ id }) => id).join())).toEqual([
      'day09',
      'day09,day16',
      'day09,day11,day16,day18',
    ]);
    expect(scopesOf(entryById(tables, 'day18'), tables)).toHaveLength(1);
  });

  it('gives new hours to all that follow, and moves a plan with its event', () => {
    const after = edited(following, { start: '2027-03-09T17:00', end: '2027-03-09T18:30' });
    expect(hours(after)).toEqual([
      '02T18:00-19:00',
      '04T18:00-19:00',
      '09T17:00-18:30',
      '11T17:00-18:30',
      '16T17:00-18:30',
      '18T17:00-18:30',
    ]);
    expect(after.plans.get('day16')).toMatchObject({
      startTime: '17:00',
      targetMinutes: 90,
      title: 'Press break',
    });
    expect(after.events.get('day16')).toMatchObject({ start: '2027-03-16T17:00', end: '2027-03-16T18:30' });
  });

  it('moves Tuesdays to Wednesday and leaves Thursdays', () => {
    const after = edited(following, { start: '2027-03-10T18:00', end: '2027-03-10T19:00' });
    expect(hours(after).slice(2)).toEqual([
      '10T18:00-19:00',
      '11T18:00-19:00',
      '17T18:00-19:00',
      '18T18:00-20:00',
    ]);
  });

  it('keeps what was set on one practice when something else changes', () => {
    const after = edited(following, { locationId: 'park' });
    expect(hours(after)).toEqual(hours(tables));
    expect(after.events.get('day18')).toMatchObject({ title: 'Scrimmage', locationId: 'park' });
    expect(edited(one, { locationId: 'park' }).events.get('day11').locationId).toBeNull();
  });

  it('cancels and deletes an event together with its plan', () => {
    const cancelled = afterEdits(
      tables,
      updateEntries(tuesdays.entries, () => ({ cancelled: true }), tables),
    );
    expect(
      [...cancelled.events.values(), ...cancelled.plans.values()]
        .filter((record) => record.cancelled)
        .map(({ id }) => id),
    ).toEqual(['day09', 'day16', 'day16']);
    const deleted = afterEdits(tables, deleteEntries(following.entries));
    expect([...deleted.events.keys(), ...deleted.plans.keys()]).toEqual(['day02', 'day04']);
  });
});
