import type { CallableRequest } from 'firebase-functions/https';
import { IPv6 } from 'ipaddr.js';
import { readCutoff } from '@/backend/account/sign-in-cutoff';
import type { CoachContext, PublicContext } from '@/backend/context';
import { refuse } from '@/backend/refuse';
import type { CallableName } from '@/types/callables';

const OPEN_DURING_DELETION: readonly CallableName[] = ['getAccountStatus', 'deleteAccount'];

/** A household's IPv6 allocation. Its devices can use any address within it. */
const IPV6_PREFIX_LENGTH = 56;

/**
 * The key for per-caller rate limits: an IPv4 address or an IPv6 network.
 * The caller can forge the left of `X-Forwarded-For`, so count from the right, past our own proxies.
 */
export function callerAddress(forwardedFor: string | undefined, trustedProxies: number): string {
  const entries = forwardedFor?.split(',') ?? [];
  const entry = entries.at(-1 - trustedProxies)?.trim() || 'unknown';
  if (!IPv6.isValid(entry)) return entry;
  const address = IPv6.parse(entry);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return IPv6.networkAddressFromCIDR(`${entry}/${IPV6_PREFIX_LENGTH}`).toString();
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
