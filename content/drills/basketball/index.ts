import { BALL_SKILLS } from '@/content/drills/basketball/ball-skills';
import { COOLDOWNS } from '@/content/drills/basketball/cooldowns';
import { DEFENSE } from '@/content/drills/basketball/defense';
import { SCORING } from '@/content/drills/basketball/scoring';
import { SCRIMMAGES } from '@/content/drills/basketball/scrimmages';
import { SKILL_GAMES } from '@/content/drills/basketball/skill-games';
import { TEAM_OFFENSE } from '@/content/drills/basketball/team-offense';
import { WARMUPS } from '@/content/drills/basketball/warmups';
import { defineDrill } from '@/content/drills/define-drill';

export const BASKETBALL_DRILLS = [
  ...WARMUPS,
  ...BALL_SKILLS,
  ...SCORING,
  ...DEFENSE,
  ...TEAM_OFFENSE,
  ...SKILL_GAMES,
  ...SCRIMMAGES,
  ...COOLDOWNS,
].map((source) => defineDrill('Basketball', source));
