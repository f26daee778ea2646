import { asRecord, make } from '@/test/support/records';

export const briefOf = (values = {}) => ({
  scope: 'plan',
  sport: 'Basketball',
  ageGroup: 'U14',
  minutes: 60,
  tags: [],
  playerCount: 12,
  ...values,
});

export const ownDrill = (id, fields = {}) => asRecord(make('drills', id, { name: `Drill ${id}`, ...fields }));

export const QUIET_SEASON = {
  phase: null,
  focusOfTheDay: [],
  openObjectives: [],
  lowestRatedSkills: [],
  daysToCompetition: null,
};

/** A block of a model's answer that holds a new drill. */
export const writtenBlock = (drill = {}, minutes = 10) => ({
  drillId: null,
  minutes,
  reason: 'They need to pass under pressure.',
  newDrill: {
    name: 'Wing entry',
    kind: 'drill',
    intensity: 2,
    description: 'Set-up: Pairs.',
    coachingPoints: ['Show a target hand.'],
    equipment: ['6 balls'],
    tags: ['Passing'],
    area: 'half',
    diagram: 'step The entry pass\nA1 at top with ball\nA2 at right-wing\nA1 pass A2',
    ...drill,
  },
});

export function seeded(seed) {
  let state = seed * 7_919_773;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}
