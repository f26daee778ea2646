import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { blocksOf, make } from '@/test/support/records';
import { newClub, newDevice } from '@/test/unit/sync/devices';
import { updateRecord } from '@/utils/edits/changes';
import { updateBlock } from '@/utils/plan/plan-changes';

// These characters take three bytes, so a change to one block rewrites 370 kB.
// For all 32 plans that exceeds the 10 MiB that Firestore accepts in one request.
const LARGE_BLOCKS = blocksOf(...Array(60).fill({ notes: '練'.repeat(2000) }));
const PLAN_IDS = Array.from({ length: 32 }, (_, index) => `large${index}`);
const BLOCK_CHANGES = PLAN_IDS.map((planId) => updateBlock(planId, 'b1', { minutes: 25 }));

const createEdit = (id, ...changes) => ({ id, ownerId: 'head', changes });

let server;
beforeEach(async () => {
  vi.useFakeTimers();
  server = await newClub();
  for (const planId of PLAN_IDS)
    await server.commit('head', [
      createEdit(`create-${planId}`, make('plans', planId, { blocks: LARGE_BLOCKS })),
    ]);
});
afterEach(() => vi.useRealTimers());

test('a commit applies only the first edits that fit in 2 MB', async () => {
  const edits = BLOCK_CHANGES.map((change) => createEdit(change.id, change));
  const outcomes = await server.commit('head', edits);

  expect(outcomes.map(({ editId }) => editId)).toEqual(PLAN_IDS.slice(0, 5));
  expect(server.documents.get('coaches/head/plans/large5').rev).toBe(1);
});

test('the app resends the edits that a commit had no room for', async () => {
  const device = await newDevice(server, 'head');
  BLOCK_CHANGES.forEach((change) => device.save(change));

  expect(await device.workspace.sendNow()).toBe(true);
  expect(server.applied.slice(-PLAN_IDS.length).flatMap(({ changes }) => changes)).toEqual(BLOCK_CHANGES);
});

test('one edit that is too large for any commit is refused, and does not block the next', async () => {
  const outcomes = await server.commit('head', [
    createEdit('oversized', ...BLOCK_CHANGES),
    createEdit('next', updateBlock('plan', 'b1', { minutes: 25 })),
  ]);
  expect(outcomes).toMatchObject([{ refusal: { reason: 'invalid' } }, { revs: { 'plans/plan': 2 } }]);
});

test("only changed fields count toward an edit's size", async () => {
  const changes = PLAN_IDS.map((planId) => updateRecord('plans', planId, { groupId: 'staff' }));
  expect(await server.commit('head', [createEdit('share', ...changes)])).toMatchObject([
    { revs: { 'plans/large31': 2 } },
  ]);
});
