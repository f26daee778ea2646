import { BODY_CHECKING_FROM_AGE, HEADING } from '@/constants/age-guidelines';
import type { Surface } from '@/constants/sports';
import type { Brief } from '@/types/ai';
import type { DrillFields } from '@/types/drill';
import { ageOf, surfaceOf } from '@/utils/sport';

type Team = Pick<Brief, 'sport' | 'ageGroup'>;

/** A drill, or a block's title and notes in the same shape. */
export type Activity = Pick<DrillFields, 'name'> &
  Partial<Pick<DrillFields, 'description' | 'tags' | 'coachingPoints'>>;

interface ContactRule {
  readonly surfaces: readonly Surface[];
  readonly fromAge: number;
  readonly words: RegExp;
  /** Too loose for running text, but telling in a name or a tag. */
  readonly labelWords?: RegExp;
  readonly ban: string;
}

const HEADING_RULE: ContactRule = {
  surfaces: ['soccer', 'futsal'],
  fromAge: HEADING.fromAge,
  words: /\b(heading|headers?|heads? the ball)\b/i,
  ban: `US youth soccer rules allow no heading at U${HEADING.fromAge - 1} and below.`,
};

const CHECKING_RULE: ContactRule = {
  surfaces: ['iceHockey'],
  fromAge: BODY_CHECKING_FROM_AGE,
  words: /\bbody[ -]?check/i,
  labelWords: /\bchecking\b/i,
  ban: `USA Hockey allows no body checking at ${BODY_CHECKING_FROM_AGE - 1}U and below.`,
};

const HARMLESS =
  /\b(no|without|never|don['’]t)[ -](body[ -]?)?(head|check)\w*|\b(stick|poke|sweep|shoulder|fore|back)[ -]check\w*/gi;

function involves(
  { words, labelWords }: ContactRule,
  { name, description, tags = [], coachingPoints = [] }: Activity,
): boolean {
  const labels = [name, ...tags].join('\n').replace(HARMLESS, '');
  const prose = [description, ...coachingPoints].join('\n').replace(HARMLESS, '');
  return words.test(labels) || words.test(prose) || Boolean(labelWords?.test(labels));
}

function rulesFor({ sport, ageGroup }: Team): ContactRule[] {
  return [HEADING_RULE, CHECKING_RULE].filter(
    ({ surfaces, fromAge }) => ageOf(ageGroup) < fromAge && surfaces.includes(surfaceOf(sport)),
  );
}

/** What this team is too young for, in sentences. */
export function contactBans(team: Team): string[] {
  return rulesFor(team).map(({ ban }) => ban);
}

/** The ban that one of the activities breaks, judged by its words. */
export function bannedContact(team: Team, activities: readonly Activity[]): string | null {
  return rulesFor(team).find((rule) => activities.some((activity) => involves(rule, activity)))?.ban ?? null;
}

/** Whether the activities count toward a weekly heading limit that applies to this team. */
export function isLimitedHeading({ sport, ageGroup }: Team, activities: readonly Activity[]): boolean {
  const age = ageOf(ageGroup);
  return (
    HEADING.fromAge <= age &&
    age <= HEADING.limitedThroughAge &&
    HEADING_RULE.surfaces.includes(surfaceOf(sport)) &&
    activities.some((activity) => involves(HEADING_RULE, activity))
  );
}
