import { BASKETBALL_LENGTHS, PRACTICE_LENGTHS, type PracticeLengths } from '@/constants/age-guidelines';
import type { Brief } from '@/types/ai';
import { contactBans } from '@/utils/analysis/contact';
import { ageOf, surfaceOf } from '@/utils/sport';

interface Guideline {
  readonly maxMinutes: number;
  /** A sentence that names the body behind it. */
  readonly advice: string;
}

/** How long a practice should be. There is none for adults. */
export function ageGuideline({ sport, ageGroup }: Pick<Brief, 'sport' | 'ageGroup'>): Guideline | null {
  const age = ageOf(ageGroup);
  function lookUp(lengths: PracticeLengths | undefined, subject: string): Guideline | null {
    const band = lengths?.bands.find(({ ages }) => ages[0] <= age && age <= ages[1]);
    if (!lengths || !band) return null;
    const span = [...new Set(band.minutes)].join('–');
    return { maxMinutes: band.minutes[1], advice: `${subject}, from ${lengths.body}, is ${span} minutes.` };
  }
  return (
    lookUp(PRACTICE_LENGTHS[surfaceOf(sport)], 'The guideline') ??
    lookUp(BASKETBALL_LENGTHS, 'The nearest guideline')
  );
}

/** Everything that is advised for this age, in sentences. */
export function ageAdvice(team: Pick<Brief, 'sport' | 'ageGroup'>): string[] {
  const guideline = ageGuideline(team);
  return [...(guideline ? [`Length of a practice: ${guideline.advice}`] : []), ...contactBans(team)];
}
