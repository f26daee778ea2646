import { randomInt } from 'node:crypto';
import type { CollectionReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { PublicContext } from '@/backend/context';
import { hourlyLimit } from '@/backend/counters';
import { refuse } from '@/backend/refuse';
import { runSerially } from '@/backend/run-serially';
import { LIMITS } from '@/constants/limits';
import { CODE_SYMBOLS, codeFormat, isCode, normalizeCode } from '@/utils/codes';

const TRIES = 5;

export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_SYMBOLS[randomInt(CODE_SYMBOLS.length)]).join('');
}

/** A code that no document in the collection has as its id. */
export async function unusedCode(
  transaction: Transaction,
  codes: CollectionReference,
  draw: () => string,
): Promise<string> {
  for (let attempt = 0; attempt < TRIES; attempt += 1) {
    const code = draw();
    if (!(await transaction.get(codes.doc(code))).exists) return code;
  }
  return refuse('failed', "Couldn't make a code. Try again.");
}

/**
 * The document of a typed code. Only misses count towards the limit, since a team shares one Wi-Fi.
 * Past it right codes are refused too, or the refusals would tell a guesser which is right.
 */
export async function findByCode(
  context: PublicContext,
  codes: CollectionReference,
  typed: string,
  length: number,
): Promise<DocumentSnapshot> {
  const code = normalizeCode(typed);
  if (!isCode(code, length)) refuse('invalid', codeFormat(length));

  const misses = hourlyLimit(context, `wrong code ${context.callerAddress}`, LIMITS.wrongCodesPerHour);
  // Concurrent lookups would all read the counter before any miss among them had been counted.
  return runSerially(context.callerAddress, async () => {
    const [found, isLockedOut] = await Promise.all([codes.doc(code).get(), misses.isReached()]);
    if (isLockedOut || (!found.exists && !(await misses.take()))) {
      refuse('limit', `That's ${LIMITS.wrongCodesPerHour} wrong codes. Try again in an hour.`);
    }
    return found.exists ? found : refuse('notFound', "We don't know that code. Check it and try again.");
  });
}
