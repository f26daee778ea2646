import * as z from 'zod';
import { drillFieldsSchema } from '@/types/drill';
import { idSchema, nameSchema, noteSchema, wholeNumber } from '@/types/fields';

export const COURSE_LEVELS = ['Foundation', 'Intermediate', 'Advanced'] as const;

const lessonSchema = z.object({
  id: idSchema,
  title: nameSchema,
  body: z.string(),
  minutes: wholeNumber(1, 60),
  /** The part of the app that the lesson teaches. */
  tool: z.enum(['plans', 'drills', 'season', 'connect']).nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;

const courseSchema = z.object({
  id: idSchema,
  level: z.enum(COURSE_LEVELS),
  position: wholeNumber(1, 1000),
  title: nameSchema,
  summary: noteSchema,
  lessons: z.array(lessonSchema).min(1),
});
export type Course = z.infer<typeof courseSchema>;

const starterDrillSchema = drillFieldsSchema.extend({ id: idSchema });
export type StarterDrill = z.infer<typeof starterDrillSchema>;

/** What the service supplies to every coach, by collection. */
export const CONTENT_SCHEMAS = { courses: courseSchema, starterDrills: starterDrillSchema };
export type ContentKind = keyof typeof CONTENT_SCHEMAS;
