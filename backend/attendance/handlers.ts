import { recordAnswer } from '@/backend/attendance/answers';
import type { Handlers } from '@/backend/context';
import { mayRead } from '@/backend/groups/membership';
import { readRecord } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import type { attendanceCallables } from '@/types/callables/attendance';
import { practiceOf } from '@/utils/team/practice';

export const attendanceHandlers: Handlers<typeof attendanceCallables> = {
  async correctAttendance({ ownerId, planId, athleteId, state }, context) {
    const { db, clock } = context;
    const [plan, event] = await Promise.all([
      readRecord(db, ownerId, 'plans', planId),
      readRecord(db, ownerId, 'events', planId),
    ]);
    const season = await readRecord(db, ownerId, 'seasons', (plan ?? event)?.seasonId ?? null);
    const practice = practiceOf(plan, event, season);
    if (!practice || !((await mayRead(context, plan)) || (await mayRead(context, event && season)))) {
      refuse('denied', 'This practice has been deleted or is no longer shared with you.');
    }
    const changedAt = clock();
    await recordAnswer(db, ownerId, [practice], { athleteId, state, changedAt });
    return { changedAt };
  },
};
