import type { AgeGroup } from '@/constants/sports';
import type { Brief, Scope } from '@/types/ai';
import { focusTagsOf } from '@/utils/sport';

// The lists' lengths share no factor, so stepping through them together mixes them well.
// Half of the sports have no starter drills, and the last has no court.
const SPORTS = [
  'Basketball',
  'Volleyball',
  'Ice hockey',
  'Soccer',
  'Handball',
  'Baseball',
  'Tennis',
  'Ultimate',
];
const SCOPES: Scope[] = ['plan', 'drill', 'plan', 'warmup', 'drill'];
const AGE_GROUPS: AgeGroup[] = ['U6', 'U8', 'U10', 'U12', 'U14', 'U17', 'Adult'];
const PLAYER_COUNTS = [4, 6, 8, 9, 10, 12, 13, 15, 18, 24, 30];
const PLAN_MINUTES = [30, 60, 90];

export const EVAL_BRIEFS: readonly Brief[] = Array.from({ length: 40 }, (_, index) => {
  const from = <Value>(values: readonly Value[], step: number = index): Value =>
    values[step % values.length]!;
  const scope = from(SCOPES);
  const tags = focusTagsOf(from(SPORTS));
  const round = Math.floor(index / SPORTS.length);
  return {
    scope,
    sport: from(SPORTS),
    ageGroup: from(AGE_GROUPS),
    playerCount: from(PLAYER_COUNTS),
    minutes: scope === 'plan' ? from(PLAN_MINUTES) : 10,
    tags: scope === 'plan' ? [from(tags, round), from(tags, round + 1)] : [from(tags, round)],
  };
});
