import type { Firestore } from 'firebase-admin/firestore';
import { readRecord, readRecords } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import { MESSAGES } from '@/constants/messages';
import type { Attendance, AttendanceState } from '@/types/attendance';
import { recordPath } from '@/utils/edits/records';
import type { Practice } from '@/utils/team/practice';

/** The answer that reaches the server last wins. Only an athlete in a linked roster group can have one. */
export async function recordAnswer(
  db: Firestore,
  { id: planId, ownerId, seasonId, rosterGroupIds }: Practice,
  athleteId: string,
  state: AttendanceState | null,
  changedAt: number,
): Promise<void> {
  const [groups, athlete] = await Promise.all([
    readRecords(db, ownerId, 'rosterGroups', rosterGroupIds),
    readRecord(db, ownerId, 'athletes', athleteId),
  ]);
  if (groups.length === 0) refuse('denied', MESSAGES.attendanceOff);
  if (!athlete || !groups.some(({ athleteIds }) => athleteIds.includes(athleteId))) {
    refuse('denied', "That athlete isn't on the list for this practice.");
  }
  const answer = db.doc(recordPath(ownerId, 'attendance', `${planId}.${athleteId}`));
  if (state === null) await answer.delete();
  else await answer.set({ ownerId, seasonId, planId, athleteId, state, changedAt } satisfies Attendance);
}
