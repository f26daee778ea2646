import { TEAM_OFFENSE } from '@/content/drills/basketball/team-offense';
import { defineDrill } from '@/content/drills/define-drill';

export const BASKETBALL_DRILLS = [...TEAM_OFFENSE].map((source) => defineDrill('Basketball', source));
