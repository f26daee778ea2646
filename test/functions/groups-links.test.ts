import { beforeEach, expect, test } from 'vitest';
import { newCoach, newGroup } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { changeRecord, deleteRecord, updateRecord } from '@/utils/edits/changes';
import { linkedDrillIds } from '@/utils/plan/blocks';
import { updateBlock } from '@/utils/plan/plan-changes';

const LINKED = [
  'athletes/maya',
  'athletes/zoe',
  'drills/atStation',
  'drills/borrowed',
  'locations/arena',
  'locations/gym',
  'rosterGroups/juniors',
  'rosterGroups/varsity',
];

const stations = (...drillIds) =>
  drillIds.map((drillId, index) => ({ id: `s${index}`, title: '', drillId, coach: '', area: '' }));

let owner, member, groupId;

const links = async () =>
  (await member.call('getGroupLinks', { groupId })).map(({ kind, record }) => `${kind}/${record.id}`).sort();

beforeEach(async () => {
  [owner, member] = await Promise.all([newCoach(), newCoach()]);
  groupId = await newGroup(owner, member);
  const otherGroupId = await newGroup(owner);
  const blocks = blocksOf(
    { drillId: 'shared' },
    { drillId: 'borrowed' },
    { stations: stations('atStation', null) },
  );
  await owner.seed(
    ['gym', 'arena', 'home'].map((id) => make('locations', id)),
    ['maya', 'zoe', 'trialist'].map((id) => make('athletes', id)),
    make('rosterGroups', 'varsity', { athleteIds: ['maya'] }),
    make('rosterGroups', 'juniors', { athleteIds: ['maya', 'zoe'] }),
    make('rosterGroups', 'tryouts', { athleteIds: ['trialist'] }),
    make('drills', 'shared', { groupId }),
    ['borrowed', 'ofOtherGroup'].map((id) => make('drills', id, { groupId: otherGroupId })),
    ['atStation', 'private'].map((id) => make('drills', id)),
    make('plans', 'plan', { groupId, locationId: 'gym', rosterGroupIds: ['varsity'], blocks }),
    make('plans', 'own', {
      locationId: 'home',
      rosterGroupIds: ['tryouts'],
      blocks: blocksOf({ drillId: 'private' }),
    }),
    make('seasons', 'season', { groupId, rosterGroupIds: ['juniors'] }),
    make('seasons', 'ownSeason', { rosterGroupIds: ['tryouts'] }),
    make('events', 'game', { locationId: 'arena' }),
  );
});

test("a member gets what the group's plans and seasons link to, and nothing else or deleted", async () => {
  expect(await links()).toEqual(LINKED);
  await owner.edit([deleteRecord('locations', 'gym'), updateRecord('seasons', 'season', { groupId: null })]);
  expect(await links()).toEqual([
    'athletes/maya',
    'drills/atStation',
    'drills/borrowed',
    'rosterGroups/varsity',
  ]);
});

test("another coach's ids in a plan bring nothing of theirs, and that coach gets nothing", async () => {
  const other = await newCoach();
  await other.seed(make('locations', 'theirs'), make('drills', 'theirs'), make('rosterGroups', 'theirs'));
  const pasted = {
    locationId: 'theirs',
    rosterGroupIds: ['theirs'],
    blocks: blocksOf({ drillId: 'theirs' }),
  };
  expect(await owner.edit(make('plans', 'pasted', { groupId, ...pasted }))).toHaveProperty('revs');

  expect(await links()).toEqual(LINKED);
  await expect(other.call('getGroupLinks', { groupId })).rejects.toMatchObject({ reason: 'denied' });
});

test('a removed member gets no links', async () => {
  await owner.call('removeMember', { groupId, memberId: member.uid });
  await expect(links()).rejects.toMatchObject({ reason: 'denied' });
});

