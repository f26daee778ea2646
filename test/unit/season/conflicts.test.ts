import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { make } from '@/test/support/records';
import { onMarch12, scheduleOf } from '@/test/unit/season/schedule-fixtures';
import { clashesWith, conflictedIds } from '@/utils/season/conflicts';
import { monthMarks } from '@/utils/season/month-marks';
import { ALL_DATES, entriesBetween, entryById } from '@/utils/season/schedule';
import { datePart, plusMinutes, timePart } from '@/utils/wall-clock';

function notesOnGame(...others) {
  const tables = scheduleOf(
    onMarch12('Game', '18:00', '20:00', { locationId: 'gym', area: 'Court 1' }),
    ...others,
  );
  return clashesWith([entryById(tables, 'Game')], tables).map(
    ({ isConflict, message }) => `${isConflict ? 'red' : 'orange'}: ${message}`,
  );
}

describe('what a game at 18:00–20:00 clashes with', () => {
  const other = (fields) => onMarch12('Other', '19:00', '20:30', { type: 'practice', ...fields });
  const juniors = (fields) => other({ seasonId: 'juniors', ...fields });
  const allDay = (type) => onMarch12('Other', '00:00', '23:59', { type, allDay: true });
  const plan = (fields) =>
    make('plans', 'plan', { title: 'Other', date: '2027-03-12', startTime: '17:30', ...fields });
  const RED = ['red: Clashes with Other'];
  const RED_AT_GYM = ['red: Clashes with Other (Juniors) at Main gym'];
  const ORANGE = ['orange: Same time as Other (Juniors)'];

  it.each([
    ['an overlap in its season, anywhere', other({ locationId: 'park' }), RED],
    ['an event that only touches it', onMarch12('Other', '20:00', '21:00'), []],
    ['a canceled event', other({ cancelled: true }), []],
    ['an all-day competition', allDay('competition'), RED],
    ['any other all-day event', allDay('other'), []],
    ['another team in the whole gym', juniors({ locationId: 'gym' }), RED_AT_GYM],
    ['another team on its court', juniors({ locationId: 'gym', area: ' court 1' }), RED_AT_GYM],
    ['another team on the next court', juniors({ locationId: 'gym', area: 'Court 2' }), ORANGE],
    ['another team elsewhere', juniors({ locationId: 'park' }), ORANGE],
    ['a plan without a season', plan(), RED],
    ['a plan whose season was deleted', plan({ seasonId: 'gone' }), RED],
    ['an event whose season was deleted', other({ seasonId: 'gone', locationId: 'gym' }), []],
  ])('%s', (_, creation, expected) => expect(notesOnGame(creation)).toEqual(expected));

  it('counts an event and its plan once, at the time of the plan', () => {
    const event = onMarch12('plan', '18:00', '19:00', { type: 'practice' });
    expect(notesOnGame(event, plan({ seasonId: 'season' }))).toEqual(RED);
    expect(notesOnGame(event, plan({ seasonId: 'season', date: '2027-03-20' }))).toEqual([]);
  });

  it('puts conflicts before notes', () => {
    expect(notesOnGame(onMarch12('Early', '17:00', '19:00', { seasonId: 'juniors' }), other())).toEqual([
      ...RED,
      'orange: Same time as Early (Juniors)',
    ]);
  });
});

it('marks a tournament red when its clash falls in the next month', () => {
  const tables = scheduleOf(
    make('events', 'cup', { start: '2027-03-31T00:00', end: '2027-04-01T23:59', allDay: true }),
    make('plans', 'plan', { date: '2027-04-01' }),
    onMarch12('elsewhere', '10:00', '11:00', { seasonId: 'juniors' }),
  );
  expect([...monthMarks(tables, 'season', '2027-03-01')]).toEqual([
    ['2027-03-31', { types: ['competition'], hasConflict: true }],
  ]);
});

describe('against a brute-force check of every pair', () => {
  const rarely = constantFrom(false, false, false, false, true);
  const sketches = array(
    record({
      slot: integer({ min: 0, max: 100 }),
      minutes: constantFrom(0, 30, 60, 90, 240, 600),
      seasonId: constantFrom('season', 'season', 'juniors', 'juniors', null),
      type: constantFrom('practice', 'competition', 'other'),
      locationId: constantFrom(null, 'gym', 'gym', 'park'),
      area: constantFrom('', 'Court 1', 'court 1', 'Court 2'),
      allDay: rarely,
      cancelled: rarely,
    }),
    { maxLength: 30, size: 'max' },
  );

  function creationOf({ slot, minutes, ...fields }, index) {
    const start = plusMinutes('2027-03-30T18:00', slot * 30);
    const end = plusMinutes(start, minutes);
    if (!fields.seasonId)
      return make('plans', `p${index}`, {
        ...fields,
        date: datePart(start),
        startTime: timePart(start),
        targetMinutes: minutes || 1,
      });
    const times = fields.allDay
      ? { start: `${datePart(start)}T00:00`, end: `${datePart(end)}T23:59` }
      : { start, end };
    return make('events', `e${index}`, { ...fields, ...times });
  }

  function verdict(a, b) {
    if (a === b || [a, b].some((entry) => entry.cancelled || (entry.allDay && entry.type !== 'competition')))
      return null;
    const instant = (moment) => Date.parse(`${moment}Z`);
    if (!(instant(a.start) < instant(b.end) && instant(b.start) < instant(a.end))) return null;
    if (a.seasonId === b.seasonId || !a.seasonId || !b.seasonId) return 'red';
    const areApart = a.area && b.area && a.area.toLowerCase() !== b.area.toLowerCase();
    return a.locationId && a.locationId === b.locationId && !areApart ? 'red' : 'orange';
  }

  it('the sweep, the notes and the month all agree', () => {
    assert(
      property(sketches, (list) => {
        const tables = scheduleOf(list.map(creationOf));
        const entries = entriesBetween(tables, ALL_DATES);
        const red = entries.filter((a) => entries.some((b) => verdict(a, b) === 'red'));
        expect(entries).toHaveLength(list.length);
        expect(conflictedIds(entries)).toEqual(new Set(red.map(({ id }) => id)));

        for (const entry of entries) {
          const found = clashesWith([entry], tables).map(({ other, isConflict }) => [
            other.id,
            isConflict ? 'red' : 'orange',
          ]);
          const expected = entries
            .map((other) => [other.id, verdict(entry, other)])
            .filter(([, color]) => color);
          expect(Object.fromEntries(found)).toEqual(Object.fromEntries(expected));
        }

        const isRedOn31st = red.some(
          ({ seasonId, start, end }) =>
            seasonId !== 'juniors' &&
            start < '2027-04' &&
            (end > '2027-03-31T00:00' || start >= '2027-03-31'),
        );
        expect(monthMarks(tables, 'season', '2027-03-01').get('2027-03-31')?.hasConflict ?? false).toBe(
          isRedOn31st,
        );
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});
