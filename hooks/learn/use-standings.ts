import { useMemo } from 'react';
import { useTable } from '@/hooks/use-records';
import { useWorkspaceState } from '@/hooks/use-workspace';
import { type Standing, standingIn } from '@/utils/learn/progress';

/** Every course in reading order, with the coach's progress. Undefined until the courses have been downloaded. */
export function useStandings(): readonly Standing[] | undefined {
  const courses = useWorkspaceState((state) => state.courses);
  const progress = useTable('courseProgress');
  return useMemo(
    () =>
      courses
        ?.map((course) => standingIn(course, progress.get(course.id)))
        .sort((first, second) => first.course.position - second.course.position),
    [courses, progress],
  );
}
