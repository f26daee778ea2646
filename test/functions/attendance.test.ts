import { beforeEach, expect, test } from 'vitest';
import { newCoach, newGroup, newVisitor } from '@/test/support/coaches';
import { make } from '@/test/support/records';
import { updateRecord } from '@/utils/edits/changes';

let owner, member, groupId;

const mark = (caller, planId, athleteId, state) =>
  caller.call('correctAttendance', { ownerId: owner.uid, planId, athleteId, state });

beforeEach(async () => {
  [owner, member] = await Promise.all([newCoach(), newCoach()]);
  groupId = await newGroup(owner, member);
  const rosterGroupIds = ['varsity'];
  await owner.seed(
    ['maya', 'unlisted'].map((id) => make('athletes', id)),
    make('rosterGroups', 'varsity', { athleteIds: ['maya', 'deleted'] }),
    make('seasons', 'season', { groupId, rosterGroupIds }),
    make('events', 'unplanned', { type: 'practice', planId: 'unplanned' }),
    make('events', 'game'),
    make('plans', 'shared', { groupId, rosterGroupIds }),
    make('plans', 'private', { seasonId: 'season', rosterGroupIds }),
    make('plans', 'unlinked', { rosterGroupIds: ['deleted'] }),
  );
});

test("the latest answer wins, a member's included, and null makes it unknown again", async () => {
  await mark(owner, 'shared', 'maya', 'in');
  const { changedAt } = await mark(member, 'shared', 'maya', 'out');
  expect(await owner.list('attendance')).toEqual([
    { ownerId: owner.uid, seasonId: null, planId: 'shared', athleteId: 'maya', state: 'out', changedAt },
  ]);
  await mark(owner, 'shared', 'maya', null);
  expect(await owner.list('attendance')).toEqual([]);
});

test("a practice with no plan takes its season's athletes, and keeps the answer once planned", async () => {
  await mark(member, 'unplanned', 'maya', 'out');
  await owner.edit(make('plans', 'unplanned', { seasonId: 'season', rosterGroupIds: ['varsity'] }));
  expect(await owner.list('attendance')).toMatchObject([
    { planId: 'unplanned', seasonId: 'season', state: 'out' },
  ]);
});

test('answers follow their plan into a season and out of it', async () => {
  await mark(owner, 'shared', 'maya', 'in');
  await member.edit(updateRecord('plans', 'shared', { seasonId: 'season' }), owner.uid);
  expect(await owner.list('attendance')).toMatchObject([{ seasonId: 'season', state: 'in' }]);
  await owner.edit(updateRecord('plans', 'shared', { seasonId: null }));
  expect(await owner.list('attendance')).toMatchObject([{ seasonId: null, state: 'in' }]);
});

test('only a linked athlete of a practice can be marked', async () => {
  await expect(mark(owner, 'shared', 'unlisted', 'in')).rejects.toThrow("isn't on the list");
  await expect(mark(owner, 'shared', 'deleted', 'in')).rejects.toThrow("isn't on the list");
  await expect(mark(owner, 'unlinked', 'maya', 'in')).rejects.toThrow('Attendance not enabled');
  await expect(mark(owner, 'game', 'maya', 'in')).rejects.toMatchObject({ reason: 'denied' });
  await expect(mark(owner, 'shared', 'maya', 'late')).rejects.toThrow('State must be in or out.');
  await expect(mark(owner, 'shared', 'a.b', 'in')).rejects.toThrow('Athlete id is not a valid id.');
  expect(await owner.list('attendance')).toEqual([]);
});

test('only a coach who can see the practice can mark it', async () => {
  await expect(mark(newVisitor(), 'shared', 'maya', 'in')).rejects.toMatchObject({ reason: 'signedOut' });
  await expect(mark(await newCoach(), 'shared', 'maya', 'in')).rejects.toThrow('no longer shared');
  await expect(mark(member, 'private', 'maya', 'in')).rejects.toThrow('no longer shared');

  await owner.call('removeMember', { groupId, memberId: member.uid });
  await expect(mark(member, 'shared', 'maya', 'in')).rejects.toThrow('no longer shared');
  await expect(mark(member, 'unplanned', 'maya', 'in')).rejects.toThrow('no longer shared');
  expect(await owner.list('attendance')).toEqual([]);
});
