import type { CoachContext } from '@/backend/context';
import { giveBackOne, takeOne } from '@/backend/counters';
import { refuse } from '@/backend/refuse';
import { AI_LIMITS } from '@/constants/ai';
import { MESSAGES } from '@/constants/messages';
import { allowanceDay, allowanceReset } from '@/utils/ai/allowance-day';
import { recordPath } from '@/utils/edits/records';

/** Counts one request for the coach and one for the whole service, or refuses. Resolves to its refund. */
export async function spendAllowance({
  db,
  uid,
  clock,
  settings,
}: CoachContext): Promise<() => Promise<unknown>> {
  const day = allowanceDay(clock());
  const fields = { expiresAt: allowanceReset(day) };
  const own = db.doc(recordPath(uid, 'aiUsage', day));
  const everyones = db.doc(`rateLimits/ai-${day}`);

  // The coach's own comes first, so that one who is past it can't use up everyone's.
  if (!(await takeOne(own, AI_LIMITS.requestsPerDay, fields))) refuse('limit', MESSAGES.dailyLimit);
  if (!(await takeOne(everyones, settings.AI_DAILY_CAP, fields))) {
    await giveBackOne(own);
    refuse('limit', MESSAGES.dailyLimit);
  }
  return () => Promise.all([giveBackOne(own), giveBackOne(everyones)]);
}
