import { type ReactNode, useState } from 'react';
import { useReadTables } from '@/hooks/use-records';
import { NewPlanSheet } from '@/screens/plan/NewPlanSheet';
import type { ScheduleEntry } from '@/utils/season/entries';
import { practiceSeed } from '@/utils/season/practice-seed';

/** For a practice event that has no plan yet. */
export function PlanPracticeSheet({
  entry,
  onClose,
}: {
  entry: ScheduleEntry;
  onClose: () => void;
}): ReactNode {
  const readTables = useReadTables();
  const [seed] = useState(() => {
    const tables = readTables();
    const season = tables.seasons.get(entry.seasonId ?? '');
    return season && practiceSeed(entry, season, tables);
  });
  return <NewPlanSheet seed={seed} onClose={onClose} />;
}
