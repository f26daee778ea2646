import { baseball } from '@/constants/courts/ballpark';
import { americanFootball, fieldHockey, grid, lacrosse, rugby, soccer } from '@/constants/courts/fields';
import { basketball, futsal, handball, netball, tennis, volleyball } from '@/constants/courts/hard-courts';
import { iceHockey } from '@/constants/courts/rink';
import type { CourtPlan } from '@/constants/courts/shapes';
import type { Surface } from '@/constants/sports';

/** In metres, unless a plan says otherwise. */
export const COURT_PLANS: Readonly<Record<Surface, CourtPlan>> = {
  basketball,
  volleyball,
  iceHockey,
  soccer,
  futsal,
  handball,
  fieldHockey,
  lacrosse,
  americanFootball,
  baseball,
  tennis,
  netball,
  rugby,
  grid,
};
