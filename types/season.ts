import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import {
  ageGroupSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  linkSchema,
  list,
  nameSchema,
  noteSchema,
  sportSchema,
  titleSchema,
  wholeNumber,
} from '@/types/fields';

const endsOnOrAfterStart = z.refine<{ startDate: string; endDate: string }>(
  ({ startDate, endDate }) => startDate <= endDate,
  { path: ['endDate'], error: 'must be on or after the start date' },
);

export const seasonFieldsSchema = z
  .object({
    groupId: linkSchema,
    name: nameSchema,
    sport: sportSchema,
    ageGroup: ageGroupSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    timeZone: nameSchema,
    rosterGroupIds: list(idSchema, LIMITS.rosterGroupsPerPlan),
  })
  .check(endsOnOrAfterStart);

export const phaseFieldsSchema = z
  .object({
    seasonId: idSchema,
    name: nameSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    focus: titleSchema,
  })
  .check(endsOnOrAfterStart);

export const SKILL_CATEGORIES = ['skill', 'tactic', 'athletic'] as const;
export type SkillCategory = (typeof SKILL_CATEGORIES)[number];

export const objectiveFieldsSchema = z.object({
  seasonId: idSchema,
  title: nameSchema,
  category: z.enum(SKILL_CATEGORIES),
  target: titleSchema,
  status: z.enum(['open', 'achieved', 'dropped']),
});

export const focusAreaFieldsSchema = z.object({
  seasonId: idSchema,
  date: dateSchema,
  text: nameSchema,
  objectiveId: linkSchema,
});

export const ratingFieldsSchema = z.object({
  seasonId: idSchema,
  name: nameSchema,
  category: z.enum(SKILL_CATEGORIES),
  date: dateSchema,
  rating: wholeNumber(1, 5),
});

export const eventFieldsSchema = z
  .object({
    seasonId: idSchema,
    type: z.enum(['practice', 'competition', 'other']),
    title: nameSchema,
    start: dateTimeSchema,
    /** An all-day event runs from 00:00 on its first day to 23:59 on its last. */
    end: dateTimeSchema,
    allDay: z.boolean(),
    locationId: linkSchema,
    /** A practice reserves its own id for its plan, so attendance can be taken before the plan exists. */
    planId: linkSchema,
    area: titleSchema,
    teamNote: noteSchema,
    seriesId: linkSchema,
    cancelled: z.boolean(),
    /** The event's identity in the file that it was imported from. */
    importKey: noteSchema.nullable(),
  })
  .refine(({ start, end }) => start <= end, { path: ['end'], error: 'must not be before the start' });
