import { beforeEach, expect, test } from 'vitest';
import { editHandlers } from '@/backend/edits/handlers';
import { interleaveBeforeFirstBatch } from '@/test/functions/interleave';
import { admin, newCoach } from '@/test/support/coaches';
import { make } from '@/test/support/records';
import { SEASON_PART_KINDS } from '@/types/records';
import { deleteRecord, updateRecord } from '@/utils/edits/changes';
import { recordPath } from '@/utils/edits/records';

const { db } = await admin();

const ANSWERS = ['alone.maya', 'alone.zoe', 'planned.maya', 'unplanned.maya'];

let coach;

const answers = async (of = coach) =>
  (await of.list('attendance')).map(({ planId, athleteId }) => `${planId}.${athleteId}`);

/** A plan by itself, a scheduled practice with a plan, and one without. */
async function coachWithAnswers() {
  const owner = await newCoach();
  await owner.seed(
    ['maya', 'zoe'].map((id) => make('athletes', id)),
    make('rosterGroups', 'guards', { athleteIds: ['maya'] }),
    make('rosterGroups', 'varsity', { athleteIds: ['maya', 'zoe'] }),
    make('seasons', 'season'),
    SEASON_PART_KINDS.map((kind) => make(kind, 'part')),
    ['planned', 'unplanned'].map((id) => make('events', id, { type: 'practice', planId: id })),
    make('plans', 'alone'),
    make('plans', 'planned', { seasonId: 'season' }),
  );
  for (const id of ANSWERS) {
    const [planId, athleteId] = id.split('.');
    const seasonId = planId === 'alone' ? null : 'season';
    await db
      .doc(recordPath(owner.uid, 'attendance', id))
      .set({ ownerId: owner.uid, seasonId, planId, athleteId, state: 'in', changedAt: 1 });
  }
  return owner;
}

beforeEach(async () => {
  coach = await coachWithAnswers();
});

test("deleting an athlete erases their answers and takes them out of their groups, and no other coach's", async () => {
  const other = await coachWithAnswers();
  const { rev } = await coach.read('rosterGroups', 'varsity');
  await coach.edit(deleteRecord('athletes', 'maya'));

  expect(await answers()).toEqual(['alone.zoe']);
  expect(await coach.list('rosterGroups')).toMatchObject([
    { athleteIds: [] },
    { athleteIds: ['zoe'], rev: rev + 1 },
  ]);
  expect(await coach.read('athletes', 'maya')).not.toHaveProperty('name');
  expect(await answers(other)).toEqual(ANSWERS);
});

test('deleting a plan revokes its code and erases its answers', async () => {
  const codes = await Promise.all(
    ['alone', 'planned'].map((planId) =>
      db.collection('shareCodes').add({ createdBy: coach.uid, planId, active: true }),
    ),
  );
  await coach.edit(deleteRecord('plans', 'alone'));

  expect((await db.getAll(...codes)).map((code) => code.get('active'))).toEqual([false, true]);
  expect(await answers()).toEqual(['planned.maya', 'unplanned.maya']);
});

test.each([
  ['plans', 'events'],
  ['events', 'plans'],
])(
  "a scheduled practice's answers outlast its record in %s, and go with that in %s",
  async (first, second) => {
    await coach.edit(deleteRecord(first, 'planned'));
    expect(await answers()).toEqual(ANSWERS);
    await coach.edit(deleteRecord(second, 'planned'));
    expect(await answers()).toEqual(['alone.maya', 'alone.zoe', 'unplanned.maya']);
  },
);

test('deleting a season deletes its parts and team link, and keeps its plans with their answers', async () => {
  await coach.seed(make('seasons', 'autumn'), make('phases', 'kept', { seasonId: 'autumn' }));
  const link = await db.collection('teamLinks').add({ ownerId: coach.uid, seasonId: 'season' });
  await coach.edit(deleteRecord('seasons', 'season'));

  const parts = await Promise.all(SEASON_PART_KINDS.map((kind) => coach.list(kind)));
  expect(parts.flat()).toMatchObject([{ id: 'kept' }]);
  expect(Object.keys(await coach.read('events', 'part')).sort()).toEqual([
    'deleted',
    'format',
    'id',
    'ownerId',
    'rev',
    'updatedAt',
    'updatedBy',
  ]);
  expect((await link.get()).exists).toBe(false);
  expect(await coach.read('plans', 'planned')).toMatchObject({ deleted: false, seasonId: null });
  expect(await answers()).toEqual(['alone.maya', 'alone.zoe', 'planned.maya']);
  expect(await coach.read('attendance', 'planned.maya')).toMatchObject({ seasonId: null });
});

test('a delete that is undone before it is sent erases nothing', async () => {
  const edits = [deleteRecord('events', 'unplanned'), make('events', 'unplanned', { type: 'practice' })].map(
    (change) => ({ id: change.action, ownerId: coach.uid, changes: [change] }),
  );
  expect(await coach.call('commitEdits', { coachId: coach.uid, edits })).toMatchObject([
    { revs: {} },
    { revs: {} },
  ]);
  expect(await answers()).toEqual(ANSWERS);
});

test('a plan that is moved while its season is being deleted keeps its new season', async () => {
  await coach.seed(make('seasons', 'autumn'));
  const movePlan = () => coach.edit(updateRecord('plans', 'planned', { seasonId: 'autumn' }));
  const context = { db: interleaveBeforeFirstBatch(db, movePlan), uid: coach.uid, clock: Date.now };
  const edits = [{ id: 'delete', ownerId: coach.uid, changes: [deleteRecord('seasons', 'season')] }];
  await editHandlers.commitEdits({ coachId: coach.uid, edits }, context);

  expect(await coach.read('plans', 'planned')).toMatchObject({ seasonId: 'autumn' });
});

test('answers follow a plan that leaves a season in the commit that deletes the season', async () => {
  await coach.seed(make('seasons', 'autumn'));
  await coach.edit([
    updateRecord('plans', 'planned', { seasonId: 'autumn' }),
    deleteRecord('seasons', 'season'),
  ]);
  expect(await coach.read('attendance', 'planned.maya')).toMatchObject({ seasonId: 'autumn' });
});

test("a reused edit id starts no cascade in another coach's records", async () => {
  const stranger = await newCoach();
  const sendEdit = (ownerId, change) =>
    stranger.call('commitEdits', {
      coachId: stranger.uid,
      edits: [{ id: 'reused', ownerId, changes: [change] }],
    });
  // A damaged season reads as missing, as a deleted one does.
  await db.doc(recordPath(coach.uid, 'seasons', 'season')).update({ endDate: 'damaged' });

  await sendEdit(stranger.uid, make('locations', 'gym'));
  await sendEdit(coach.uid, deleteRecord('seasons', 'season'));
  expect(await coach.list('events')).toHaveLength(3);
});
