import { beforeEach, describe, expect, test } from 'vitest';
import { newCoach, newGroup } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { changeRecord, deleteRecord, updateRecord } from '@/utils/edits/changes';
import { removeItem } from '@/utils/edits/ordered-items';
import { updateBlock, updatePlan } from '@/utils/plan/plan-changes';

const DENIED = { refusal: { reason: 'denied' } };

let owner, member, groupId;

const asMember = (changes) => member.edit(changes, owner.uid);
const send = (...edits) => member.call('commitEdits', { coachId: member.uid, edits });
const editOf = (id, ...changes) => ({ id, ownerId: owner.uid, changes });
const storedPlan = () => owner.read('plans', 'plan');

beforeEach(async () => {
  [owner, member] = await Promise.all([newCoach(), newCoach()]);
  groupId = await newGroup(owner, member);
  await owner.seed(
    make('plans', 'plan', { groupId, blocks: blocksOf({}, {}) }),
    make('plans', 'private'),
    make('drills', 'drill', { groupId }),
    make('seasons', 'season', { groupId }),
    make('events', 'game'),
    make('events', 'practice', { type: 'practice', planId: 'practice' }),
    make('athletes', 'maya'),
  );
});

describe('two coaches on one plan', () => {
  test('changes to different fields of one block are all kept', async () => {
    await Promise.all([
      owner.edit(updateBlock('plan', 'b1', { notes: 'Weak hand only' })),
      asMember(updateBlock('plan', 'b1', { minutes: 25 })),
    ]);
    expect((await storedPlan()).blocks.b1).toMatchObject({ notes: 'Weak hand only', minutes: 25 });
  });

  test('an edit that is sent again is applied once, and spares the newer change', async () => {
    const edit = editOf('resent', updateBlock('plan', 'b1', { minutes: 25 }));
    const first = await send(edit);
    await owner.edit(updateBlock('plan', 'b1', { minutes: 40 }));
    const before = await storedPlan();

    expect(await send(edit)).toEqual(first);
    expect(await storedPlan()).toEqual(before);
    expect(before.blocks.b1.minutes).toBe(40);
  });

  test('a delete beats an edit, of a block and of the plan', async () => {
    await owner.edit(changeRecord('plans', 'plan', removeItem('blocks', 'b1')));
    await asMember(updateBlock('plan', 'b1', { minutes: 25 }));
    expect(Object.keys((await storedPlan()).blocks)).toEqual(['b2']);

    await owner.edit(deleteRecord('plans', 'plan'));
    expect(await asMember(updateBlock('plan', 'b2', { minutes: 25 }))).toMatchObject(DENIED);
    expect(await storedPlan()).toMatchObject({ deleted: true });
  });
});

