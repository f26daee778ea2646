import { auth, renewToken } from '@/lib/firebase/app';
import { call, withCallTimeout } from '@/lib/firebase/call';
import type { firestore } from '@/lib/firebase/firestore';
import type { Server, Snapshot } from '@/lib/sync/ports';
import type { Edit, EditOutcome, RecordChange } from '@/types/edit';
import { backoffMs } from '@/utils/async';
import { cascades, changesProfile } from '@/utils/edits/changes';
import { pathsRead } from '@/utils/edits/commit';
import { movesPlanToSeason } from '@/utils/team/practice';

/** The app's transaction makes a request per document; the function reads them all in one. */
const MOST_DIRECT_READS = 12;

const hasServerFollowUp = (change: RecordChange): boolean =>
  cascades(change) || changesProfile(change) || movesPlanToSeason(change);

function needsFunction(uid: string, edits: readonly Edit[]): boolean {
  return (
    edits.some(({ ownerId, changes }) => ownerId !== uid || changes.some(hasServerFollowUp)) ||
    pathsRead(uid, edits).length > MOST_DIRECT_READS
  );
}

/** The first screen comes from the mirror, so it doesn't wait for the Firestore SDK to download. */
async function loadFirestore(failures: number = 0): Promise<typeof firestore> {
  try {
    return (await import('@/lib/firebase/firestore')).firestore;
  } catch {
    await new Promise((resume) => setTimeout(resume, backoffMs(failures + 1)));
    return loadFirestore(failures + 1);
  }
}

export function connectServer(uid: string): Server {
  let firestorePromise: Promise<typeof firestore> | undefined;
  const getFirestore = (): Promise<typeof firestore> => (firestorePromise ??= loadFirestore());
  let isListening = true;

  async function commit(edits: readonly Edit[]): Promise<EditOutcome[]> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== uid) throw new Error('These edits wait for their own coach to sign in.');
    const throughFunction = (): Promise<EditOutcome[]> =>
      call('commitEdits', { coachId: uid, edits: [...edits] });
    if (needsFunction(uid, edits)) return throughFunction();
    // A failed transaction doesn't say which edit was at fault, or whether only the token was. The function does.
    return (await getFirestore()).commit(uid, edits).catch(throughFunction);
  }

  return {
    commit: (edits) => withCallTimeout(commit(edits)),
    listen(query, onSnapshot, onDisconnect) {
      let isStopped = false;
      const onConfirmed = (snapshot: Snapshot): void => {
        isListening = true;
        if (!isStopped) onSnapshot(snapshot);
      };
      const onUnconfirmed = (wasRefused: boolean): void => {
        if (!onDisconnect || isStopped) return;
        if (wasRefused) renewToken();
        isListening = false;
        onDisconnect();
      };
      const started = getFirestore().then(({ listen }) => listen(query, onConfirmed, onUnconfirmed));
      return () => {
        isStopped = true;
        void started.then((stop) => stop());
      };
    },
    groupLinks: (groupId) => call('getGroupLinks', { groupId }),
    reconnect() {
      if (!isListening) void getFirestore().then(({ reconnect }) => reconnect());
    },
  };
}
