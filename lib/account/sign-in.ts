import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';
import { expectDeletionOf } from '@/lib/account/current-account';
import { auth } from '@/lib/firebase/app';
import { call } from '@/lib/firebase/call';
import type { Credentials, RedeemedLink } from '@/types/account';
import { CallError } from '@/utils/call-error';

export async function signedInUser(): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new CallError('signedOut', 'Sign in to continue.');
  return auth.currentUser;
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

export async function signUp({ email, password }: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password);
}

/** Redeeming uses a link up, so its answer is kept until Auth has taken it, in case the connection drops between. */
const redeemed = new Map<string, RedeemedLink>();

export async function signInWithLink(token: string): Promise<RedeemedLink> {
  const link = redeemed.get(token) ?? (await call('redeemMagicLink', { token }));
  redeemed.set(token, link);
  await signInWithCustomToken(auth, link.customToken);
  redeemed.delete(token);
  return link;
}

export async function signInAgain(password: string): Promise<void> {
  const user = await signedInUser();
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password));
}

export function signOut(): Promise<void> {
  expectDeletionOf(null);
  return auth.signOut();
}

/** Calls `listener` when Auth restores, signs in or signs out the user. */
export function subscribeToUser(listener: () => void): () => void {
  return onAuthStateChanged(auth, listener);
}

/** True until Auth has answered, so that the password is never withheld from a coach who has one. */
export function hasPassword(): boolean {
  return (
    auth.currentUser?.providerData.some(({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID) ??
    true
  );
}
