import { defineDrill } from '@/content/drills/define-drill';
import { COOLDOWNS } from '@/content/drills/soccer/cooldowns';
import { DEFENDING } from '@/content/drills/soccer/defending';
import { DRIBBLING } from '@/content/drills/soccer/dribbling';
import { FINISHING } from '@/content/drills/soccer/finishing';
import { PASSING } from '@/content/drills/soccer/passing';
import { POSSESSION } from '@/content/drills/soccer/possession';
import { SET_PIECES } from '@/content/drills/soccer/set-pieces';
import { TRANSITION } from '@/content/drills/soccer/transition';
import { WARMUPS } from '@/content/drills/soccer/warmups';

export const SOCCER_DRILLS = [
  ...WARMUPS,
  ...DRIBBLING,
  ...PASSING,
  ...POSSESSION,
  ...FINISHING,
  ...DEFENDING,
  ...TRANSITION,
  ...SET_PIECES,
  ...COOLDOWNS,
].map((source) => defineDrill('Soccer', source));
