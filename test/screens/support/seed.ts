import { asRecord, blocksOf, make } from '@/test/support/records';
import { recordPath } from '@/utils/edits/records';
import { publicPlan } from '@/utils/share/public-plan';
import { auth, backend, USER } from './firebase';

export const TODAY = '2027-03-09';
export const SHARE_CODE = 'K7M2QX';

const LOCATION = make('locations', 'gym');
const DRILL = make('drills', 'drill', {
  coachingPoints: ['Cut hard after the pass'],
  tags: ['passing'],
  players: { min: 6, max: 12 },
});
const ATHLETES = [make('athletes', 'maya'), make('athletes', 'zoe', { name: 'Zoë Laurent', jersey: '9' })];
const PLAN = make('plans', 'plan', {
  date: TODAY,
  startTime: '18:00',
  targetMinutes: 30,
  seasonId: 'season',
  locationId: 'gym',
  rosterGroupIds: ['varsity'],
  blocks: blocksOf(
    { kind: 'warmup', title: 'Layup lines', minutes: 10 },
    { title: 'Passing pairs', minutes: 20, drillId: 'drill' },
  ),
});

function makePractice(id, date) {
  const times = { start: `${date}T18:00`, end: `${date}T18:30` };
  return make('events', id, {
    type: 'practice',
    title: 'Practice',
    planId: id,
    seriesId: 'weekly',
    ...times,
  });
}

const CLUB_RECORDS = [
  LOCATION,
  DRILL,
  PLAN,
  ...ATHLETES,
  make('rosterGroups', 'varsity', { athleteIds: ['maya', 'zoe'] }),
  make('seasons', 'season', { rosterGroupIds: ['varsity'] }),
  make('phases', 'phase'),
  make('objectives', 'objective'),
  make('focusAreas', 'focus', { date: TODAY, text: 'Outlet passes' }),
  make('ratings', 'rating', { date: '2027-03-02' }),
  make('events', 'game'),
  makePractice('plan', TODAY),
  makePractice('next', '2027-03-16'),
];

const STARTER_DRILLS = [
  make('drills', 'tag', { name: 'Dribble tag', kind: 'warmup', intensity: 1 }),
  make('drills', 'weave', { name: 'Three-player weave' }),
  make('drills', 'scrimmage', { name: 'Half-court scrimmage', kind: 'game' }),
  make('drills', 'stretch', { name: 'Circle stretch', kind: 'cooldown', intensity: 1 }),
].map(({ id, fields }) => ({ ...fields, id }));

const COURSE = {
  id: 'basics',
  level: 'Foundation',
  position: 1,
  title: 'Practice basics',
  summary: 'How to plan an hour.',
  lessons: [
    {
      id: 'goal',
      title: 'Pick one goal',
      body: '## Start small\n\nOne goal is **enough**.\n\n- Name it\n\n| Block | Minutes |\n|---|---|\n| Warmup | 10 |',
      minutes: 2,
      tool: 'plans',
    },
  ],
};

export function seedRecord(creation) {
  backend.server.put(recordPath(USER.uid, creation.kind, creation.id), asRecord(creation, USER.uid));
}

function seedContent(kind, items) {
  for (const item of items) backend.server.put(`${kind}/${item.id}`, item);
  backend.server.put(`contentVersions/${kind}`, { id: kind, version: '1' });
}

function seedAttendance(athleteId, state) {
  const id = `plan_${athleteId}`;
  const fields = { ownerId: USER.uid, seasonId: 'season', planId: 'plan', athleteId, state, changedAt: 1 };
  backend.server.put(recordPath(USER.uid, 'attendance', id), { id, ...fields });
}

function seedCoachGroup() {
  backend.server.put('coachGroups/staff', {
    id: 'staff',
    name: 'Varsity staff',
    ownerId: USER.uid,
    memberIds: [USER.uid, 'marcus'],
    memberNames: { [USER.uid]: 'Sam', marcus: 'Marcus Bell' },
  });
  const invite = { inviteCode: 'ABCD2345', groupId: 'staff', ownerId: USER.uid };
  backend.server.put(`invites/${invite.inviteCode}`, { id: invite.inviteCode, ...invite });
}

/** A signed-in coach who has a profile and no other record. */
export function seedEmptyAccount() {
  auth.currentUser = USER;
  seedRecord(make('coaches', USER.uid));
}

/** Makes `getSharedPlan` return the club's plan. */
export function seedSharedPlan() {
  const linked = {
    location: asRecord(LOCATION),
    drills: [asRecord(DRILL)],
    athletes: ATHLETES.map((athlete) => asRecord(athlete)),
  };
  backend.callables.getSharedPlan = jest.fn(() => publicPlan(asRecord(PLAN), linked));
}

/** A signed-in coach in mid-season, with a practice on `TODAY`. */
export function seedClub() {
  seedEmptyAccount();
  CLUB_RECORDS.forEach(seedRecord);
  seedAttendance('maya', 'in');
  seedAttendance('zoe', 'out');
  seedCoachGroup();
  seedContent('starterDrills', STARTER_DRILLS);
  seedContent('courses', [COURSE]);
  seedSharedPlan();
}
