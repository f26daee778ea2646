import * as z from 'zod';
import {
  ageGroupSchema,
  idSchema,
  instantSchema,
  list,
  sportSchema,
  text,
  titleSchema,
} from '@/types/fields';

export const coachFieldsSchema = z.object({
  email: text(320),
  displayName: titleSchema,
  sport: sportSchema,
  defaultAgeGroup: ageGroupSchema,
  createdAt: instantSchema,
});

/** Stored under the course's id, so two devices write to one record. */
export const courseProgressFieldsSchema = z.object({
  coachId: idSchema,
  courseId: idSchema,
  completedLessonIds: list(idSchema, 100),
});
