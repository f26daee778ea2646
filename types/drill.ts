import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { ADULT_AGE, SURFACES } from '@/constants/sports';
import {
  blockKindSchema,
  blockMinutesSchema,
  idSchema,
  intensitySchema,
  itemsById,
  labelSchema,
  linkSchema,
  list,
  noteSchema,
  orderKeySchema,
  playerCountSchema,
  sportSchema,
  tagsSchema,
  titleSchema,
  wholeNumber,
} from '@/types/fields';

const unitSchema = z.number().min(0).max(1);
const pointSchema = z.object({ x: unitSchema, y: unitSchema });
export type Point = z.infer<typeof pointSchema>;

const courtSchema = z.object({ surface: z.enum(SURFACES), view: z.enum(['full', 'half']) });
export type Court = z.infer<typeof courtSchema>;

/** An object keeps its id from step to step. */
const diagramObjectSchema = z.object({
  id: idSchema,
  type: z.enum(['playerA', 'playerB', 'cone', 'net', 'ball', 'goal', 'coach', 'text']),
  x: unitSchema,
  y: unitSchema,
  rotation: z.number().min(0).lt(360),
  label: labelSchema,
});
export type DiagramObject = z.infer<typeof diagramObjectSchema>;
export type ObjectType = DiagramObject['type'];

const lineSchema = z.object({
  id: idSchema,
  kind: z.enum(['run', 'pass', 'dribble', 'shoot', 'screen', 'backward']),
  points: z.array(pointSchema).min(2).max(LIMITS.pointsPerLine),
  fromId: linkSchema,
  toId: linkSchema,
});
export type Line = z.infer<typeof lineSchema>;
export type LineKind = Line['kind'];

const stepSchema = z.object({
  id: idSchema,
  order: orderKeySchema,
  objects: list(diagramObjectSchema, LIMITS.objectsPerStep),
  lines: list(lineSchema, LIMITS.linesPerStep),
  caption: titleSchema,
});
export type Step = z.infer<typeof stepSchema>;

const rangeOf = (bound: z.ZodInt) =>
  z.object({ min: bound, max: bound }).refine(({ min, max }) => min <= max, 'must run from low to high');

export const drillFieldsSchema = z.object({
  groupId: linkSchema,
  sport: sportSchema,
  name: titleSchema,
  description: noteSchema,
  coachingPoints: list(noteSchema),
  minutes: blockMinutesSchema,
  equipment: list(titleSchema),
  steps: itemsById(stepSchema, LIMITS.stepsPerDrill),
  feedback: list(noteSchema),
  court: courtSchema,
  tags: tagsSchema,
  kind: blockKindSchema,
  intensity: intensitySchema,
  ages: rangeOf(wholeNumber(6, ADULT_AGE)).nullable(),
  players: rangeOf(playerCountSchema).nullable(),
  /** The starter drill that this one was copied from. */
  starterId: linkSchema,
});
export type DrillFields = z.infer<typeof drillFieldsSchema>;
