import { describe, expect, test } from 'vitest';
import { make, tablesOf } from '@/test/support/records';
import { headcount, withStates } from '@/utils/team/attendance';
import { historyOf, percentIn, rollCalls, talliesByAthlete } from '@/utils/team/season-attendance';

describe('a board', () => {
  const out = { athleteId: 'maya', state: 'out', changedAt: 100 };

  test.each([
    ['no tap', [], 'out'],
    ['a tap that is not saved yet', [{ state: 'in' }], 'in'],
    ['a saved tap that the listener has yet to bring', [{ state: 'in', savedAt: 101 }], 'in'],
    ['a saved tap that a family has since changed', [{ state: 'in', savedAt: 99 }], 'out'],
    ['a tap that clears the answer', [{ state: null }], null],
  ])('with %s', (_what, taps, state) => {
    const marks = taps.map((tap) => ({ athleteId: 'maya', ...tap }));
    expect(withStates([{ id: 'maya' }], [out], marks)).toEqual([{ id: 'maya', state }]);
  });

  test('counts only the athletes linked now', () => {
    const answers = [out, { athleteId: 'left', state: 'in', changedAt: 1 }];
    expect(headcount(withStates([{ id: 'maya' }, { id: 'zoe' }], answers, []))).toEqual({
      in: 0,
      out: 1,
      unknown: 1,
    });
  });
});

describe('a season', () => {
  const tables = tablesOf(
    make('seasons', 'season', { rosterGroupIds: ['varsity'] }),
    make('seasons', 'other'),
    make('events', 'unplanned', { type: 'practice' }),
    make('events', 'game'),
    make('plans', 'planned', { seasonId: 'season', date: '2027-02-01', rosterGroupIds: ['guards'] }),
    make('plans', 'canceled', { seasonId: 'season', cancelled: true }),
    make('plans', 'elsewhere', { seasonId: 'other' }),
    make('plans', 'loose', { date: '2027-04-01' }),
    make('plans', 'lastYear', { date: '2026-04-01' }),
  );
  const everyId = [...tables.events.keys(), ...tables.plans.keys(), 'deleted'];
  const answers = everyId.map((planId) => ({
    planId,
    athleteId: 'maya',
    state: planId === 'loose' ? 'out' : 'in',
  }));
  const calls = rollCalls(answers, tables, tables.seasons.get('season'));

  test('holds its own practices and the seasonless ones within its dates, oldest first', () => {
    expect(calls.map(({ id }) => id)).toEqual(['planned', 'unplanned', 'loose']);
    expect(rollCalls(answers, tables, undefined).map(({ id }) => id)).toEqual(['lastYear', 'loose']);
  });

  test('gives a percentage of the answers given, and none without any', () => {
    const tally = talliesByAthlete(calls).get('maya');
    expect([tally, percentIn([tally]), percentIn([])]).toEqual([{ in: 2, out: 1 }, 67, null]);
  });

  test("counts an athlete as unknown only at their own groups' practices", () => {
    expect(historyOf('zoe', ['varsity'], calls)).toMatchObject([{ id: 'unplanned', state: null }]);
    expect(historyOf('maya', [], calls).map(({ state }) => state)).toEqual(['out', 'in', 'in']);
  });
});
