import {
  ADULT_AGE,
  type AgeGroup,
  GENERAL_FOCUS_TAGS,
  type Sport,
  SPORTS,
  type Surface,
} from '@/constants/sports';

const fold = (name: string): string => name.trim().toLowerCase();

const SPORT_BY_NAME = new Map<string, Sport>(
  SPORTS.flatMap((sport) => [fold(sport.name), ...sport.aliases].map((name) => [name, sport] as const)),
);

/** The listed spelling of a typed sport, or the coach's own for one we don't list. */
export function sportName(typed: string): string {
  return SPORT_BY_NAME.get(fold(typed))?.name ?? typed.trim();
}

export function isSameSport(first: string, second: string): boolean {
  return fold(sportName(first)) === fold(sportName(second));
}

export function surfaceOf(sport: string): Surface {
  return SPORT_BY_NAME.get(fold(sport))?.surface ?? 'grid';
}

export function focusTagsOf(sport: string): readonly string[] {
  return SPORT_BY_NAME.get(fold(sport))?.focusTags ?? GENERAL_FOCUS_TAGS;
}

export function ageOf(ageGroup: AgeGroup): number {
  return ageGroup === 'Adult' ? ADULT_AGE : Number(ageGroup.slice(1));
}
