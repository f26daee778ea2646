import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { RefusalReason } from '@/types/callables/contract';

const STATUS: Record<RefusalReason, FunctionsErrorCode> = {
  invalid: 'invalid-argument',
  signedOut: 'unauthenticated',
  denied: 'permission-denied',
  notFound: 'not-found',
  ended: 'failed-precondition',
  limit: 'resource-exhausted',
  failed: 'internal',
};

/** The message is shown to the user as it stands. */
export function refuse(reason: RefusalReason, message: string): never {
  throw new HttpsError(STATUS[reason], message, { reason, message });
}
