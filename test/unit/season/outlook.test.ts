import { describe, expect, it } from 'vitest';
import { asRecord, make } from '@/test/support/records';
import { onMarch12, scheduleOf } from '@/test/unit/season/schedule-fixtures';
import { tagsSchema } from '@/types/fields';
import { agendaOn } from '@/utils/season/agenda';
import { tagsForFocus } from '@/utils/season/focus-tags';
import { focusOn, phaseOn } from '@/utils/season/outlook';
import { practiceSeed } from '@/utils/season/practice-seed';
import { entryById } from '@/utils/season/schedule';

describe('focus', () => {
  const phases = [
    make('phases', 'camp', { startDate: '2027-01-20', endDate: '2027-01-25', focus: 'Defense' }),
    make('phases', 'january', { focus: 'Fitness' }),
  ].map((creation) => asRecord(creation));
  const areas = [asRecord(make('focusAreas', 'area', { date: '2027-01-10' }))];

  it('stands until another is set or a phase with its own begins', () => {
    const dates = ['2026-12-31', '2027-01-09', '2027-01-10', '2027-01-19', '2027-01-20'];
    expect(dates.map((date) => focusOn(areas, phases, date)?.text)).toEqual([
      undefined,
      'Fitness',
      'Passing',
      'Passing',
      'Defense',
    ]);
    expect(['2027-01-25', '2027-01-26'].map((date) => phaseOn(phases, date).id)).toEqual(['camp', 'january']);
  });

  it('becomes tags that a plan accepts', () => {
    expect(tagsForFocus('Quick passing, Defense', 'Basketball')).toEqual([
      'passing',
      'defense',
      'quick passing',
    ]);
    expect(tagsForFocus('Bypassing the press', 'Basketball')).toEqual(['bypassing the press']);
    expect(
      tagsSchema.parse(tagsForFocus(`${'long words '.repeat(9)}, ${'x'.repeat(60)},,`, 'Rowing')),
    ).toHaveLength(2);
  });
});

it("seeds a practice's plan with its date, place, length, roster groups and focus", () => {
  const tables = scheduleOf(
    make('seasons', 'season', { groupId: 'staff', rosterGroupIds: ['varsity'] }),
    onMarch12('Practice', '19:00', '20:30', { type: 'practice', locationId: 'gym', area: 'Court 2' }),
    make('focusAreas', 'ours'),
    make('focusAreas', 'theirs', { seasonId: 'juniors', text: 'Shooting' }),
  );
  expect(practiceSeed(entryById(tables, 'Practice'), tables.seasons.get('season'), tables)).toMatchObject({
    id: 'Practice',
    ownerId: 'coach',
    fields: {
      seasonId: 'season',
      groupId: 'staff',
      date: '2027-03-12',
      startTime: '19:00',
      targetMinutes: 90,
      locationId: 'gym',
      area: 'Court 2',
      rosterGroupIds: ['varsity'],
      focusTags: ['passing'],
    },
  });
});

describe("Home's agenda", () => {
  const plan = (id, date, fields = {}) => make('plans', id, { date, ...fields });
  const ids = (entries) => entries.map(({ id }) => id);

  it("holds today's practices of every team, in order", () => {
    const agenda = agendaOn(
      scheduleOf(
        plan('evening', '2027-03-12'),
        plan('off', '2027-03-12', { cancelled: true }),
        plan('lastNight', '2027-03-11', { startTime: '23:30' }),
        plan('soon', '2027-03-18'),
        plan('later', '2027-03-19'),
        onMarch12('morning', '09:00', '10:00', { type: 'practice', seasonId: 'juniors' }),
      ),
      '2027-03-12',
    );
    expect([agenda.practices, agenda.cancelledToday, agenda.week].map(ids)).toEqual([
      ['morning', 'evening'],
      ['off'],
      ['morning', 'evening', 'soon'],
    ]);
  });

  it("leads with the next practice once today's is done", () => {
    const tables = scheduleOf(
      plan('done', '2027-03-12', { status: 'done' }),
      plan('next', '2027-04-01'),
      plan('after', '2027-04-02'),
    );
    expect(ids(agendaOn(tables, '2027-03-12').practices)).toEqual(['next', 'done']);
  });

  it('keeps a tournament under way as the next competition, and passes over a canceled one', () => {
    const game = (id, from, to, fields = {}) =>
      make('events', id, { start: `2027-03-${from}T10:00`, end: `2027-03-${to}T16:00`, ...fields });
    const tables = scheduleOf(
      game('final', 27, 27),
      game('off', 20, 20, { cancelled: true }),
      game('cup', 13, 14),
    );
    expect([14, 15, 28].map((day) => agendaOn(tables, `2027-03-${day}`).competition?.id)).toEqual([
      'cup',
      'final',
      undefined,
    ]);
  });
});
