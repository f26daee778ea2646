import { describe, expect, test } from 'vitest';
import { groupHandlers } from '@/backend/groups/handlers';
import { admin, newCoach, newGroup, newVisitor } from '@/test/support/coaches';
import { make } from '@/test/support/records';
import { updateRecord } from '@/utils/edits/changes';
import { newId } from '@/utils/ids';

const { db } = await admin();

const coaches = (count) =>
  Promise.all(Array.from({ length: count }, (_, index) => newCoach({ displayName: `Coach ${index + 1}` })));
const storedGroup = async (id) => (await db.doc(`coachGroups/${id}`).get()).data();
const invitesOf = async (id) =>
  (await db.collection('invites').where('groupId', '==', id).get()).docs.map((invite) => invite.id);
const refusal = (reason, words) => ({ reason, message: expect.stringContaining(words) });

/** A caller without HTTP, for races and for a clock that stands still. */
const inProcess = (uid = newId(), now = 0) => ({ db, uid, callerAddress: uid, clock: () => now });

async function staffed(owner, ...members) {
  const { groupId } = await owner.call('createGroup', { name: ' Varsity staff ' });
  const [inviteCode] = await invitesOf(groupId);
  for (const member of members) await member.call('joinGroup', { inviteCode });
  return { groupId, inviteCode };
}

