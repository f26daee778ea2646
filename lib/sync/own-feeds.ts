import * as z from 'zod';
import { type KeyValueStore, parseJson } from '@/lib/storage/key-value-store';
import { type Mirror, OWN_FEED, wholeRecords } from '@/lib/sync/mirror';
import type { Server, Snapshot, Stop } from '@/lib/sync/ports';
import type { RecordKind } from '@/types/records';
import { collectionPath } from '@/utils/edits/records';

/** A write may commit a little after the time stamped on it, so the cursor stays this far behind. */
const TRAIL_MS = 3 * 60_000;

/** Past this many results, listening again from the cursor frees the SDK's own copy of them. */
const LARGE_RESULT = 200;

const cursorSchema = z.object({
  /** Every record stamped up to this server time is in the mirror. */
  since: z.number(),
  newest: z.number(),
  /** The device's clock when `newest` was first seen. Only the time elapsed since is trusted. */
  seenAt: z.number(),
  /** No longer matches once a stored record has been evicted, damaged or overwritten by an older one. */
  revTotal: z.number(),
});
type Cursor = z.infer<typeof cursorSchema>;

function advance(cursor: Cursor | undefined, mirror: Mirror, kind: RecordKind): Cursor {
  const records = mirror.records(OWN_FEED, kind);
  const newest = records.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), 0);
  const revTotal = records.reduce((total, { rev }) => total + rev, 0);
  const seenAt = cursor?.newest === newest ? cursor.seenAt : Date.now();
  const earliestServerTime = newest + Math.max(0, Date.now() - seenAt);
  return { since: Math.max(0, Math.min(newest, earliestServerTime - TRAIL_MS)), newest, seenAt, revTotal };
}

/**
 * Follows one kind of the coach's own records, reading only what has changed since the last run.
 * `onWhole` is called whenever the mirror is known to hold all of them.
 */
export async function followOwnRecords(
  server: Server,
  mirror: Mirror,
  cursors: KeyValueStore,
  uid: string,
  kind: RecordKind,
  onWhole: () => void,
): Promise<Stop> {
  const saved = cursorSchema.safeParse(parseJson(await cursors.read(kind))).data;
  let cursor = saved?.revTotal === advance(undefined, mirror, kind).revTotal ? saved : undefined;
  if (cursor) onWhole();

  function listen(): Stop {
    const updatedAfter = cursor?.since ?? 0;
    return server.listen({ path: collectionPath(uid, kind), updatedAfter }, ({ changed, ids }: Snapshot) => {
      mirror.accept(OWN_FEED, wholeRecords(kind, changed));
      // Saved after the records, so that it never runs ahead of them.
      cursor = advance(cursor, mirror, kind);
      void cursors.write([[kind, JSON.stringify(cursor)]]);
      onWhole();
      if (ids.length > LARGE_RESULT && cursor.since > updatedAfter + TRAIL_MS) {
        stop();
        stop = listen();
      }
    });
  }
  let stop = listen();
  return () => stop();
}
