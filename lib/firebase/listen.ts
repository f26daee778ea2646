import {
  collection,
  doc,
  type DocumentSnapshot,
  type Firestore,
  onSnapshot,
  type Query,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { ServerDocument, ServerQuery, Snapshot, Stop } from '@/lib/sync/ports';
import { backoffMs } from '@/utils/async';

const WITH_METADATA = { includeMetadataChanges: true };

export function collectionQuery(
  db: Firestore,
  { path, where: filters = [], updatedAfter }: ServerQuery,
): Query {
  const since = updatedAfter ? [where('updatedAt', '>', Timestamp.fromMillis(updatedAfter))] : [];
  return query(collection(db, path), ...filters.map((filter) => where(...filter)), ...since);
}

export function listen(
  db: Firestore,
  target: ServerQuery,
  onConfirmed: (snapshot: Snapshot) => void,
  onUnconfirmed: (wasRefused: boolean) => void,
): Stop {
  const unreported = new Map<string, DocumentSnapshot>();
  let failures = 0;

  function report(all: DocumentSnapshot[], changed: DocumentSnapshot[], isFromCache: boolean): void {
    changed.forEach((document) => unreported.set(document.id, document));
    // Offline, the SDK answers from its empty cache. Passing that on would wipe the mirror.
    if (isFromCache) return onUnconfirmed(false);
    const documents = all.flatMap(({ id }): ServerDocument[] => {
      const data = unreported.get(id)?.data();
      return data ? [{ ...data, id }] : [];
    });
    unreported.clear();
    failures = 0;
    onConfirmed({ ids: all.map(({ id }) => id), changed: documents });
  }

  // The SDK never restarts a listener that has failed.
  function retry(): void {
    failures += 1;
    const timer = setTimeout(() => (stop = start()), backoffMs(failures));
    stop = () => clearTimeout(timer);
    onUnconfirmed(true);
  }

  function start(): Stop {
    if (target.path.split('/').length % 2 === 0) {
      return onSnapshot(doc(db, target.path), WITH_METADATA, {
        next: (found) => report(found.exists() ? [found] : [], [found], found.metadata.fromCache),
        error: retry,
      });
    }
    return onSnapshot(collectionQuery(db, target), WITH_METADATA, {
      next: (found) =>
        report(
          found.docs,
          found.docChanges().map((change) => change.doc),
          found.metadata.fromCache,
        ),
      error: retry,
    });
  }

  let stop = start();
  return () => stop();
}
