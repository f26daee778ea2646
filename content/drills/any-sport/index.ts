import { ANY_SPORT } from '@/constants/sports';
import { AGILITY } from '@/content/drills/any-sport/agility';
import { defineDrill } from '@/content/drills/define-drill';

export const ANY_SPORT_DRILLS = [...AGILITY].map((source) => defineDrill(ANY_SPORT, source));
