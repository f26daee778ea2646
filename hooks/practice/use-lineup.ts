import isEqual from 'fast-deep-equal';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { useAttendance } from '@/hooks/team/use-attendance';
import type { Block } from '@/types/plan';
import type { Run } from '@/types/run';
import { updateLineup } from '@/utils/practice/stations';

/** The names of those who are IN, in dealing order. It is kept with the run, so a latecomer doesn't reshuffle the groups. */
export function useLineup(
  { athletes, isLoaded }: ReturnType<typeof useAttendance>,
  block: Block,
  run: Run,
  store: (run: Run) => void,
): string[] {
  const isFocused = useIsFocused();
  const dealt = run.lineup?.blockId === block.id ? run.lineup.athleteIds : [];
  const presentIds = athletes.filter(({ state }) => state === 'in').map(({ id }) => id);
  const athleteIds = isLoaded && block.stations ? updateLineup(dealt, presentIds) : dealt;

  useEffect(() => {
    if (isFocused && !isEqual(athleteIds, dealt))
      store({ ...run, lineup: { blockId: block.id, athleteIds } });
  });

  const names = new Map(athletes.map(({ id, name }) => [id, name]));
  return athleteIds.flatMap((id) => names.get(id) ?? []);
}
