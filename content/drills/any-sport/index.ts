import { ANY_SPORT } from '@/constants/sports';
import { AGILITY } from '@/content/drills/any-sport/agility';
import { ATHLETIC_WARMUPS } from '@/content/drills/any-sport/athletic-warmups';
import { CHASING_GAMES } from '@/content/drills/any-sport/chasing-games';
import { COOLDOWNS } from '@/content/drills/any-sport/cooldowns';
import { PLAYFUL_WARMUPS } from '@/content/drills/any-sport/playful-warmups';
import { RUNNING } from '@/content/drills/any-sport/running';
import { TEAM_GAMES } from '@/content/drills/any-sport/team-games';
import { defineDrill } from '@/content/drills/define-drill';

export const ANY_SPORT_DRILLS = [
  ...PLAYFUL_WARMUPS,
  ...ATHLETIC_WARMUPS,
  ...AGILITY,
  ...RUNNING,
  ...CHASING_GAMES,
  ...TEAM_GAMES,
  ...COOLDOWNS,
].map((source) => defineDrill(ANY_SPORT, source));
