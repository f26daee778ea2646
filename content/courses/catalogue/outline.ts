import type { Course, Lesson } from '@/types/content';

export type LessonOutline = Pick<Lesson, 'id' | 'title' | 'tool'>;

/**
 * A course without its text, which is in `<course id>/<lesson id>.md`.
 * Progress is stored against both ids, so a published id must never change.
 */
export type CourseOutline = Omit<Course, 'lessons'> & { lessons: LessonOutline[] };
