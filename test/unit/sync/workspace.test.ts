import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { blocksOf, make } from '@/test/support/records';
import { newClub, newDevice, pass, STAFF } from '@/test/unit/sync/devices';
import { deleteRecord, updateRecord } from '@/utils/edits/changes';
import { copyAsOwn, groupRefused } from '@/utils/edits/refused-edits';
import { updateBlock } from '@/utils/plan/plan-changes';

const MINUTE = 60_000;
const retitle = (title) => updateRecord('plans', 'plan', { title });

let server, head;
beforeEach(async () => {
  vi.useFakeTimers();
  server = await newClub();
  head = await newDevice(server, 'head');
});
afterEach(() => vi.useRealTimers());

const storedPlan = () => server.documents.get('coaches/head/plans/plan');

test('an edit shows at once, and leaves the other blocks and tables as they were', () => {
  const before = head.state().tables;
  head.save(updateBlock('plan', 'b2', { minutes: 25 }));
  expect(head.plan().blocks.b2.minutes).toBe(25);
  expect(head.plan().blocks.b1).toBe(before.plans.get('plan').blocks.b1);
  expect(head.state().tables.drills).toBe(before.drills);
});

test('an invalid edit is refused with a message that names the field', () => {
  expect(head.save(updateBlock('plan', 'b1', { minutes: 121 })).message).toBe(
    'Minutes must be a whole number from 1 to 120.',
  );
  expect(head.state().unsentCount).toBe(0);
});

test('a typed word costs one write', async () => {
  for (const typed of ['P', 'Pr', 'Pre', 'Pres', 'Press']) {
    head.save(retitle(typed));
    await pass(150);
  }
  await pass(1000);
  expect(storedPlan()).toMatchObject({ title: 'Press', rev: 2 });
});

test('a request that arrives late does not undo what was typed after it', async () => {
  head.setNetwork('delays-requests');
  head.save(retitle('Earlier'));
  await pass(1000);
  head.save(retitle('Later'));
  head.setNetwork('up');
  await pass(MINUTE);
  expect(storedPlan().title).toBe('Later');
});

test('a restart with nothing changed reads only the profile and the groups', async () => {
  await pass(10 * MINUTE);
  await head.restart();
  await pass(1000);
  head.network.reads = 0;
  await head.restart();
  await pass(1000);
  expect(head.network.reads).toBe(2);
});

test('a damaged record in the mirror is fetched again, though the cursor has passed it', async () => {
  await pass(10 * MINUTE);
  head.save(make('plans', 'other'));
  await pass(10 * MINUTE);
  head.store.data.set('head/cache/records/own|plans/plan', '{"id":"plan","blocks":nu');
  await head.restart();
  expect([...head.state().tables.plans.keys()]).toEqual(['other']);
  await pass(1000);
  expect(head.plan().title).toBe('Tuesday practice');
});

test('when storage is full the mirror makes room, and the edit and the profile outlast a restart', async () => {
  head.save(Array.from({ length: 10 }, (_, index) => make('plans', `filler${index}`)));
  await pass(MINUTE);
  head.setNetwork('down');
  head.store.capacity = head.store.size();
  head.save(retitle('Kept'));
  await head.restart();
  expect(head.plan().title).toBe('Kept');
  expect(head.state().tables.coaches.size).toBe(1);

  head.setNetwork('up');
  await pass(MINUTE);
  expect(storedPlan().title).toBe('Kept');
  expect(head.state().tables.plans.size).toBe(11);
});

test('an edit that storage refuses outright is flagged, and still sent', async () => {
  head.setNetwork('down');
  head.store.capacity = 0;
  head.save(retitle('In memory'));
  await pass(5000);
  expect(head.state()).toMatchObject({ isStorageFull: true, unsentCount: 1 });
  head.setNetwork('up');
  await pass(MINUTE);
  expect(storedPlan().title).toBe('In memory');
});

test('a delete beats an edit, which blocks no other and can be saved as a copy', async () => {
  const phone = await newDevice(server, 'head');
  phone.setNetwork('down');
  phone.save(retitle('Edited in the gym'));
  phone.save(updateBlock('plan', 'b1', { minutes: 30 }));
  phone.save(make('locations', 'gym'));
  head.save(deleteRecord('plans', 'plan'));
  await pass(5000);
  phone.setNetwork('up');
  await pass(MINUTE);
  await phone.restart();

  expect(phone.plan()).toBeUndefined();
  expect(head.state().tables.locations.size).toBe(1);
  const [work, ...others] = groupRefused(phone.state().refused);
  expect([work.title, work.reason, others]).toEqual(['Plan: Edited in the gym', 'It has been deleted.', []]);

  phone.save(copyAsOwn(work, 'head', phone.state().tables));
  phone.workspace.forget(work.entries);
  await pass(5000);
  expect([...head.state().tables.plans.values()]).toMatchObject([
    { title: 'Edited in the gym', blocks: { b1: { minutes: 30 } } },
  ]);
  expect(phone.state().refused).toEqual([]);
});

test("leaving a group purges its content from the member's device", async () => {
  const assistant = await newDevice(server, 'assistant');
  expect(assistant.plan().ownerId).toBe('head');
  server.put('coachGroups/staff', { ...STAFF, memberIds: ['head'] });
  await pass(1000);
  expect(assistant.plan()).toBeUndefined();
  expect([...assistant.store.data.values()].join()).not.toContain('Tuesday practice');
});

test("leaving a group purges its cached attendance from the member's device", async () => {
  const assistant = await newDevice(server, 'assistant');
  const getStoredText = () => [...assistant.store.data.values()].join();
  server.put('coaches/head/attendance/plan.maya', { id: 'plan.maya', state: 'out' });
  const stopWatching = assistant.workspace.savedQuery({ path: 'coaches/head/attendance' }).watch();
  await pass(1000);
  stopWatching();
  expect(getStoredText()).toContain('plan.maya');

  server.put('coachGroups/staff', { ...STAFF, memberIds: ['head'] });
  await pass(1000);
  expect(getStoredText()).not.toContain('plan.maya');
});

test('an edit that exceeds the storage value limit is refused', () => {
  const blocks = blocksOf(...Array(60).fill({ notes: 'x'.repeat(2000) }));
  const changes = Array.from({ length: 10 }, (_, index) => make('plans', `large${index}`, { blocks }));
  expect(head.save(changes).message).toContain('too much to save at once');
  expect(head.state().unsentCount).toBe(0);
});

test('signing out clears the mirror and keeps the outbox', async () => {
  head.setNetwork('down');
  head.save(retitle('Unsent'));
  head.workspace.close();
  await head.workspace.discardMirror();
  await pass(0);
  expect([...head.store.data.keys()]).toEqual([expect.stringContaining('head/kept/outbox/')]);

  head.setNetwork('up');
  await head.restart();
  await pass(5000);
  expect(storedPlan().title).toBe('Unsent');
});
