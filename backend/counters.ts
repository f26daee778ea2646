import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type DocumentReference, FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import type { PublicContext } from '@/backend/context';

const HOUR_MS = 3_600_000;
const LOST_RACE: unknown[] = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];

/**
 * Adds one to the document's `count` unless it has reached the limit. `fields` are stored with the first.
 * Compare-and-set is exact under a race, and several times quicker there than a transaction.
 */
export async function takeOne(counter: DocumentReference, limit: number, fields: object): Promise<boolean> {
  for (;;) {
    const snapshot = await counter.get();
    const count: number = snapshot.get('count') ?? 0;
    if (count >= limit) return false;
    try {
      if (snapshot.exists)
        await counter.update({ count: count + 1 }, { lastUpdateTime: snapshot.updateTime });
      else await counter.create({ ...fields, count: 1 });
      return true;
    } catch (error) {
      if (!LOST_RACE.includes((error as { code?: unknown }).code)) throw error;
      await sleep(Math.random() * 25);
    }
  }
}

export async function giveBackOne(counter: DocumentReference): Promise<void> {
  await counter.update({ count: FieldValue.increment(-1) });
}

export interface HourlyLimit {
  isReached(): Promise<boolean>;
  /** False when the limit has been reached. */
  take(): Promise<boolean>;
}

/** The subject is stored hashed, since it holds a network or mail address. */
export function hourlyLimit({ db, clock }: PublicContext, subject: string, limit: number): HourlyLimit {
  const hour = Math.floor(clock() / HOUR_MS);
  const counter = db.doc(`rateLimits/${createHash('sha256').update(`${hour} ${subject}`).digest('hex')}`);
  return {
    isReached: async () => ((await counter.get()).get('count') ?? 0) >= limit,
    take: () => takeOne(counter, limit, { expiresAt: new Date((hour + 1) * HOUR_MS) }),
  };
}
