import { updatePassword } from 'firebase/auth';
import { expectDeletionOf } from '@/lib/account/current-account';
import { signedInUser } from '@/lib/account/sign-in';
import { auth } from '@/lib/firebase/app';
import { call } from '@/lib/firebase/call';
import { isRecentSignIn, STALE_SIGN_IN } from '@/utils/account/recent-sign-in';
import { CallError } from '@/utils/call-error';

// Without a recent sign-in, both of these reject with the reason 'denied'.

export async function changePassword(password: string): Promise<void> {
  const user = await signedInUser();
  // A new token carries the server's time, which the device's clock may not match.
  const { claims } = await user.getIdTokenResult(true);
  if (!isRecentSignIn(Number(claims.auth_time) * 1000, Number(claims.iat) * 1000))
    throw new CallError('denied', STALE_SIGN_IN);
  await updatePassword(user, password);
}

/** Signing out then wipes all that this device kept for the coach, unsent edits included. */
export async function deleteAccount(coachId: string): Promise<void> {
  expectDeletionOf(coachId);
  await call('deleteAccount', { coachId }).catch((error: CallError) => {
    // After a timeout the server may still be at work on a large account.
    if (error.reason !== 'timeout') expectDeletionOf(null);
    throw error;
  });
  await auth.signOut();
}
