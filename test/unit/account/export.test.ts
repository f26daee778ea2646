import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { fetchAttendance } from '@/lib/account/fetch-attendance';
import { make } from '@/test/support/records';
import { newClub, newDevice, pass, STAFF } from '@/test/unit/sync/devices';
import { accountExportSchema } from '@/types/account-export';
import { RECORD_KINDS } from '@/types/records';
import { buildExport } from '@/utils/account/build-export';
import { deleteRecord, updateRecord } from '@/utils/edits/changes';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Through JSON and the schema, which must lose nothing. */
function exportOf(device) {
  const { tables, groups, refused } = device.state();
  const data = buildExport(
    device.workspace.uid,
    tables,
    { attendance: [], coachGroups: groups, refusedEdits: refused },
    new Date(),
  );
  const parsed = accountExportSchema.parse(JSON.parse(JSON.stringify(data)));
  expect(parsed).toEqual(data);
  return parsed;
}

test('the export has a record of every kind, with unsent edits applied', async () => {
  const head = await newDevice(await newClub(), 'head');
  const kinds = RECORD_KINDS.filter((kind) => kind !== 'coaches');
  head.setNetwork('down');
  head.save([
    ...kinds.map((kind) => make(kind, 'new')),
    deleteRecord('plans', 'plan'),
    updateRecord('coaches', 'head', { displayName: 'Dana' }),
  ]);

  const { records, coachGroups } = exportOf(head);
  for (const kind of kinds)
    expect(
      records[kind].map(({ id }) => id),
      kind,
    ).toEqual(['new']);
  expect(records.coaches).toMatchObject([{ displayName: 'Dana' }]);
  expect(coachGroups).toEqual([STAFF]);
});

test("an assistant's export has their unsent and refused work on a group's plan, and nothing else of its owner's", async () => {
  const server = await newClub();
  const assistant = await newDevice(server, 'assistant');
  expect(assistant.plan()).toBeDefined();
  expect(exportOf(assistant)).toMatchObject({ records: { plans: [] }, editedInGroups: { plans: [] } });

  assistant.setNetwork('down');
  assistant.save(updateRecord('plans', 'plan', { title: 'My idea' }));
  expect(exportOf(assistant).editedInGroups.plans).toMatchObject([{ title: 'My idea' }]);

  await server.commit('head', [{ id: 'gone', ownerId: 'head', changes: [deleteRecord('plans', 'plan')] }]);
  assistant.setNetwork('up');
  await pass(30_000);
  expect(exportOf(assistant).refusedEdits).toMatchObject([{ results: [{ record: { title: 'My idea' } }] }]);
});

test('a device knows whether it has every record, also when it starts offline', async () => {
  const head = await newDevice(await newClub(), 'head');
  head.setNetwork('down');
  await head.restart();
  await pass(1000);
  expect(head.state().hasEveryRecord).toBe(true);

  await head.store.clear('head/cache/records/');
  await head.restart();
  await pass(1000);
  expect(head.state().hasEveryRecord).toBe(false);

  head.setNetwork('up');
  await pass(1000);
  expect(head.state().hasEveryRecord).toBe(true);
  expect(head.plan()).toBeDefined();
});

test('attendance comes from the server, and is null rather than empty without it', async () => {
  const server = await newClub();
  const answer = {
    ownerId: 'head',
    seasonId: null,
    planId: 'plan',
    athleteId: 'maya',
    state: 'in',
    changedAt: 1,
  };
  server.put('coaches/head/attendance/plan.maya', answer);
  const fetches = ['up', 'down'].map((mode) =>
    fetchAttendance(server.connect('head', { mode }), 'head', () => true),
  );
  await pass(200_000);
  expect(await Promise.all(fetches)).toEqual([[answer], null]);
});
