import { MESSAGES } from '@/constants/messages';
import { STALE_SIGN_IN } from '@/utils/account/recent-sign-in';
import { CallError } from '@/utils/call-error';

type Explanation = ConstructorParameters<typeof CallError>;

// One wording for all three, so that the form doesn't tell a stranger which addresses have accounts.
const MISMATCH: Explanation = ['invalid', "That email and password don't match."];
const ENDED: Explanation = ['signedOut', 'Your sign-in has ended. Sign in again.'];
const WEAK: Explanation = [
  'invalid',
  'That password is too easy to guess. Choose a longer, more varied one.',
];

const EXPLANATIONS: Record<string, Explanation> = {
  'auth/invalid-credential': MISMATCH,
  'auth/wrong-password': MISMATCH,
  'auth/user-not-found': MISMATCH,
  'auth/invalid-email': ['invalid', "That email address isn't valid."],
  'auth/email-already-in-use': ['invalid', 'That email already has an account. Sign in instead.'],
  'auth/weak-password': WEAK,
  'auth/password-does-not-meet-requirements': WEAK,
  'auth/too-many-requests': ['limit', 'Too many tries. Wait a few minutes, or use an email link.'],
  'auth/user-disabled': ['signedOut', 'This account has been turned off.'],
  'auth/user-token-expired': ENDED,
  'auth/invalid-user-token': ENDED,
  'auth/requires-recent-login': ['denied', STALE_SIGN_IN],
  'auth/network-request-failed': ['offline', MESSAGES.offline],
};

/** Firebase Auth's failures in plain words. One that we don't know keeps its code, for whoever runs the service. */
export function explainAuthError(error: unknown): CallError {
  if (error instanceof CallError) return error;
  const { code = 'unknown' } = Object(error) as { code?: string };
  const [reason, message] = EXPLANATIONS[code] ?? ['failed', `That didn't work (${code}). Try again.`];
  return new CallError(reason, message);
}
