import * as z from 'zod';
import { idSchema, instantSchema } from '@/types/fields';

const secondsSchema = z.int().nonnegative();

/** One countdown: a whole block, or one rotation of its stations. */
const turnSchema = z.object({
  blockId: idSchema,
  /** The length of the block that this turn was timed for, which tells when the plan has changed. */
  blockSeconds: secondsSchema,
  secondsLeft: secondsSchema,
  secondsSpent: secondsSchema,
});
export type Turn = z.infer<typeof turnSchema>;

/** A practice as it stood at one instant. Where it stands at any later one follows from the clock. */
export const runSchema = z.object({
  asOf: instantSchema,
  startedAt: instantSchema,
  /** When the practice should end. */
  dueAt: instantSchema,
  isPaused: z.boolean(),
  turns: z.array(turnSchema),
  /** The turn under way, or the number of turns once the practice is over. */
  index: z.int().nonnegative(),
  /** The order in which athletes were dealt into groups for a block of stations. */
  lineup: z.object({ blockId: idSchema, athleteIds: z.array(idSchema) }).nullable(),
});
export type Run = z.infer<typeof runSchema>;
