import { ACCOUNT_LIMITS } from '@/types/account';

export const STALE_SIGN_IN = "Confirm that it's you first.";

/** Both in milliseconds of server time. */
export function isRecentSignIn(signedInAt: number, now: number): boolean {
  return now - signedInAt <= ACCOUNT_LIMITS.recentSignInMinutes * 60_000;
}
