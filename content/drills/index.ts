import { ANY_SPORT_DRILLS } from '@/content/drills/any-sport';
import { BASKETBALL_DRILLS } from '@/content/drills/basketball';
import { ICE_HOCKEY_DRILLS } from '@/content/drills/ice-hockey';
import { SOCCER_DRILLS } from '@/content/drills/soccer';
import { VOLLEYBALL_DRILLS } from '@/content/drills/volleyball';
import type { StarterDrill } from '@/types/content';

export const STARTER_DRILLS: readonly StarterDrill[] = [
  ...BASKETBALL_DRILLS,
  ...VOLLEYBALL_DRILLS,
  ...ICE_HOCKEY_DRILLS,
  ...SOCCER_DRILLS,
  ...ANY_SPORT_DRILLS,
];