describe('a member', () => {
  test("creates plans and drills that belong to the group's owner", async () => {
    await asMember([
      make('drills', 'new', { groupId }),
      make('plans', 'new', { groupId, blocks: blocksOf({ drillId: 'new' }) }),
    ]);
    for (const kind of ['plans', 'drills']) {
      expect(await owner.read(kind, 'new')).toMatchObject({
        ownerId: owner.uid,
        updatedBy: member.uid,
        groupId,
      });
      expect(await member.list(kind)).toEqual([]);
    }
  });

  test("plans a shared season's practice, whose event then moves with the plan", async () => {
    await asMember(make('plans', 'practice', { groupId, seasonId: 'season', date: '2027-03-12' }));
    await asMember(
      updatePlan(await owner.read('plans', 'practice'), { startTime: '07:00' }, { drills: new Map() }),
    );
    expect(await owner.read('events', 'practice')).toMatchObject({ start: '2027-03-12T07:00' });
  });

  test.each([
    ['delete a plan', () => deleteRecord('plans', 'plan')],
    ['delete a drill', () => deleteRecord('drills', 'drill')],
    ['take a plan out of the group', () => updateRecord('plans', 'plan', { groupId: null })],
    [
      'move a drill to their own group',
      async () => updateRecord('drills', 'drill', { groupId: await newGroup(member) }),
    ],
    ['edit a private plan', () => updateRecord('plans', 'private', { title: 'Mine' })],
    ['create over a private plan', () => make('plans', 'private', { groupId, blocks: blocksOf({}) })],
    ['create outside the group', () => make('plans', 'new')],
    ['edit a shared season', () => updateRecord('seasons', 'season', { name: 'Mine' })],
    ['edit its events', () => updateRecord('events', 'game', { cancelled: true })],
    ['attach a plan to a competition', () => make('plans', 'game', { groupId, seasonId: 'season' })],
    ['plan a practice apart from its season', () => make('plans', 'practice', { groupId })],
    ['edit the roster', () => updateRecord('athletes', 'maya', { jersey: '9' })],
    ["edit the owner's profile", () => updateRecord('coaches', owner.uid, { displayName: 'Me' })],
  ])('cannot %s', async (_what, makeChange) => {
    const change = await makeChange();
    const before = await owner.read(change.kind, change.id);
    expect(await asMember(change)).toMatchObject(DENIED);
    expect(await owner.read(change.kind, change.id)).toEqual(before);
  });

  test("cannot put a plan of their own in the owner's group", async () => {
    expect(await member.edit(make('plans', 'mine', { groupId }))).toMatchObject(DENIED);
  });

  test('who is removed writes nothing more there, while their own edits in the batch go through', async () => {
    await owner.call('removeMember', { groupId, memberId: member.uid });
    const before = await owner.list('plans');
    const outcomes = await send(
      editOf('e1', updateBlock('plan', 'b1', { minutes: 25 })),
      editOf('e2', make('plans', 'new', { groupId })),
      { ...editOf('e3', make('plans', 'mine')), ownerId: member.uid },
    );
    expect(outcomes).toMatchObject([DENIED, DENIED, { revs: { 'plans/mine': 1 } }]);
    expect(await owner.list('plans')).toEqual(before);
  });
});

describe('bad input', () => {
  test('an invalid value names its field, and no part of that edit is applied', async () => {
    const before = await owner.read('drills', 'drill');
    const outcome = await asMember([
      updateRecord('drills', 'drill', { name: 'Renamed' }),
      updateBlock('plan', 'b1', { minutes: 121 }),
    ]);
    expect(outcome.refusal).toEqual({
      reason: 'invalid',
      message: 'Minutes must be a whole number from 1 to 120.',
    });
    expect(await owner.read('drills', 'drill')).toEqual(before);
  });

  test('an edit cannot set the envelope or add a field', async () => {
    const { rev } = await storedPlan();
    await asMember(updateRecord('plans', 'plan', { ownerId: member.uid, deleted: true, rev: 99, extra: 1 }));
    expect(await storedPlan()).toMatchObject({ ownerId: owner.uid, deleted: false, rev: rev + 1 });
    expect(await storedPlan()).not.toHaveProperty('extra');
  });

  test('text that was truncated inside an emoji is saved without the unpaired surrogate', async () => {
    await asMember(updateRecord('plans', 'plan', { title: '🏀🏀'.slice(0, 3) }));
    expect((await storedPlan()).title).toBe('🏀');
  });

  test('a request with more than 450 writes is rejected', async () => {
    const changes = Array(100).fill(updateBlock('plan', 'b1', { minutes: 25 }));
    const edits = ['e1', 'e2', 'e3', 'e4', 'e5'].map((id) => editOf(id, ...changes));
    await expect(send(...edits)).rejects.toThrow('Edits can make at most 450 writes.');
  });

  test("a malformed request names its field, and another account's edits are turned away", async () => {
    const edit = editOf('e1', updateBlock('plan', 'b1', { minutes: 25 }));
    await expect(send({ ...edit, ownerId: 'a/b' })).rejects.toThrow('Owner id is not a valid id.');
    await expect(send(...Array(201).fill(edit))).rejects.toThrow('Edits can hold at most 200 entries.');
    await expect(member.call('commitEdits', { coachId: owner.uid, edits: [edit] })).rejects.toMatchObject({
      reason: 'signedOut',
    });
  });
});
