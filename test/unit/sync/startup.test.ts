import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { joinTabs } from '@/lib/sync/tabs';
import { openWorkspace } from '@/lib/sync/workspace';
import { make } from '@/test/support/records';
import { newClub, newDevice } from '@/test/unit/sync/devices';
import { updateRecord } from '@/utils/edits/changes';
import { localDate, plusDays } from '@/utils/wall-clock';

const PLAN_STORAGE_KEY = 'head/cache/records/own|plans/plan';

let server;
let device;

beforeEach(async () => {
  vi.useFakeTimers();
  server = await newClub();
  device = await newDevice(server, 'head');
  device.save(make('plans', 'lastYear', { date: plusDays(localDate(), -365) }));
  await vi.advanceTimersByTimeAsync(10_000);
});

afterEach(() => vi.useRealTimers());

const getPlanIds = (workspace) => [...workspace.state.getState().tables.plans.keys()].sort();

/** Restarts offline, with the read of the full mirror blocked until `unblockRead` is called. */
async function restartWithBlockedRead() {
  let unblockRead;
  const unblocked = new Promise((resolve) => (unblockRead = resolve));
  const store = {
    ...device.store,
    async entries(prefix) {
      if (prefix.endsWith('/records/')) await unblocked;
      return device.store.entries(prefix);
    },
  };
  device.workspace.close();
  const connection = server.connect('head', { mode: 'down' });
  return { workspace: await openWorkspace('head', store, connection, joinTabs('head')), unblockRead };
}

test('recent plans are available before the full mirror is read', async () => {
  const { workspace } = await restartWithBlockedRead();
  expect(getPlanIds(workspace)).toEqual(['plan']);
});

test('old plans are available once the full mirror is read', async () => {
  const { workspace, unblockRead } = await restartWithBlockedRead();
  unblockRead();
  await workspace.loaded;
  expect(getPlanIds(workspace)).toEqual(['lastYear', 'plan']);
});

test('an old plan that is moved to today becomes a startup record', async () => {
  device.save(updateRecord('plans', 'lastYear', { date: localDate() }));
  await vi.advanceTimersByTimeAsync(10_000);
  const { workspace } = await restartWithBlockedRead();
  expect(getPlanIds(workspace)).toContain('lastYear');
});

test('an edit is refused while the tables are partial', async () => {
  const { workspace } = await restartWithBlockedRead();
  expect(workspace.save([make('plans', 'lastYear')]).message).toContain('still opening');
});

test('without a startup index, the workspace opens fully loaded', async () => {
  device.workspace.close();
  device.store.data.delete('head/cache/startupIndex');
  const connection = server.connect('head', { mode: 'down' });
  const workspace = await openWorkspace('head', device.store, connection, joinTabs('head'));
  expect(workspace.state.getState().isLoaded).toBe(true);
});

test('a cached record that was corrupted into other valid JSON is skipped', async () => {
  const corruptedText = device.store.data.get(PLAN_STORAGE_KEY).replace('"focusTags":[]', '"focusTags":null');
  device.store.data.set(PLAN_STORAGE_KEY, corruptedText);
  device.setNetwork('down');
  await device.restart();
  expect(getPlanIds(device.workspace)).toEqual(['lastYear']);
});
