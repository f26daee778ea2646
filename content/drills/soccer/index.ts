import { POSSESSION } from '@/content/drills/soccer/possession';
import { defineDrill } from '@/content/drills/define-drill';

export const SOCCER_DRILLS = [...POSSESSION].map((source) => defineDrill('Soccer', source));
