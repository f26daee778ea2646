import type { StarterDrill } from '@/types/content';

/** Each folder of starter drills, loaded alone so that a fault in one doesn't hide the others. */
export const DRILL_FOLDERS: Record<string, () => Promise<StarterDrill[]>> = {
  basketball: async () => (await import('@/content/drills/basketball')).BASKETBALL_DRILLS,
  volleyball: async () => (await import('@/content/drills/volleyball')).VOLLEYBALL_DRILLS,
  'ice-hockey': async () => (await import('@/content/drills/ice-hockey')).ICE_HOCKEY_DRILLS,
  soccer: async () => (await import('@/content/drills/soccer')).SOCCER_DRILLS,
  'any-sport': async () => (await import('@/content/drills/any-sport')).ANY_SPORT_DRILLS,
};
