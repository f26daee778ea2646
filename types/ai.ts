import * as z from 'zod';
import { AI_LIMITS } from '@/constants/ai';
import type { StarterDrill } from '@/types/content';
import { ageGroupSchema, playerCountSchema, sportSchema, tagsSchema, wholeNumber } from '@/types/fields';
import type { Drill, Plan } from '@/types/records';

/** What the coach asks for, of the model or of the library. */
export const briefSchema = z.object({
  scope: z.enum(['plan', 'warmup', 'drill'], 'must be plan, warmup or drill'),
  sport: sportSchema,
  ageGroup: ageGroupSchema,
  minutes: wholeNumber(AI_LIMITS.minMinutes, AI_LIMITS.maxMinutes),
  tags: tagsSchema,
  playerCount: playerCountSchema,
});
export type Brief = z.infer<typeof briefSchema>;
export type Scope = Brief['scope'];

export type DraftSource = 'ai' | 'library';

/** Where the season stands on the day of a practice. */
export interface SeasonContext {
  readonly phase: { name: string; focus: string } | null;
  readonly focusOfTheDay: string[];
  readonly openObjectives: { title: string; target: string }[];
  readonly lowestRatedSkills: { name: string; rating: number }[];
  readonly daysToCompetition: number | null;
}

export type LibraryDrill = Drill | StarterDrill;

/** As much of a drill as it takes to choose it. */
export type DrillOutline = Pick<
  StarterDrill,
  'id' | 'name' | 'sport' | 'kind' | 'minutes' | 'intensity' | 'tags' | 'ages' | 'players'
>;

/** What a practice is made from, beside the brief. */
export interface Material<Source extends DrillOutline = LibraryDrill> {
  readonly library: readonly Source[];
  readonly recentDrillIds: readonly string[];
  /** The drills of the draft that this one replaces. */
  readonly turnedDown?: readonly string[];
  readonly season: SeasonContext | null;
}

export interface DraftBlock<Source extends DrillOutline = LibraryDrill> {
  readonly id: string;
  readonly drill: Source;
  /** The model wrote the drill, so it is in no library yet. */
  readonly isNew: boolean;
  readonly minutes: number;
  /** Why the block is there. */
  readonly reason: string;
}

/** A preview. Nothing of it is stored until the coach accepts it. */
export interface Draft<Source extends DrillOutline = LibraryDrill> {
  readonly title: string;
  readonly blocks: readonly DraftBlock<Source>[];
}

export const aiUsageSchema = z.object({ count: z.int() });

export interface Allowance {
  /** Undefined until the server has been heard from today. */
  readonly left: number | undefined;
  /** On the device's clock, ready to show. */
  readonly resetTime: string;
}

/** Whose practice it is, and when. */
export type Occasion = Pick<Plan, 'ownerId' | 'groupId' | 'seasonId' | 'date'>;
