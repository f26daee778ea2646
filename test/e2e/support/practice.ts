import { STARTER_DRILLS } from '@/content/drills';
import { expect } from '@/test/e2e/support/test';
import { blocksOf, make } from '@/test/support/records';
import { newStation } from '@/utils/practice/stations';
import { localDate, plusDays } from '@/utils/wall-clock';

const TODAY = localDate();
export const NAMES = ['Ava', 'Ben', 'Cleo', 'Dev', 'Elena', 'Finn', 'Gia', 'Hugo'];

/** The instant that many minutes after the practice's scheduled start, 10:00 today. */
export const minute = (count) => new Date(`${TODAY}T10:00`).getTime() + count * 60_000;

const { steps, court } = STARTER_DRILLS.find(({ sport, kind }) => sport === 'Basketball' && kind === 'drill');

/** A 40-minute plan with the id "plan", in a season, with a roster. */
export const practiceRecords = (planFields = {}, groupId = null) => [
  make('seasons', 'season', { groupId, startDate: plusDays(TODAY, -30), endDate: plusDays(TODAY, 60) }),
  ...NAMES.map((name) => make('athletes', name, { name, jersey: '' })),
  make('rosterGroups', 'team', { athleteIds: NAMES }),
  make('drills', 'zigzag', {
    groupId,
    name: 'Zigzag relay',
    steps,
    court,
    tags: ['dribbling'],
    players: { min: 6, max: 20 },
    coachingPoints: ['Keep the ball below your knees.', 'Change pace at every cone.', 'Eyes up.'],
    equipment: ['4 cones', '1 ball per player'],
  }),
  make('plans', 'plan', {
    groupId,
    seasonId: 'season',
    date: TODAY,
    startTime: '10:00',
    targetMinutes: 40,
    rosterGroupIds: ['team'],
    focusTags: ['dribbling', 'passing'],
    blocks: blocksOf(
      { kind: 'warmup', minutes: 8 },
      { title: 'Zigzag relay', minutes: 15, drillId: 'zigzag' },
      {
        minutes: 12,
        stations: [
          newStation({ title: 'Layups', coach: 'Dana', area: 'Far basket' }),
          newStation({ title: 'Free throws' }),
        ],
      },
      { kind: 'cooldown', minutes: 5 },
    ),
    ...planFields,
  }),
];

export async function markIn(coach, names) {
  for (const athleteId of names)
    await coach.call('correctAttendance', { ownerId: coach.uid, planId: 'plan', athleteId, state: 'in' });
}

export async function expectCountdown(page, title, digits) {
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(digits);
}
