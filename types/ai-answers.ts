import * as z from 'zod';
import { AI_LIMITS } from '@/constants/ai';
import { LIMITS } from '@/constants/limits';
import { blockKindSchema, intensitySchema, wholeNumber } from '@/types/fields';
import { findingSchema } from '@/types/plan';

// What the model answers. Strict JSON output needs an object at the root and every field required.

/** The length is checked here and only described to the model: servers differ in the string keywords they take. */
function words(maxLength: number, meaning: string): z.ZodString {
  return z
    .string()
    .trim()
    .refine(({ length }) => length > 0 && length <= maxLength, `must be 1 to ${maxLength} characters`)
    .describe(`${meaning} At most ${maxLength} characters.`);
}

const SENTENCE_LENGTH = 500;

const newDrillSchema = z.object({
  name: words(LIMITS.titleLength, 'A name of two to five words.'),
  kind: blockKindSchema,
  intensity: intensitySchema,
  description: words(
    LIMITS.noteLength,
    'Four short paragraphs that start "Set-up:", "How it runs:", "Easier:" and "Harder:".',
  ),
  coachingPoints: z.array(words(SENTENCE_LENGTH, 'A cue that the coach can call out.')).min(1).max(6),
  equipment: z.array(words(LIMITS.titleLength, 'An item with its count.')).max(10),
  tags: z.array(words(LIMITS.labelLength, 'A skill that the drill trains.')).max(8),
  area: z.enum(['half', 'full', 'grid']),
  diagram: z.string().describe('In the diagram notation, one statement a line.'),
});
export type NewDrillAnswer = z.infer<typeof newDrillSchema>;

export const generationAnswerSchema = z.object({
  title: words(LIMITS.titleLength, 'A title of two to five words.'),
  blocks: z
    .array(
      z.object({
        drillId: z.string().nullable().describe('The id of a library drill, or null beside a new drill.'),
        newDrill: newDrillSchema.nullable(),
        minutes: wholeNumber(1, AI_LIMITS.maxMinutes),
        reason: words(SENTENCE_LENGTH, 'One sentence on why this team needs this block here.'),
      }),
    )
    .min(1)
    .max(AI_LIMITS.blocksPerDraft),
});
export type GenerationAnswer = z.infer<typeof generationAnswerSchema>;

export const analysisAnswerSchema = z.object({
  flow: wholeNumber(0, 100),
  engagement: wholeNumber(0, 100),
  findings: z
    .array(
      z.object({
        severity: findingSchema.shape.severity,
        blockNumber: wholeNumber(1, LIMITS.blocksPerPlan).nullable(),
        message: words(SENTENCE_LENGTH, 'What you see and what to do about it.'),
      }),
    )
    .max(12),
});
export type AnalysisAnswer = z.infer<typeof analysisAnswerSchema>;

export const feedbackAnswerSchema = z.object({
  suggestions: z.array(words(SENTENCE_LENGTH, 'One change, worded as an instruction.')).min(1).max(8),
});
export type FeedbackAnswer = z.infer<typeof feedbackAnswerSchema>;
