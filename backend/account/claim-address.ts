import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Auth, FirebaseAuthError, UserRecord } from 'firebase-admin/auth';
import { endSignInsBefore } from '@/backend/account/sign-in-cutoff';
import type { PublicContext } from '@/backend/context';
import type { RedeemedLink } from '@/types/account';

/** Auth's clock may run a little behind ours. */
const CLOCK_SLACK_MS = 100;

/** Creating comes first, so that a sign-up at the same moment can't leave two accounts or an error. */
function userOf(auth: Auth, email: string): Promise<UserRecord> {
  return auth.createUser({ email, emailVerified: true }).catch((error: FirebaseAuthError) => {
    if (error.code !== 'auth/email-already-exists') throw error;
    return auth.getUserByEmail(email);
  });
}

async function shutOutEarlierSignIns(context: PublicContext, uid: string): Promise<void> {
  const { auth } = context;
  // Replacing the password ends it and its sessions in one step, so neither can be used to renew the other.
  await auth.updateUser(uid, { password: randomBytes(48).toString('base64') });

  // `auth_time` is in whole seconds. Waiting out this one puts every old sign-in before the cutoff, and the new one after.
  const authTime = Math.floor(Date.now() / 1000) + 1;
  await endSignInsBefore(context, uid, authTime);
  await sleep(Math.max(0, authTime * 1000 + CLOCK_SLACK_MS - Date.now()));
  await auth.revokeRefreshTokens(uid);
  await auth.updateUser(uid, { providersToUnlink: ['password'] });
}

/**
 * Gives the account at this address to someone who has just proved that they read its mail.
 * Anyone can sign up with any address, so until now the account may have been a stranger's.
 */
export async function claimAddress(
  context: PublicContext,
  email: string,
): Promise<Pick<RedeemedLink, 'uid' | 'wasPasswordRemoved'>> {
  const { uid, emailVerified, providerData } = await userOf(context.auth, email);
  if (emailVerified) return { uid, wasPasswordRemoved: false };

  await shutOutEarlierSignIns(context, uid);
  // Verified last, so that the next link repeats a run that was interrupted.
  await context.auth.updateUser(uid, { email, emailVerified: true });
  return { uid, wasPasswordRemoved: providerData.some(({ providerId }) => providerId === 'password') };
}
