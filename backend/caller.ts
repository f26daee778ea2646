import type { CallableRequest } from 'firebase-functions/https';
import type { CoachContext, PublicContext } from '@/backend/context';
import { refuse } from '@/backend/refuse';

/** The caller can forge the left of `X-Forwarded-For`, so count from the right, past our own proxies. */
export function callerAddress(forwardedFor: string | undefined, trustedProxies: number): string {
  return (
    forwardedFor
      ?.split(',')
      .at(-1 - trustedProxies)
      ?.trim() || 'unknown'
  );
}

/** A token outlives a revocation by up to an hour, so its sign-in time is compared with the cutoff. */
export async function asCoach(
  context: PublicContext,
  signIn: CallableRequest['auth'],
): Promise<CoachContext> {
  if (!signIn) refuse('signedOut', 'Sign in to continue.');
  const cutoff = await context.db.doc(`signInCutoffs/${signIn.uid}`).get();
  if (signIn.token.auth_time < (cutoff.get('authTime') ?? 0))
    refuse('signedOut', 'Sign in again to continue.');
  return { ...context, uid: signIn.uid, signedInAt: signIn.token.auth_time * 1000 };
}
