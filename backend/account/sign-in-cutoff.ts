import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { PublicContext } from '@/backend/context';

/** Well past the hour that an ID token lasts. */
const KEPT_MS = 24 * 3_600_000;

/** Times are in seconds, as `auth_time` is. */
interface SignInCutoff {
  /** Rules and callables turn away a sign-in from before this. */
  readonly authTime: number;
  /** Once a deletion has begun, `authTime` admits nobody, and this says which sign-ins may finish it. */
  readonly deletionAuthTime?: number;
}

const cutoffOf = (db: Firestore, uid: string): DocumentReference => db.doc(`signInCutoffs/${uid}`);

export async function readCutoff(db: Firestore, uid: string): Promise<SignInCutoff> {
  return { authTime: 0, ...(await cutoffOf(db, uid).get()).data() };
}

export async function endSignInsBefore(
  { db, clock }: PublicContext,
  uid: string,
  authTime: number,
): Promise<void> {
  const cutoff = cutoffOf(db, uid);
  await db.runTransaction(async (transaction) => {
    const isBeingDeleted = (await transaction.get(cutoff)).get('deletionAuthTime') !== undefined;
    if (isBeingDeleted) transaction.update(cutoff, { deletionAuthTime: authTime });
    else transaction.set(cutoff, { authTime, expiresAt: new Date(clock() + KEPT_MS) });
  });
}

/** It has no expiry yet: a half-deleted account stays shut until the deletion is finished. */
export async function lockForDeletion(db: Firestore, uid: string): Promise<void> {
  const { authTime, deletionAuthTime = authTime } = await readCutoff(db, uid);
  await cutoffOf(db, uid).set({ authTime: Number.MAX_SAFE_INTEGER, deletionAuthTime } satisfies SignInCutoff);
}

export async function letLockExpire({ db, clock }: PublicContext, uid: string): Promise<void> {
  await cutoffOf(db, uid).update({ expiresAt: new Date(clock() + KEPT_MS) });
}
