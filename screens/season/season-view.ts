import type { Season } from '@/types/records';

export interface SeasonViewProps {
  season: Season;
  /** A shared season is read-only to the members of its group. */
  isOwner: boolean;
}
