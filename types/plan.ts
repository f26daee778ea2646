import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import {
  ageGroupSchema,
  blockKindSchema,
  blockMinutesSchema,
  dateSchema,
  idSchema,
  instantSchema,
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
  timeSchema,
  titleSchema,
  wholeNumber,
} from '@/types/fields';

const stationSchema = z.object({
  id: idSchema,
  title: titleSchema,
  drillId: linkSchema,
  coach: titleSchema,
  area: titleSchema,
});
export type Station = z.infer<typeof stationSchema>;

const blockSchema = z.object({
  id: idSchema,
  order: orderKeySchema,
  kind: blockKindSchema,
  title: titleSchema,
  minutes: blockMinutesSchema,
  drillId: linkSchema,
  notes: noteSchema,
  intensity: intensitySchema,
  actualMinutes: wholeNumber(0, LIMITS.planMinutes).nullable(),
  stations: list(stationSchema, LIMITS.maxStations)
    .min(LIMITS.minStations, `need at least ${LIMITS.minStations} entries`)
    .nullable(),
});
export type Block = z.infer<typeof blockSchema>;

export const findingSchema = z.object({
  severity: z.enum(['info', 'warn', 'issue']),
  blockId: linkSchema,
  message: noteSchema,
});
export type Finding = z.infer<typeof findingSchema>;

const scoreSchema = wholeNumber(0, 100);

export const analysisSchema = z.object({
  flow: scoreSchema.nullable(),
  engagement: scoreSchema.nullable(),
  workload: scoreSchema,
  findings: list(findingSchema, 200),
  createdAt: instantSchema,
  source: z.enum(['ai', 'heuristic']),
  /** Why the heuristic stood in for the AI. */
  fallbackReason: z.enum(['offline', 'limit', 'failed']).nullable(),
  /** Tells when the blocks have changed since. */
  blocksHash: labelSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;

export const PLAN_STATUSES = ['draft', 'ready', 'done'] as const;

export const planFieldsSchema = z.object({
  groupId: linkSchema,
  seasonId: linkSchema,
  title: titleSchema,
  date: dateSchema,
  startTime: timeSchema,
  targetMinutes: wholeNumber(1, LIMITS.planMinutes),
  locationId: linkSchema,
  rosterGroupIds: list(idSchema, LIMITS.rosterGroupsPerPlan),
  status: z.enum(PLAN_STATUSES),
  analysis: analysisSchema.nullable(),
  blocks: itemsById(blockSchema, LIMITS.blocksPerPlan),
  sport: sportSchema,
  ageGroup: ageGroupSchema,
  focusTags: tagsSchema,
  playerCount: playerCountSchema.nullable(),
  area: titleSchema,
  /** Shown to families. */
  teamNote: noteSchema,
  /** Never shown to families. */
  wrapUpNote: noteSchema,
  cancelled: z.boolean(),
});
export type PlanFields = z.infer<typeof planFieldsSchema>;
