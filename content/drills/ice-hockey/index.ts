import { BREAKOUTS } from '@/content/drills/ice-hockey/breakouts';
import { defineDrill } from '@/content/drills/define-drill';

export const ICE_HOCKEY_DRILLS = [...BREAKOUTS].map((source) => defineDrill('Ice hockey', source));
