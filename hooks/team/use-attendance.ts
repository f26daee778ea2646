import { useMemo } from 'react';
import { useMarks } from '@/hooks/team/use-marks';
import { useRecord, useTable } from '@/hooks/use-records';
import { useServerDocuments } from '@/hooks/use-server-documents';
import { useWorkspace } from '@/hooks/use-workspace';
import type { ServerQuery } from '@/lib/sync/ports';
import { attendanceSchema } from '@/types/attendance';
import type { RosterGroup } from '@/types/records';
import { collectionPath } from '@/utils/edits/records';
import { type AthleteOnBoard, type Headcount, headcount, withStates } from '@/utils/team/attendance';
import { type Practice, practiceOf } from '@/utils/team/practice';
import { athletesIn } from '@/utils/team/roster';

interface PracticeAttendance {
  /** Whether the practice links a roster group. */
  readonly isEnabled: boolean;
  readonly groups: readonly RosterGroup[];
  /** Those linked now, once each and by name. */
  readonly athletes: readonly AthleteOnBoard[];
  readonly counts: Headcount;
  /** False until the device or the server has given the answers. Until then everyone is unknown. */
  readonly isLoaded: boolean;
  /** Whether the server has confirmed the answers since they were opened. */
  readonly isFresh: boolean;
}

function createAttendanceQuery({ id, ownerId }: Practice): ServerQuery {
  return { path: collectionPath(ownerId, 'attendance'), where: [['planId', '==', id]] };
}

/** Live attendance of a plan, or of a practice event that has no plan yet. */
export function useAttendance(planId: string): PracticeAttendance {
  const { uid } = useWorkspace();
  const plan = useRecord('plans', planId);
  const event = useRecord('events', planId);
  const season = useRecord('seasons', event?.seasonId);
  const practice = useMemo(() => practiceOf(plan, event, season), [plan, event, season]);
  const rosterGroups = useTable('rosterGroups');
  const roster = useTable('athletes');

  const groupIds = practice?.rosterGroupIds;
  const groups = useMemo(
    () => groupIds?.flatMap((id) => rosterGroups.get(id) ?? []) ?? [],
    [groupIds, rosterGroups],
  );
  const linked = useMemo(() => athletesIn(groups, roster), [groups, roster]);
  const isEnabled = groups.length > 0;

  // The rules deny a member's query until the server has the plan or the event.
  const isReadable = practice?.ownerId === uid || Boolean(plan?.rev || event);
  const query = practice && isEnabled && isReadable ? createAttendanceQuery(practice) : null;
  const { documents: answers, isFresh } = useServerDocuments(query, attendanceSchema);
  const { marks } = useMarks(planId);

  return useMemo(() => {
    const athletes = withStates(linked, answers ?? [], marks);
    return {
      isEnabled,
      groups,
      athletes,
      counts: headcount(athletes),
      isLoaded: answers !== undefined,
      isFresh,
    };
  }, [isEnabled, groups, linked, answers, marks, isFresh]);
}
