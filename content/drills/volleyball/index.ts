import { ATTACKING } from '@/content/drills/volleyball/attacking';
import { defineDrill } from '@/content/drills/define-drill';

export const VOLLEYBALL_DRILLS = [...ATTACKING].map((source) => defineDrill('Volleyball', source));