test.each([
  ['a private location', () => updateRecord('plans', 'plan', { locationId: 'home' })],
  ['a private location in a new plan', () => make('plans', 'new', { groupId, locationId: 'home' })],
  ['a private roster group', () => updateRecord('plans', 'plan', { rosterGroupIds: ['tryouts'] })],
  ['a private season', () => updateRecord('plans', 'plan', { seasonId: 'ownSeason' })],
])('a member cannot widen what the group reads by linking %s', async (_what, change) => {
  expect(await member.edit(change(), owner.uid)).toMatchObject({
    refusal: { reason: 'denied', message: expect.stringContaining("isn't in its coach group") },
  });
  expect(await links()).toEqual(LINKED);
});

test.each([
  ['a private drill', 'private', { drillId: 'private' }],
  ['a private drill at a station', 'private', { stations: stations('atStation', 'private') }],
  ["another group's drill", 'ofOtherGroup', { drillId: 'ofOtherGroup' }],
])("a member's link to %s is cleared", async (_name, drillId, values) => {
  expect(await member.edit(updateBlock('plan', 'b3', values), owner.uid)).toHaveProperty('revs');
  expect(linkedDrillIds(await owner.read('plans', 'plan'))).not.toContain(drillId);
  expect(await links()).toEqual(LINKED);
});

test("a member restores a removed block that held the group's only link to its drill", async () => {
  const { b2: block } = (await owner.read('plans', 'plan')).blocks;
  const path = ['blocks', 'b2'];
  await member.edit(changeRecord('plans', 'plan', [{ op: 'unset', path }]), owner.uid);
  await member.edit(changeRecord('plans', 'plan', [{ op: 'set', path, value: block }]), owner.uid);
  expect((await owner.read('plans', 'plan')).blocks.b2).toEqual({ ...block, drillId: null });
});

test('a member may link what the group reads already, as a duplicate does', async () => {
  const { blocks } = await owner.read('plans', 'plan');
  const copy = make('plans', 'copy', {
    groupId,
    blocks,
    locationId: 'arena',
    seasonId: 'season',
    rosterGroupIds: ['juniors'],
  });
  expect(await member.edit(copy, owner.uid)).toHaveProperty('revs');
});

test('a refused link spares its batch, and a resent one stays applied though the group has lost it', async () => {
  const edits = ['gym', 'home', 'arena'].map((locationId) => ({
    id: locationId,
    ownerId: owner.uid,
    changes: [updateRecord('plans', 'plan', { locationId })],
  }));
  const send = () => member.call('commitEdits', { coachId: member.uid, edits });
  const outcomes = await send();
  expect(outcomes.map((outcome) => [outcome.editId, 'revs' in outcome])).toEqual([
    ['gym', true],
    ['home', false],
    ['arena', true],
  ]);
  expect(await send()).toEqual(outcomes);
});

test.each([
  ['location', 'locations', () => updateRecord('plans', 'plan', { locationId: 'future' })],
  ['drill', 'drills', () => updateBlock('plan', 'b1', { drillId: 'future' })],
  [
    "station's drill",
    'drills',
    () => updateBlock('plan', 'b3', { stations: stations('atStation', 'future') }),
  ],
])(
  "a member's link to a missing %s doesn't expose a later record with that id",
  async (_name, kind, change) => {
    await member.edit(change(), owner.uid);
    await owner.seed(make(kind, 'future'));
    expect(await links()).not.toContain(`${kind}/future`);
  },
);

test("a member's link to a deleted drill is cleared, and the rest of the edit is saved", async () => {
  await owner.seed(make('drills', 'deleted', { groupId }));
  await owner.edit(deleteRecord('drills', 'deleted'));
  await member.edit(updateBlock('plan', 'b2', { drillId: 'deleted', title: 'Layups' }), owner.uid);
  expect((await owner.read('plans', 'plan')).blocks.b2).toMatchObject({ drillId: null, title: 'Layups' });
});

test('a member may link a drill that a later change of the same edit creates', async () => {
  await member.edit(
    [updateBlock('plan', 'b1', { drillId: 'new' }), make('drills', 'new', { groupId })],
    owner.uid,
  );
  expect((await owner.read('plans', 'plan')).blocks.b1.drillId).toBe('new');
});
