import { defineDrill } from '@/content/drills/define-drill';
import { ATTACKING } from '@/content/drills/volleyball/attacking';
import { COOLDOWNS } from '@/content/drills/volleyball/cooldowns';
import { DEFENSE } from '@/content/drills/volleyball/defense';
import { FIRST_GAMES } from '@/content/drills/volleyball/first-games';
import { PASSING } from '@/content/drills/volleyball/passing';
import { RALLY_GAMES } from '@/content/drills/volleyball/rally-games';
import { SERVING } from '@/content/drills/volleyball/serving';
import { SETTING } from '@/content/drills/volleyball/setting';
import { WARMUPS } from '@/content/drills/volleyball/warmups';

export const VOLLEYBALL_DRILLS = [
  ...WARMUPS,
  ...SERVING,
  ...PASSING,
  ...SETTING,
  ...ATTACKING,
  ...DEFENSE,
  ...FIRST_GAMES,
  ...RALLY_GAMES,
  ...COOLDOWNS,
].map((source) => defineDrill('Volleyball', source));
