import { findByCode, randomCode, unusedCode } from '@/backend/codes';
import type { CoachContext, PublicContext } from '@/backend/context';
import { readRecord } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import { MESSAGES } from '@/constants/messages';
import type { InputOf } from '@/types/callables';
import type { Plan } from '@/types/records';
import { type ShareCode, shareCodeSchema } from '@/types/sharing';
import { normalizeCode, SHARE_CODE_LENGTH } from '@/utils/codes';
import { parseLive, recordPath } from '@/utils/edits/records';
import { hasCodeEnded } from '@/utils/share/expiry';

export function createShareCode(
  { planId, replace }: InputOf<'createShareCode'>,
  { db, uid, clock }: CoachContext,
  drawCode: () => string = () => randomCode(SHARE_CODE_LENGTH),
): Promise<ShareCode> {
  const codes = db.collection('shareCodes');
  const activeCodes = codes
    .where('createdBy', '==', uid)
    .where('planId', '==', planId)
    .where('active', '==', true);

  return db.runTransaction(async (transaction) => {
    // Read in the transaction, so that a delete comes either before it or after, and then revokes the new code.
    const plan = parseLive('plans', (await transaction.get(db.doc(recordPath(uid, 'plans', planId)))).data());
    if (!plan) refuse('denied', "This plan has been deleted, or it isn't yours to share.");

    const earlier = (await transaction.get(activeCodes)).docs.map((stored) =>
      shareCodeSchema.parse(stored.data()),
    );
    const working = earlier.find((shareCode) => !hasCodeEnded(shareCode, plan, clock()));
    if (working && !replace) return working;

    const code = await unusedCode(transaction, codes, drawCode);
    const shareCode: ShareCode = { code, planId, createdBy: uid, active: true, createdAt: clock() };
    for (const old of earlier) transaction.update(codes.doc(old.code), { active: false });
    transaction.create(codes.doc(code), shareCode);
    return shareCode;
  });
}

export async function revokeShareCode(
  { code }: InputOf<'revokeShareCode'>,
  { db, uid }: CoachContext,
): Promise<null> {
  const stored = await db.doc(`shareCodes/${normalizeCode(code)}`).get();
  // One reply for a stranger's code and an unknown one, or this would be a way to test guesses.
  if (stored.get('createdBy') !== uid) refuse('denied', "Only a plan's owner can revoke its code.");
  await stored.ref.update({ active: false });
  return null;
}

/** The plan that a typed code opens. */
export async function planOfCode(context: PublicContext, typed: string): Promise<Plan> {
  const { db, clock } = context;
  const stored = await findByCode(context, db.collection('shareCodes'), typed, SHARE_CODE_LENGTH);
  if (!stored.get('active')) refuse('ended', MESSAGES.noLongerShared);

  const shareCode = shareCodeSchema.parse(stored.data());
  const plan = await readRecord(db, shareCode.createdBy, 'plans', shareCode.planId);
  if (plan && !hasCodeEnded(shareCode, plan, clock())) return plan;
  // Once a family has been told that it is over, giving the plan a new date doesn't open it again.
  if (plan) await stored.ref.update({ active: false });
  return refuse('ended', MESSAGES.noLongerShared);
}
