import { defineDrill } from '@/content/drills/define-drill';
import { BREAKOUTS } from '@/content/drills/ice-hockey/breakouts';
import { COOLDOWNS } from '@/content/drills/ice-hockey/cooldowns';
import { DEFENSE } from '@/content/drills/ice-hockey/defense';
import { FORECHECKING } from '@/content/drills/ice-hockey/forechecking';
import { PASSING } from '@/content/drills/ice-hockey/passing';
import { PUCK_HANDLING } from '@/content/drills/ice-hockey/puck-handling';
import { SHOOTING } from '@/content/drills/ice-hockey/shooting';
import { SKATING } from '@/content/drills/ice-hockey/skating';
import { SMALL_AREA_GAMES } from '@/content/drills/ice-hockey/small-area-games';
import { SPECIAL_TEAMS } from '@/content/drills/ice-hockey/special-teams';
import { TRANSITION } from '@/content/drills/ice-hockey/transition';
import { WARMUPS } from '@/content/drills/ice-hockey/warmups';

export const ICE_HOCKEY_DRILLS = [
  ...WARMUPS,
  ...SKATING,
  ...PUCK_HANDLING,
  ...PASSING,
  ...SHOOTING,
  ...BREAKOUTS,
  ...FORECHECKING,
  ...DEFENSE,
  ...TRANSITION,
  ...SPECIAL_TEAMS,
  ...SMALL_AREA_GAMES,
  ...COOLDOWNS,
].map((source) => defineDrill('Ice hockey', source));
