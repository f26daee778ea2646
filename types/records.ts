import * as z from 'zod';
import { FORMAT_VERSION } from '@/constants/limits';
import { coachFieldsSchema, courseProgressFieldsSchema } from '@/types/coach';
import { drillFieldsSchema } from '@/types/drill';
import { idSchema, instantSchema } from '@/types/fields';
import { planFieldsSchema } from '@/types/plan';
import {
  eventFieldsSchema,
  focusAreaFieldsSchema,
  objectiveFieldsSchema,
  phaseFieldsSchema,
  ratingFieldsSchema,
  seasonFieldsSchema,
} from '@/types/season';
import { athleteFieldsSchema, locationFieldsSchema, rosterGroupFieldsSchema } from '@/types/team';

/** Every kind of record that a coach owns and the app syncs, by collection. */
export const FIELD_SCHEMAS = {
  coaches: coachFieldsSchema,
  plans: planFieldsSchema,
  drills: drillFieldsSchema,
  locations: locationFieldsSchema,
  athletes: athleteFieldsSchema,
  rosterGroups: rosterGroupFieldsSchema,
  seasons: seasonFieldsSchema,
  phases: phaseFieldsSchema,
  objectives: objectiveFieldsSchema,
  focusAreas: focusAreaFieldsSchema,
  ratings: ratingFieldsSchema,
  events: eventFieldsSchema,
  courseProgress: courseProgressFieldsSchema,
};

export type RecordKind = keyof typeof FIELD_SCHEMAS;
export const RECORD_KINDS = Object.keys(FIELD_SCHEMAS) as RecordKind[];
export const recordKindSchema = z.enum(RECORD_KINDS);

export const SHAREABLE_KINDS = ['plans', 'drills', 'seasons'] as const;
export const SEASON_PART_KINDS = ['phases', 'objectives', 'focusAreas', 'ratings', 'events'] as const;

/** Deleting one of these also changes what only the server can write, such as share codes and attendance. */
export const CASCADING_KINDS = ['plans', 'athletes', 'events', 'seasons'] as const;
export type CascadingKind = (typeof CASCADING_KINDS)[number];

export const envelopeSchema = z.object({
  id: idSchema,
  format: z.literal(FORMAT_VERSION),
  ownerId: idSchema,
  /** Counts the server's writes; 0 until the first. */
  rev: z.int().nonnegative(),
  updatedAt: instantSchema,
  updatedBy: idSchema,
  deleted: z.boolean(),
});

/** A deleted record is stripped to its envelope. */
export type Envelope = z.infer<typeof envelopeSchema>;

export type FieldsOf<Kind extends RecordKind> = z.infer<(typeof FIELD_SCHEMAS)[Kind]>;
export type RecordOf<Kind extends RecordKind> = Readonly<FieldsOf<Kind> & Envelope>;

/** The live records that a coach can see, unsent edits included. */
export type Tables = { readonly [Kind in RecordKind]: ReadonlyMap<string, RecordOf<Kind>> };

/** A record or tombstone of any kind, for code that doesn't look inside. */
export type AnyRecord = Readonly<Envelope & Record<string, unknown>>;

export interface KindedRecord {
  readonly kind: RecordKind;
  readonly record: AnyRecord;
}

export type Coach = RecordOf<'coaches'>;
export type Plan = RecordOf<'plans'>;
export type Drill = RecordOf<'drills'>;
export type Location = RecordOf<'locations'>;
export type Athlete = RecordOf<'athletes'>;
export type RosterGroup = RecordOf<'rosterGroups'>;
export type Season = RecordOf<'seasons'>;
export type Phase = RecordOf<'phases'>;
export type Objective = RecordOf<'objectives'>;
export type FocusArea = RecordOf<'focusAreas'>;
export type SkillRating = RecordOf<'ratings'>;
export type SeasonEvent = RecordOf<'events'>;
export type CourseProgress = RecordOf<'courseProgress'>;
