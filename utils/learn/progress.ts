import type { Course, Lesson } from '@/types/content';
import type { RecordChange } from '@/types/edit';
import type { CourseProgress } from '@/types/records';
import { changeRecord, createRecord, removeIds } from '@/utils/edits/changes';
import { countOf, joinFacts } from '@/utils/format';

/** Where one coach stands in one course. */
export interface Standing {
  readonly course: Course;
  readonly doneIds: ReadonlySet<string>;
  /** From 0 to 1. */
  readonly share: number;
  /** The first lesson that isn't done. A completed course has none. */
  readonly nextLesson: Lesson | undefined;
  readonly studiedAt: number;
}

export interface LessonAddress {
  readonly courseId: string;
  readonly lessonId: string;
}

/** A lesson that has been withdrawn no longer counts, and one that has been added reopens the course. */
export function standingIn(course: Course, progress: CourseProgress | undefined): Standing {
  const doneIds = new Set(
    course.lessons.map(({ id }) => id).filter((id) => progress?.completedLessonIds.includes(id)),
  );
  return {
    course,
    doneIds,
    share: doneIds.size / course.lessons.length,
    nextLesson: course.lessons.find(({ id }) => !doneIds.has(id)),
    studiedAt: progress?.updatedAt ?? 0,
  };
}

/** The lesson left half read, else the next of the course studied last, else the first of the next course. */
export function lessonToContinue(
  standings: readonly Standing[],
  lastOpened: LessonAddress | undefined,
): { standing: Standing; lesson: Lesson } | undefined {
  const opened = standings.find(({ course }) => course.id === lastOpened?.courseId);
  const halfRead = opened?.course.lessons.find(
    ({ id }) => id === lastOpened?.lessonId && !opened.doneIds.has(id),
  );
  if (opened && halfRead) return { standing: opened, lesson: halfRead };

  const unfinished = standings.filter(({ nextLesson }) => nextLesson);
  const begun = unfinished
    .filter(({ share }) => share > 0)
    .sort((first, second) => second.studiedAt - first.studiedAt);
  const standing = begun[0] ?? unfinished[0];
  return standing?.nextLesson && { standing, lesson: standing.nextLesson };
}

/** What is left once this lesson is done: the next one that isn't, going round to any that were skipped. */
export function lessonAfter(
  { course: { lessons }, doneIds }: Standing,
  lessonId: string,
): Lesson | undefined {
  const index = lessons.findIndex(({ id }) => id === lessonId);
  return [...lessons.slice(index + 1), ...lessons.slice(0, index)].find(({ id }) => !doneIds.has(id));
}

/** Creating a record that exists adds to its ids, so two devices' lessons merge whichever arrives first. */
export function completeLesson(coachId: string, { courseId, lessonId }: LessonAddress): RecordChange {
  return createRecord('courseProgress', courseId, { coachId, courseId, completedLessonIds: [lessonId] });
}

export function reopenLesson({ courseId, lessonId }: LessonAddress): RecordChange {
  return changeRecord('courseProgress', courseId, [removeIds('completedLessonIds', [lessonId])]);
}

/** "2 of 5 lessons" */
export function describeProgress({ course, doneIds }: Standing): string {
  return `${doneIds.size} of ${countOf(course.lessons.length, 'lesson')}`;
}

/** "5 lessons · 18 min" */
export function describeLength({ lessons }: Course): string {
  return joinFacts(
    countOf(lessons.length, 'lesson'),
    `${lessons.reduce((total, { minutes }) => total + minutes, 0)} min`,
  );
}
