import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CourseRing } from '@/components/learn/CourseRing';
import { LessonRow } from '@/components/learn/LessonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Badge } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useStandings } from '@/hooks/learn/use-standings';
import { WithCourse } from '@/screens/learn/WithCourse';
import type { Course, Lesson } from '@/types/content';
import { describeLength, describeProgress, lessonToContinue, type Standing } from '@/utils/learn/progress';

interface Props {
  standing: Standing;
}

const openLesson = (course: Course, lesson: Lesson): void => router.push(`/course/${course.id}/${lesson.id}`);

function NextStep({ standing: { course, nextLesson, share } }: Props): ReactNode {
  const nextCourse = lessonToContinue(useStandings() ?? [], undefined)?.standing.course;
  if (nextLesson) {
    return (
      <Button
        label={share > 0 ? 'Continue' : 'Start course'}
        variant="primary"
        onPress={() => openLesson(course, nextLesson)}
      />
    );
  }
  return (
    nextCourse && (
      <Button
        label={`Next: ${nextCourse.title}`}
        variant="primary"
        onPress={() => router.replace(`/course/${nextCourse.id}`)}
      />
    )
  );
}

function CourseOverview({ standing }: Props): ReactNode {
  const { course, doneIds, nextLesson, share } = standing;
  return (
    <StackScreen title={`${course.level} course`} parent="/learn" footer={<NextStep standing={standing} />}>
      <Card hero style={styles.hero}>
        <CourseRing standing={standing} size={space.huge} />
        <Text variant="sheet" centered>
          {course.title}
        </Text>
        <Text color="textSoft" centered>
          {course.summary}
        </Text>
        {nextLesson ? (
          <Badge tone="accent" label={share > 0 ? describeProgress(standing) : describeLength(course)} />
        ) : (
          <Badge tone="good" icon="award" label="Completed" />
        )}
      </Card>
      <Section title="Lessons">
        <ListGroup>
          {course.lessons.map((lesson, index) => {
            const unread = lesson === nextLesson ? 'next' : 'later';
            return (
              <LessonRow
                key={lesson.id}
                lesson={lesson}
                number={index + 1}
                state={doneIds.has(lesson.id) ? 'done' : unread}
                onPress={() => openLesson(course, lesson)}
              />
            );
          })}
        </ListGroup>
      </Section>
    </StackScreen>
  );
}

export function CourseScreen(): ReactNode {
  return <WithCourse>{(standing) => <CourseOverview standing={standing} />}</WithCourse>;
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: space.snug } });
