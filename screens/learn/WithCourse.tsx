import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/ui/Screen';
import { useStandings } from '@/hooks/learn/use-standings';
import { CoursesPending } from '@/screens/learn/CoursesPending';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import type { Standing } from '@/utils/learn/progress';

/** Finds the course that the address names, and stands in for it while it is loading or when there is none. */
export function WithCourse({ children }: { children: (standing: Standing) => ReactNode }): ReactNode {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const standings = useStandings();
  if (!standings) {
    return (
      <StackScreen title="Learn" parent="/learn">
        <CoursesPending />
      </StackScreen>
    );
  }
  const standing = standings.find(({ course }) => course.id === courseId);
  return standing ? children(standing) : <MissingScreen what="course" parent="/learn" />;
}
