import type { FirebaseAuthError } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { deleteLinksTo } from '@/backend/account/magic-links';
import { letLockExpire, lockForDeletion } from '@/backend/account/sign-in-cutoff';
import type { CoachContext } from '@/backend/context';
import { deleteGroup, groupsOf, removeMember } from '@/backend/groups/membership';
import { deleteAll, drainQuery } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import { isRecentSignIn, STALE_SIGN_IN } from '@/utils/account/recent-sign-in';
import { recordPath } from '@/utils/edits/records';

async function endSharing(db: Firestore, uid: string): Promise<void> {
  await Promise.all([
    // A code stays, naming nobody, so that it is never given to another plan.
    drainQuery(db.collection('shareCodes').where('createdBy', '==', uid), (batch, { ref }) =>
      batch.set(ref, { active: false }),
    ),
    deleteAll(db.collection('teamLinks').where('ownerId', '==', uid)),
    deleteAll(db.collection('invites').where('ownerId', '==', uid)),
  ]);
}

async function leaveGroups(db: Firestore, uid: string): Promise<void> {
  const { docs } = await groupsOf(db, uid).get();
  await Promise.all(
    docs.map((group) =>
      group.get('ownerId') === uid
        ? deleteGroup(db, { id: group.id, ownerId: uid })
        : removeMember(db, uid, group.id, uid),
    ),
  );
}

/** Families and assistants lose their way in before the records go, or they could add to them. */
async function sweep(db: Firestore, uid: string): Promise<void> {
  await endSharing(db, uid);
  await leaveGroups(db, uid);
  await db.recursiveDelete(db.doc(recordPath(uid, 'coaches', uid)));
}

async function deleteSignIn({ db, auth, uid }: CoachContext): Promise<void> {
  try {
    const { email } = await auth.getUser(uid);
    if (email) await deleteLinksTo(db, email);
    await auth.deleteUser(uid);
  } catch (error) {
    if ((error as FirebaseAuthError).code !== 'auth/user-not-found') throw error;
  }
}

/** Every step is safe to repeat, and the sign-in goes last, so the coach can finish an interrupted run. */
export async function deleteAccount({ coachId }: { coachId: string }, context: CoachContext): Promise<null> {
  const { db, uid, signedInAt, clock } = context;
  if (coachId !== uid)
    refuse('signedOut', "You're now signed in to another account, so nothing was deleted.");
  if (!isRecentSignIn(signedInAt, clock())) refuse('denied', STALE_SIGN_IN);

  await lockForDeletion(db, uid);
  await sweep(db, uid);
  // A call that was already past the lock may have written behind the first sweep.
  await sweep(db, uid);
  await letLockExpire(context, uid);
  await deleteSignIn(context);
  return null;
}
