import NetInfo from '@react-native-community/netinfo';
import { onAuthStateChanged } from 'firebase/auth';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { auth } from '@/lib/firebase/app';
import { connectServer } from '@/lib/firebase/server';
import { deviceStore } from '@/lib/storage/device-store';
import { parseJson, within } from '@/lib/storage/key-value-store';
import type { Stop } from '@/lib/sync/ports';
import { joinTabs } from '@/lib/sync/tabs';
import { openWorkspace, type Workspace } from '@/lib/sync/workspace';
import { oneAtATime } from '@/utils/async';

const REMEMBERED_KEY = 'account';

const identitySchema = z.object({ uid: z.string(), email: z.string() });
type Identity = z.infer<typeof identitySchema>;

export type AccountState =
  | { readonly status: 'starting' | 'signedOut' }
  | { readonly status: 'failed'; readonly error: unknown }
  | { readonly status: 'signedIn'; readonly email: string; readonly workspace: Workspace };

export const currentAccount = createStore<AccountState>(() => ({ status: 'starting' }));

/** Auth may notice a deletion, and sign the coach out, before the server's own answer arrives. */
let uidBeingDeleted: string | null = null;

export function expectDeletionOf(uid: string | null): void {
  uidBeingDeleted = uid;
}

async function switchTo(identity: Identity | null): Promise<void> {
  const current = currentAccount.getState();
  if (current.status === 'signedIn') {
    if (current.workspace.uid === identity?.uid) return;
    current.workspace.close();
    await current.workspace.discardMirror();
    if (current.workspace.uid === uidBeingDeleted) await within(deviceStore, uidBeingDeleted).clear('');
  }
  // With storage full the coach is still let in; only the next start has to wait for Auth.
  await deviceStore.write([[REMEMBERED_KEY, identity && JSON.stringify(identity)]]).catch(() => {});
  if (!identity) return currentAccount.setState({ status: 'signedOut' }, true);

  const { uid, email } = identity;
  const workspace = await openWorkspace(uid, deviceStore, connectServer(uid), joinTabs(uid));
  currentAccount.setState({ status: 'signedIn', email, workspace }, true);
  void NetInfo.fetch().then(({ isConnected }) => isConnected === false && workspace.hintConnection(false));
  await workspace.loaded;
}

const inTurn = oneAtATime();

function run(task: () => Promise<unknown>): void {
  inTurn(task).catch((error: unknown) => currentAccount.setState({ status: 'failed', error }, true));
}

/** Opens the remembered coach's data without waiting for Auth, which can take 30 s on a hanging network. */
export function followAccount(): Stop {
  run(async () => {
    const remembered = identitySchema.safeParse(parseJson(await deviceStore.read(REMEMBERED_KEY))).data;
    return remembered && switchTo(remembered);
  });
  const stopAuth = onAuthStateChanged(auth, (user) =>
    run(() => switchTo(user && { uid: user.uid, email: user.email ?? '' })),
  );

  // Left on, NetInfo would ping Google to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopHints = NetInfo.addEventListener(({ isConnected }) => {
    const account = currentAccount.getState();
    if (account.status === 'signedIn' && isConnected !== null) account.workspace.hintConnection(isConnected);
  });
  return () => {
    stopAuth();
    stopHints();
  };
}
