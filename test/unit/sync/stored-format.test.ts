import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { COURT_PLANS } from '@/constants/courts';
import { joinTabs } from '@/lib/sync/tabs';
import { openWorkspace } from '@/lib/sync/workspace';
import { MarkQueue } from '@/lib/team/mark-queue';
import { memoryServer } from '@/test/fakes/memory-server';
import { memoryStore } from '@/test/fakes/memory-store';
import accountExport from '@/test/fixtures/format-1/account-export.json';
import courtViews from '@/test/fixtures/format-1/court-views.json';
import deviceStorage from '@/test/fixtures/format-1/device-storage.json';
import firestoreDocuments from '@/test/fixtures/format-1/firestore.json';
import { accountExportSchema } from '@/types/account-export';
import { runSchema } from '@/types/run';
import { parseStored } from '@/utils/edits/records';

// The fixtures are one account as format 1 stores it. Never edit them: if a test fails, add a migration.

const STORED_KINDS = Object.keys(accountExport.records);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function openFixture(storage, networkMode) {
  const server = memoryServer();
  for (const [path, document] of Object.entries(firestoreDocuments)) server.documents.set(path, document);
  vi.setSystemTime(accountExport.exportedAt);
  const connection = server.connect('coach', { mode: networkMode });
  const workspace = await openWorkspace('coach', memoryStore(storage), connection, joinTabs('coach'));
  await vi.advanceTimersByTimeAsync(5000);
  workspace.close();
  return { server, workspace, state: workspace.state.getState() };
}

describe('Firestore documents', () => {
  test.each(STORED_KINDS)('%s sync to a new device with every field', async (kind) => {
    const expected = Object.entries(firestoreDocuments)
      .filter(([path, document]) => path.split('/').at(-2) === kind && !document.deleted)
      .map(([, document]) => document);
    const { state } = await openFixture({}, 'up');
    expect(expected).not.toHaveLength(0);
    expect([...state.tables[kind].values()]).toMatchObject(expected);
  });

  test('court views keep the bounds that stored diagram points are relative to', () => {
    for (const [surface, views] of Object.entries(courtViews))
      expect(COURT_PLANS[surface].views).toEqual(views);
  });
});

describe('device storage', () => {
  test.each(STORED_KINDS)('%s open offline with queued edits applied', async (kind) => {
    const { state } = await openFixture(deviceStorage, 'down');
    // The mirror isn't validated on load, so this compares it with the output of the current schema.
    const expected = new Map(
      accountExport.records[kind].map((record) => [record.id, parseStored(kind, record)]),
    );
    expect(state.tables[kind]).toEqual(expected);
  });

  test('queued edits reach the server', async () => {
    const { documents } = (await openFixture(deviceStorage, 'up')).server;
    expect(Object.keys(documents.get('coaches/coach/plans/plan').blocks)).toEqual(['b1', 'b2']);
    expect(documents.get('coaches/coach/plans/plan').blocks.b1.minutes).toBe(25);
    expect(documents.get('coaches/coach/athletes/ines').name).toBe('Inés Duarte');
    expect(documents.get('coaches/coach/rosterGroups/team').athleteIds).toEqual(['maya', 'ines']);
    expect(documents.get('coaches/coach/locations/annex').deleted).toBe(true);
  });

  test('a refused edit is still listed', async () => {
    const { state } = await openFixture(deviceStorage, 'down');
    expect(state.refused).toMatchObject([{ results: [{ record: { notes: 'Edited after its deletion' } }] }]);
  });

  test('an unsent attendance mark is still queued', async () => {
    const { workspace } = await openFixture(deviceStorage, 'down');
    const { marks } = new MarkQueue({ workspace }).state.getState();
    expect([...marks.values()]).toMatchObject([{ athleteId: 'ines', state: 'out' }]);
  });

  test('a paused run is still valid', async () => {
    const { state } = await openFixture(deviceStorage, 'down');
    expect(runSchema.parse(state.deviceValues['run/plan']).isPaused).toBe(true);
  });
});

test('an export file parses with every field', () => {
  expect(accountExportSchema.parse(accountExport)).toMatchObject(accountExport);
});