describe('joining', () => {
  test('an invite has 8 symbols, is typed in any case, and adds a coach once', async () => {
    const [owner, member] = await coaches(2);
    const { groupId, inviteCode } = await staffed(owner);
    expect(inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);

    const typed = ` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase();
    expect(await member.call('joinGroup', { inviteCode: typed })).toEqual({ groupId });
    await member.call('joinGroup', { inviteCode });
    expect(await storedGroup(groupId)).toEqual({
      id: groupId,
      name: 'Varsity staff',
      ownerId: owner.uid,
      memberIds: [owner.uid, member.uid],
      memberNames: { [owner.uid]: 'Coach 1', [member.uid]: 'Coach 2' },
    });
  });

  test('after 20 wrong codes the right one is refused too, for that caller and that hour', async () => {
    const { groupId, inviteCode } = await staffed(await newCoach());
    const caller = inProcess();
    const join = (code, context = caller) => groupHandlers.joinGroup({ inviteCode: code }, context);

    await expect(join('SHORT')).rejects.toMatchObject({
      details: refusal('invalid', '8 letters and digits'),
    });
    for (let miss = 0; miss < 20; miss += 1) {
      await expect(join('ZZZZZZZZ')).rejects.toMatchObject({ details: { reason: 'notFound' } });
    }
    await expect(join(inviteCode)).rejects.toMatchObject({ details: refusal('limit', '20 wrong codes') });
    expect(await join(inviteCode, inProcess())).toEqual({ groupId });
    expect(await join(inviteCode, inProcess(caller.uid, 3_600_000))).toEqual({ groupId });
  });

  test('of three coaches who race for the twentieth place, one gets it', async () => {
    const { groupId, inviteCode } = await staffed(await newCoach());
    const join = () => groupHandlers.joinGroup({ inviteCode }, inProcess());
    for (let size = 1; size < 19; size += 1) await join();

    const results = await Promise.allSettled([join(), join(), join()]);
    expect(results.flatMap(({ reason }) => reason?.details ?? [])).toEqual(
      Array(2).fill(refusal('limit', '20 coaches')),
    );
    expect((await storedGroup(groupId)).memberIds).toHaveLength(20);
  });

  test('a coach in 30 groups can make or join no other, but may reuse the code of one', async () => {
    const caller = inProcess();
    const create = () => groupHandlers.createGroup({ name: 'Staff' }, caller);
    const { groupId } = await create();
    for (let count = 1; count < 30; count += 1) await create();
    const { inviteCode } = await staffed(await newCoach());

    const full = { details: refusal('limit', '30 groups') };
    await expect(create()).rejects.toMatchObject(full);
    await expect(groupHandlers.joinGroup({ inviteCode }, caller)).rejects.toMatchObject(full);
    const [ownCode] = await invitesOf(groupId);
    expect(await groupHandlers.joinGroup({ inviteCode: ownCode }, caller)).toEqual({ groupId });
  });

  test('of three concurrent requests for a thirtieth group, one succeeds', async () => {
    const caller = inProcess();
    const createGroup = () => groupHandlers.createGroup({ name: 'Staff' }, caller);
    for (let groupCount = 0; groupCount < 29; groupCount += 1) await createGroup();

    const results = await Promise.allSettled([createGroup(), createGroup(), createGroup()]);
    expect(results.flatMap(({ reason }) => reason?.details ?? [])).toEqual(
      Array(2).fill(refusal('limit', '30 groups')),
    );
  });

  test("a coach's new name reaches their groups", async () => {
    const [owner, member] = await coaches(2);
    const groupId = await newGroup(owner, member);
    await member.edit(updateRecord('coaches', member.uid, { displayName: 'Alex Kim' }));
    expect((await storedGroup(groupId)).memberNames[member.uid]).toBe('Alex Kim');
  });
});

describe('going', () => {
  test.each(['is removed', 'leaves'])('a coach who %s needs a new invite to come back', async (how) => {
    const [owner, member] = await coaches(2);
    const { groupId, inviteCode } = await staffed(owner, member);
    await (how === 'leaves' ? member : owner).call('removeMember', { groupId, memberId: member.uid });

    const { memberIds, memberNames } = await storedGroup(groupId);
    expect([memberIds, Object.keys(memberNames)]).toEqual([[owner.uid], [owner.uid]]);
    await expect(member.call('joinGroup', { inviteCode })).rejects.toMatchObject({ reason: 'notFound' });
    await expect(member.call('getGroupLinks', { groupId })).rejects.toMatchObject({ reason: 'denied' });

    const invites = await invitesOf(groupId);
    expect(invites).toHaveLength(1);
    expect(await member.call('joinGroup', { inviteCode: invites[0] })).toEqual({ groupId });
  });

  test('a member with no display name and a very long email address can be removed', async () => {
    const [owner, member] = await coaches(2);
    const { groupId } = await staffed(owner, member);
    const email = `${'x'.repeat(250)}@example.test`;
    await member.edit(updateRecord('coaches', member.uid, { displayName: '', email }));

    await owner.call('removeMember', { groupId, memberId: member.uid });
    expect((await storedGroup(groupId)).memberIds).toEqual([owner.uid]);
  });

  test('deleting a group ends its invite and un-shares its content, and no other', async () => {
    const [owner, member] = await coaches(2);
    const { groupId } = await staffed(owner, member);
    const otherId = await newGroup(owner);
    const plans = Array.from({ length: 401 }, (_, index) => make('plans', `p${index}`, { groupId }));
    await owner.seed(
      plans,
      make('drills', 'drill', { groupId }),
      make('seasons', 'season', { groupId }),
      make('drills', 'other', { groupId: otherId }),
    );
    const { rev } = await owner.read('drills', 'drill');

    await owner.call('deleteGroup', { groupId });
    expect([await storedGroup(groupId), await invitesOf(groupId)]).toEqual([undefined, []]);
    expect((await owner.list('plans')).map((plan) => plan.groupId)).toEqual(Array(401).fill(null));
    expect(await owner.list('seasons')).toMatchObject([{ groupId: null }]);
    expect(await owner.list('drills')).toMatchObject([{ groupId: null, rev: rev + 1 }, { groupId: otherId }]);
  });
});

describe('refusals', () => {
  test('only the owner removes others or deletes, and the owner cannot leave', async () => {
    const [owner, member, colleague, outsider] = await coaches(4);
    const groupId = await newGroup(owner, member, colleague);
    const before = await storedGroup(groupId);

    for (const [coach, name, memberId, words] of [
      [member, 'removeMember', colleague.uid, "Only the group's owner"],
      [member, 'removeMember', owner.uid, "Only the group's owner"],
      [member, 'deleteGroup', undefined, "Only the group's owner"],
      [owner, 'removeMember', owner.uid, "The owner can't leave"],
      [outsider, 'removeMember', member.uid, "You're not in"],
      [outsider, 'deleteGroup', undefined, "You're not in"],
    ]) {
      await expect(coach.call(name, { groupId, memberId })).rejects.toMatchObject(refusal('denied', words));
    }
    expect(await storedGroup(groupId)).toEqual(before);
  });

  test('bad input names its field, and a visitor is asked to sign in', async () => {
    const coach = await newCoach();
    for (const [name, input, message] of [
      ['createGroup', { name: '  ' }, 'Name is required.'],
      ['createGroup', { name: 'x'.repeat(201) }, 'Name can be at most 200 characters.'],
      ['joinGroup', { inviteCode: 12345678 }, 'Invite code must be text.'],
      ['deleteGroup', { groupId: 'a/b' }, 'Group id is not a valid id.'],
      ['removeMember', { groupId: 'group', memberId: '' }, 'Member id is not a valid id.'],
    ]) {
      await expect(coach.call(name, input)).rejects.toMatchObject({ reason: 'invalid', message });
    }
    await expect(newVisitor().call('createGroup', { name: 'Staff' })).rejects.toMatchObject({
      reason: 'signedOut',
    });
  });
});
