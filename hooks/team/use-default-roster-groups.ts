import { useActiveSeasons } from '@/hooks/season/use-active-seasons';
import { useOwnRecords } from '@/hooks/use-records';
import { getDefaultRosterGroupIds } from '@/utils/team/roster-links';

export function useDefaultRosterGroupIds(): string[] {
  return getDefaultRosterGroupIds(useOwnRecords('rosterGroups'), useActiveSeasons());
}
