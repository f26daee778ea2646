import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type KeyValueStore, MAX_VALUE_BYTES, parseJson, within } from '@/lib/storage/key-value-store';
import { openCoachStorage } from '@/lib/sync/coach-storage';
import { startFeeds } from '@/lib/sync/feeds';
import { GroupFeeds } from '@/lib/sync/group-feeds';
import { Mirror } from '@/lib/sync/mirror';
import { Outbox } from '@/lib/sync/outbox';
import type { Server, ServerQuery, Stop, Tabs } from '@/lib/sync/ports';
import { createSavedQueries, type SavedQuery } from '@/lib/sync/saved-queries';
import { Sender } from '@/lib/sync/sender';
import { StartupIndex } from '@/lib/sync/startup-index';
import { hasArrived, keysTouched, refreshTables } from '@/lib/sync/tables';
import { INITIAL_STATE, type WorkspaceState } from '@/lib/sync/workspace-state';
import type { RecordChange, Refusal } from '@/types/edit';
import type { QueuedEdit } from '@/types/outbox';
import type { AnyRecord } from '@/types/records';
import { countJsonBytes } from '@/utils/byte-count';
import { EDIT_TOO_LARGE } from '@/utils/edits/commit';
import { tryChanges } from '@/utils/edits/try-changes';

const NOT_LOADED_REFUSAL: Refusal = {
  reason: 'invalid',
  message: 'Your plans are still opening. Try again in a moment.',
};

/** Reserves space in the stored outbox entry for its id and delivery state. */
const MAX_QUEUED_EDIT_BYTES = MAX_VALUE_BYTES - 50_000;

/** One coach's data on this device: the mirror with their unsent edits on top. */
export interface Workspace {
  readonly uid: string;
  readonly state: StoreApi<WorkspaceState>;
  /** Resolves when the full mirror is in memory and sync has started. Await it before `close`. */
  readonly loaded: Promise<void>;
  /** Shows the edit at once, stores it and sends it. Its owner is that of the records it changes. */
  save(changes: RecordChange[], ownerId?: string): Refusal | null;
  /** Resolves to whether the server has answered every edit made so far. */
  sendNow(): Promise<boolean>;
  forget(refused: readonly QueuedEdit[]): void;
  /** The record as the server last gave it, without unsent edits. */
  mirrored(key: string): AnyRecord | undefined;
  savedQuery(query: ServerQuery): SavedQuery;
  refreshGroupLinks(groupId: string): void;
  setDeviceValue(key: string, value: unknown): void;
  hintConnection(isConnected: boolean): void;
  close(): void;
  /** For signing out. Unsent edits stay, for when this coach is back. */
  discardMirror(): Promise<void>;
}

/** Resolves as soon as Home can render, which is usually before `loaded`. */
export async function openWorkspace(
  uid: string,
  device: KeyValueStore,
  server: Server,
  tabs: Tabs,
): Promise<Workspace> {
  const state = createStore(() => INITIAL_STATE);
  const { cache, kept, discardCache } = openCoachStorage(device, uid);
  const deviceValues = within(kept, 'device');
  const { savedQuery, purgeQueries } = createSavedQueries(server, within(cache, 'queries'));
  const mirror = new Mirror(within(cache, 'records'), new StartupIndex(cache), (keys) => {
    show(keys);
    dropArrived();
  });
  const outbox = new Outbox(within(kept, 'outbox'), {
    onChange: (entries) => show(keysTouched(entries)),
    onWritten(isStored) {
      state.setState({ isStorageFull: !isStored });
      tabs.announce();
    },
  });
  const groupFeeds = new GroupFeeds(server, mirror);
  const sender = new Sender({ outbox, server, tabs, catchUpWithTabs, onReach });
  const stops: Stop[] = [() => sender.stop()];

  function show(keys: readonly string[]): void {
    state.setState(({ tables, refused }) => ({
      tables: refreshTables(tables, keys, mirror, outbox.entries, uid),
      unsentCount: outbox.unsent().length,
      refused: replaceEqualDeep(
        refused,
        outbox.entries.filter(({ delivery }) => delivery.state === 'refused'),
      ),
    }));
  }

  function dropArrived(): void {
    void outbox.remove(outbox.entries.filter((entry) => hasArrived(entry, mirror, uid)));
  }

  async function catchUpWithTabs(): Promise<void> {
    const keys = keysTouched(await outbox.reload());
    // A tab drops an edit only after storing its result, so that result is there to be read.
    await mirror.reload(keys);
    show(keys);
  }

  function onReach(isOnline: boolean): void {
    const isBack = isOnline && !state.getState().isOnline;
    state.setState({ isOnline });
    if (isOnline) dropArrived();
    if (!isBack) return;
    server.reconnect();
    void sender.sendNow();
  }

  async function finishLoading(): Promise<void> {
    await mirror.loadAllRecords();
    show(mirror.keys());
    const publish = state.setState;
    stops.push(
      ...(await startFeeds({
        uid,
        server,
        cache,
        mirror,
        groupFeeds,
        savedQuery,
        purgeQueries,
        publish,
        onReach,
      })),
      // Sending here covers an announcing tab that is closed before it sends.
      tabs.onAnnouncement(
        () => void catchUpWithTabs().then(() => outbox.unsent().length > 0 && sender.sendSoon()),
      ),
    );
    state.setState({ isLoaded: true });
    void sender.sendNow();
  }

  // The outbox is read first: an edit that another tab drops meanwhile is then in the mirror.
  await outbox.reload();
  const [storedValues] = await Promise.all([deviceValues.entries(''), mirror.loadStartupRecords()]);
  state.setState({
    deviceValues: Object.fromEntries(storedValues.map(([key, text]) => [key, parseJson(text)])),
  });
  show([...mirror.keys(), ...keysTouched(outbox.entries)]);

  const loaded = finishLoading();
  const hasStartupRecords = state.getState().tables.coaches.has(uid);
  if (!hasStartupRecords) await loaded;

  return {
    uid,
    state,
    loaded,
    save(changes, namedOwnerId) {
      if (changes.length === 0) return null;
      const { tables, isLoaded } = state.getState();
      // An edit that is derived from partial tables could overwrite a record that isn't loaded yet.
      if (!isLoaded) return NOT_LOADED_REFUSAL;
      const ownerId =
        namedOwnerId ?? changes.map(({ kind, id }) => tables[kind].get(id)).find(Boolean)?.ownerId ?? uid;
      const outcome = tryChanges(tables, changes, { ownerId, updatedBy: uid, updatedAt: Date.now() });
      if ('refusal' in outcome) return outcome.refusal;
      if (countJsonBytes([changes, outcome.results]) > MAX_QUEUED_EDIT_BYTES) return EDIT_TOO_LARGE;
      void outbox.add({ ownerId, changes }, outcome.results);
      sender.sendSoon();
      return null;
    },
    sendNow: () => sender.sendNow(),
    forget: (refused) => void outbox.remove(refused),
    mirrored: (key) => mirror.get(key),
    savedQuery,
    refreshGroupLinks: (groupId) => groupFeeds.refreshLinks(groupId),
    setDeviceValue(key, value) {
      state.setState((current) => ({ deviceValues: { ...current.deviceValues, [key]: value } }));
      deviceValues
        .write([[key, value === undefined ? null : JSON.stringify(value)]])
        .catch(() => state.setState({ isStorageFull: true }));
    },
    hintConnection: onReach,
    close: () => stops.forEach((stop) => stop()),
    discardMirror: discardCache,
  };
}
