import type { Firestore } from 'firebase-admin/firestore';
import { readRecord, readRecords } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import { MESSAGES } from '@/constants/messages';
import type { Attendance, AttendanceState } from '@/types/attendance';
import { recordPath } from '@/utils/edits/records';
import type { Practice } from '@/utils/team/practice';

interface Answer {
  readonly athleteId: string;
  /** Null deletes the answer. */
  readonly state: AttendanceState | null;
  readonly changedAt: number;
}

/**
 * Saves the answer for all of `practices` or for none. The answer that reaches the server last wins.
 * Only an athlete in a linked roster group can have one.
 */
export async function recordAnswer(
  db: Firestore,
  ownerId: string,
  practices: readonly Practice[],
  { athleteId, state, changedAt }: Answer,
): Promise<void> {
  const groupIds = practices.flatMap(({ rosterGroupIds }) => rosterGroupIds);
  const [groups, athlete] = await Promise.all([
    readRecords(db, ownerId, 'rosterGroups', groupIds),
    readRecord(db, ownerId, 'athletes', athleteId),
  ]);
  const batch = db.batch();
  for (const { id: planId, seasonId, rosterGroupIds } of practices) {
    const linkedGroups = groups.filter(({ id }) => rosterGroupIds.includes(id));
    if (linkedGroups.length === 0) refuse('denied', MESSAGES.attendanceOff);
    if (!athlete || !linkedGroups.some(({ athleteIds }) => athleteIds.includes(athleteId))) {
      refuse('denied', "That athlete isn't on the list for this practice.");
    }
    const reference = db.doc(recordPath(ownerId, 'attendance', `${planId}.${athleteId}`));
    if (state === null) batch.delete(reference);
    else
      batch.set(reference, { ownerId, seasonId, planId, athleteId, state, changedAt } satisfies Attendance);
  }
  await batch.commit();
}
