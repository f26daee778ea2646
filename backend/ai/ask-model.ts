import * as logger from 'firebase-functions/logger';
import { spendAllowance } from '@/backend/ai/allowance';
import { ModelUnreachedError, type Question } from '@/backend/ai/model';
import type { CoachContext } from '@/backend/context';
import { groupsOf } from '@/backend/groups/membership';
import { refuse } from '@/backend/refuse';
import { AI_LIMITS } from '@/constants/ai';
import { MESSAGES } from '@/constants/messages';
import { collectionPath } from '@/utils/edits/records';
import { withholdNames } from '@/utils/team/withhold-names';

async function readAthleteNames({ db }: CoachContext, ownerId: string): Promise<string[]> {
  const most = AI_LIMITS.athletesPerRoster;
  const roster = db.collection(collectionPath(ownerId, 'athletes')).where('deleted', '==', false);
  const { docs } = await roster
    .select('name')
    .limit(most + 1)
    .get();
  if (docs.length > most) refuse('invalid', `AI works with rosters of up to ${most} athletes.`);
  return docs.map((athlete) => String(athlete.get('name')));
}

/** An assistant's own plans and drills name the athletes of the head coaches whom they assist. */
async function readRosterOwnerIds({ db, uid }: CoachContext, ownerId: string): Promise<string[]> {
  const { docs: groups } = await groupsOf(db, uid).select('ownerId').get();
  return [...new Set([ownerId, uid, ...groups.map((group) => String(group.get('ownerId')))])];
}

/**
 * The one way to the model: names are withheld, the request is counted and the answer is validated.
 * `prepare` reads `ownerId`'s records within the same deadline, and refuses a caller who may not.
 */
export async function askModel<Answer, Result>(
  context: CoachContext,
  ownerId: string,
  prepare: () => Promise<Question<Answer, Result>>,
): Promise<Result> {
  const deadline = AbortSignal.timeout(AI_LIMITS.modelTimeoutMs);
  const { read, ...prompt } = await prepare();
  const rosterOwnerIds = await readRosterOwnerIds(context, ownerId);
  const rosters = await Promise.all(rosterOwnerIds.map((id) => readAthleteNames(context, id)));
  const data = withholdNames(prompt.data, rosters.flat());

  const refund = await spendAllowance(context);
  try {
    if (deadline.aborted) throw new ModelUnreachedError('Time ran out before the model was asked.');
    return read(prompt.schema.parse(await context.model.complete({ ...prompt, data }, deadline)));
  } catch (error) {
    if (error instanceof ModelUnreachedError) await refund();
    // Only the message: the error itself carries the whole request.
    logger.error(`The ${prompt.task} request failed: ${(error as Error).message}`);
    return refuse('failed', MESSAGES.generationFailed);
  }
}
