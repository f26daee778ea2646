import { describe, expect, it } from 'vitest';
import { blocksOf, make, tablesOf } from '@/test/support/records';
import { afterEdits, errorsOf } from '@/test/unit/season/schedule-fixtures';
import { objectiveProgress, workOn } from '@/utils/season/objectives';
import {
  rateSkill,
  ratingSchemaApartFrom,
  renameSkill,
  suggestedSkills,
  trackedSkills,
} from '@/utils/season/skills';
import { minutesByTag, timeBesideAims, weeklyLoad } from '@/utils/season/time-spent';

const skillsIn = (tables) => trackedSkills([...tables.ratings.values()]);

describe('ratings', () => {
  const rate = (name, day, rating) =>
    rateSkill('season', { name, category: 'skill' }, `2027-03-${day}`, rating);
  const rated = afterEdits(tablesOf(), [
    rate(' passing', 12, 2),
    rate('Passing', 12, 4),
    rate('Passing', 10, 1),
  ]);
  const summary = (tables) =>
    skillsIn(tables).map(({ name, category, history }) => [
      name,
      category,
      ...history.map(({ rating }) => rating),
    ]);

  it('keeps one per skill per date, and the later wins', () => {
    expect(summary(rated)).toEqual([['Passing', 'skill', 1, 4]]);
  });

  it.each(['Ball movement', 'PASSING'])('follow their skill when it is renamed %s', (name) => {
    const edits = renameSkill(skillsIn(rated)[0], { name, category: 'tactic' });
    expect(summary(afterEdits(rated, edits))).toEqual([[name, 'tactic', 1, 4]]);
  });

  it('neither suggests nor accepts a skill that is tracked already', () => {
    const suggested = Object.fromEntries(
      suggestedSkills('Basketball', skillsIn(rated)).map(({ name, category }) => [name, category]),
    );
    expect(suggested).toMatchObject({ Shooting: 'skill', 'Team offense': 'tactic', Agility: 'athletic' });
    expect(suggested).not.toHaveProperty('Passing');
    expect(
      errorsOf(ratingSchemaApartFrom(skillsIn(rated)), make('ratings', 'new', { name: 'passing ' }).fields),
    ).toEqual({ name: 'You already track this.' });
  });
});

describe('where the time went', () => {
  const station = (id, drillId) => ({ id, drillId, title: '', coach: '', area: '' });
  const tables = tablesOf(
    make('drills', 'layups', { tags: ['Shooting', 'footwork'] }),
    make('plans', 'friday', {
      date: '2027-03-12',
      focusTags: ['passing'],
      blocks: blocksOf(
        { minutes: 60, intensity: 1 },
        { minutes: 30, drillId: 'layups' },
        { minutes: 20, intensity: 3, stations: [station('a', 'layups'), station('b', null)] },
      ),
    }),
    make('plans', 'sunday', { date: '2027-03-14', focusTags: ['defense'], blocks: blocksOf({ minutes: 5 }) }),
    make('plans', 'off', {
      date: '2027-03-12',
      cancelled: true,
      focusTags: ['defense'],
      blocks: blocksOf({ minutes: 90 }),
    }),
    make('ratings', 'r1', { name: 'Defense', rating: 2 }),
    make('ratings', 'r2', { name: 'Passing', rating: 2 }),
    make('ratings', 'r3', { name: 'Speed', rating: 5 }),
    make('objectives', 'boards', { title: 'Own the boards' }),
    make('objectives', 'handles', { title: 'Dribbling with both hands', status: 'achieved' }),
    make('objectives', 'zone', { status: 'dropped' }),
    make('focusAreas', 'f1', { text: 'Rebounding', objectiveId: 'boards' }),
    make('focusAreas', 'f2', { text: 'Boxing out', objectiveId: 'boards', date: '2027-03-20' }),
  );
  const [plans, objectives, focusAreas] = [tables.plans, tables.objectives, tables.focusAreas].map(
    (table) => [...table.values()],
  );

  it('puts a weak skill and an objective that get little time first', () => {
    const rows = timeBesideAims(minutesByTag(plans, tables.drills), {
      sport: 'Basketball',
      skills: skillsIn(tables),
      objectives,
      focusAreas,
    });
    expect(rows.map(({ name, minutes, isNeglected }) => [name, minutes, isNeglected])).toEqual([
      ['Defense', 5, true],
      ['Rebounding', 0, true],
      ['Passing', 70, false],
      ['Footwork', 40, false],
      ['Shooting', 40, false],
      ['Speed', 0, false],
    ]);
    expect(rows[1].objectives).toEqual(['Own the boards']);
  });

  it("adds up each week by intensity, from the device's first weekday", () => {
    expect(weeklyLoad(plans, 1)).toEqual([
      { startDate: '2027-03-08', minutesByIntensity: [60, 35, 20], minutes: 115 },
    ]);
    expect(weeklyLoad(plans, 0).map(({ minutes }) => minutes)).toEqual([110, 5]);
  });

  it('leaves dropped objectives out of progress, and counts the work on each', () => {
    expect(objectiveProgress(objectives)).toEqual({ achieved: 1, total: 2, share: 0.5 });
    expect(objectiveProgress([]).share).toBe(0);
    expect(workOn('boards', focusAreas, plans, '2027-03-12')).toEqual({ days: 2, daysDone: 1, minutes: 110 });
  });
});
