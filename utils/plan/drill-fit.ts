import { type AgeGroup, ANY_SPORT } from '@/constants/sports';
import type { DrillFields } from '@/types/drill';
import { ageOf, isSameSport } from '@/utils/sport';

const isWithin = (range: DrillFields['ages'], value: number): boolean =>
  range === null || (range.min <= value && value <= range.max);

export function suitsSport(drill: Pick<DrillFields, 'sport'>, sport: string): boolean {
  return drill.sport === ANY_SPORT || isSameSport(drill.sport, sport);
}

export function suitsAge(drill: Pick<DrillFields, 'ages'>, ageGroup: AgeGroup): boolean {
  return isWithin(drill.ages, ageOf(ageGroup));
}

export function suitsHeadcount(drill: Pick<DrillFields, 'players'>, playerCount: number | null): boolean {
  return playerCount === null || isWithin(drill.players, playerCount);
}
