import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { LessonBody } from '@/components/learn/LessonBody';
import { Button, IconButton } from '@/components/ui/Button';
import { haptics } from '@/components/ui/haptics';
import { StackScreen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { useLastOpened } from '@/hooks/learn/use-last-opened';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { LessonTool } from '@/screens/learn/LessonTool';
import { WithCourse } from '@/screens/learn/WithCourse';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import type { Lesson } from '@/types/content';
import { joinFacts } from '@/utils/format';
import { completeLesson, lessonAfter, reopenLesson, type Standing } from '@/utils/learn/progress';

interface Props {
  standing: Standing;
  lesson: Lesson;
}

/** In place, so that Back leaves the reader rather than retracing every page. */
function turnTo(lesson: Lesson | undefined): void {
  if (lesson) router.setParams({ lessonId: lesson.id });
}

function LessonControls({ standing, lesson }: Props): ReactNode {
  const { uid } = useWorkspace();
  const save = useSave();
  const { id: courseId, lessons } = standing.course;
  const index = lessons.indexOf(lesson);
  const [previous, next] = [lessons[index - 1], lessons[index + 1]];
  const remaining = lessonAfter(standing, lesson.id);

  function goOn(to: Lesson | undefined): void {
    if (to) turnTo(to);
    else router.dismissTo(`/course/${courseId}`);
  }

  function complete(): void {
    if (!save(completeLesson(uid, { courseId, lessonId: lesson.id }))) return;
    haptics.success();
    goOn(remaining);
  }

  return (
    <Row gap="snug">
      <IconButton
        label="Previous lesson"
        icon="chevron-left"
        disabled={!previous}
        onPress={() => turnTo(previous)}
      />
      {standing.doneIds.has(lesson.id) ? (
        <Button
          fill
          variant="primary"
          label={next ? 'Read on' : 'Back to course'}
          onPress={() => goOn(next)}
        />
      ) : (
        <Button
          fill
          variant="primary"
          label={remaining ? 'Complete lesson' : 'Complete course'}
          onPress={complete}
        />
      )}
      <IconButton label="Next lesson" icon="chevron-right" disabled={!next} onPress={() => turnTo(next)} />
    </Row>
  );
}

function Reader({ standing, lesson }: Props): ReactNode {
  const save = useSave();
  const [, setLastOpened] = useLastOpened();
  const { id: courseId, title, lessons } = standing.course;
  const lessonId = lesson.id;
  useEffect(() => setLastOpened({ courseId, lessonId }), [setLastOpened, courseId, lessonId]);

  const place = `Lesson ${lessons.indexOf(lesson) + 1} of ${lessons.length}`;
  return (
    <StackScreen
      title={title}
      subtitle={<Text variant="small">{joinFacts(place, `${lesson.minutes} min read`)}</Text>}
      parent={`/course/${courseId}`}
      footer={<LessonControls standing={standing} lesson={lesson} />}
    >
      <Column>
        <Text variant="page">{lesson.title}</Text>
        {standing.doneIds.has(lessonId) && (
          <Banner
            tone="good"
            message="Lesson done"
            action={
              <Button
                label="Mark as unread"
                variant="quiet"
                onPress={() => save(reopenLesson({ courseId, lessonId }))}
              />
            }
          />
        )}
      </Column>
      <LessonBody body={lesson.body} />
      {lesson.tool && <LessonTool tool={lesson.tool} />}
    </StackScreen>
  );
}

export function LessonScreen(): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return (
    <WithCourse>
      {(standing) => {
        const lesson = standing.course.lessons.find(({ id }) => id === lessonId);
        // Keyed, so that each lesson starts at its top.
        return lesson ? (
          <Reader key={lesson.id} standing={standing} lesson={lesson} />
        ) : (
          <MissingScreen what="lesson" parent={`/course/${standing.course.id}`} />
        );
      }}
    </WithCourse>
  );
}
