import type { CallableRequest } from 'firebase-functions/https';
import { readCutoff } from '@/backend/account/sign-in-cutoff';
import type { CoachContext, PublicContext } from '@/backend/context';
import { refuse } from '@/backend/refuse';
import type { CallableName } from '@/types/callables';

const OPEN_DURING_DELETION: readonly CallableName[] = ['getAccountStatus', 'deleteAccount'];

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
  callable: CallableName,
): Promise<CoachContext> {
  if (!signIn) refuse('signedOut', 'Sign in to continue.');
  const { authTime, deletionAuthTime } = await readCutoff(context.db, signIn.uid);
  if (deletionAuthTime !== undefined && !OPEN_DURING_DELETION.includes(callable))
    refuse('signedOut', 'This account is being deleted.');
  if (signIn.token.auth_time < (deletionAuthTime ?? authTime))
    refuse('signedOut', 'Sign in again to continue.');
  return { ...context, uid: signIn.uid, signedInAt: signIn.token.auth_time * 1000 };
}
