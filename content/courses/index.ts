import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ADVANCED_COURSES } from '@/content/courses/catalogue/advanced';
import { FOUNDATION_COURSES } from '@/content/courses/catalogue/foundation';
import { INTERMEDIATE_COURSES } from '@/content/courses/catalogue/intermediate';
import type { LessonOutline } from '@/content/courses/catalogue/outline';
import { countWords } from '@/content/courses/word-count';
import type { Course, Lesson } from '@/types/content';

const CATALOGUE = [...FOUNDATION_COURSES, ...INTERMEDIATE_COURSES, ...ADVANCED_COURSES];
const COURSES_FOLDER = join('content', 'courses');

/** A slow pace, since the reader stops to follow a worked example. */
const WORDS_PER_MINUTE = 175;

function loadLesson(courseId: string, outline: LessonOutline): Lesson {
  const body = readFileSync(join(COURSES_FOLDER, courseId, `${outline.id}.md`), 'utf8');
  return { ...outline, body, minutes: Math.ceil(countWords(body) / WORDS_PER_MINUTE) };
}

/** Every course with its lessons' text, in reading order. Node only, run from the repository's root. */
export function loadCourses(): Course[] {
  return CATALOGUE.map((course) => ({
    ...course,
    lessons: course.lessons.map((lesson) => loadLesson(course.id, lesson)),
  }));
}
