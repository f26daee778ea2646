import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { auth, renewToken } from '@/lib/firebase/app';
import { call, withCallTimeout } from '@/lib/firebase/call';
import { commitDirectly } from '@/lib/firebase/commit-directly';
import { db } from '@/lib/firebase/firestore';
import { listen } from '@/lib/firebase/listen';
import type { Server } from '@/lib/sync/ports';
import type { Edit, EditOutcome } from '@/types/edit';
import { cascades, changesProfile } from '@/utils/edits/changes';
import { pathsRead } from '@/utils/edits/commit';

/** The app's transaction makes a request per document; the function reads them all in one. */
const MOST_DIRECT_READS = 12;

function needsFunction(uid: string, edits: readonly Edit[]): boolean {
  return (
    edits.some(
      ({ ownerId, changes }) => ownerId !== uid || changes.some(cascades) || changes.some(changesProfile),
    ) || pathsRead(uid, edits).length > MOST_DIRECT_READS
  );
}

async function commit(uid: string, edits: readonly Edit[]): Promise<EditOutcome[]> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw new Error('These edits wait for their own coach to sign in.');
  const throughFunction = (): Promise<EditOutcome[]> =>
    call('commitEdits', { coachId: uid, edits: [...edits] });
  // A failed transaction doesn't say which edit was at fault, or whether only the token was. The function does.
  return needsFunction(uid, edits)
    ? throughFunction()
    : commitDirectly(db, uid, edits).catch(throughFunction);
}

export function connectServer(uid: string): Server {
  let isListening = true;
  return {
    commit: (edits) => withCallTimeout(commit(uid, edits)),
    listen: (query, onSnapshot, onDisconnect) =>
      listen(
        db,
        query,
        (snapshot) => {
          isListening = true;
          onSnapshot(snapshot);
        },
        (wasRefused) => {
          if (!onDisconnect) return;
          if (wasRefused) renewToken();
          isListening = false;
          onDisconnect();
        },
      ),
    groupLinks: (groupId) => call('getGroupLinks', { groupId }),
    reconnect() {
      if (!isListening) void disableNetwork(db).then(() => enableNetwork(db));
    },
  };
}
