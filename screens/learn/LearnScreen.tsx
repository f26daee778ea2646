import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContinueCard } from '@/components/learn/ContinueCard';
import { CourseCard } from '@/components/learn/CourseCard';
import { useLessonMarkdown } from '@/components/learn/use-lesson-markdown';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { useLastOpened } from '@/hooks/learn/use-last-opened';
import { useStandings } from '@/hooks/learn/use-standings';
import { CoursesPending } from '@/screens/learn/CoursesPending';
import { COURSE_LEVELS } from '@/types/content';
import { lessonToContinue, type Standing } from '@/utils/learn/progress';

interface Props {
  standings: readonly Standing[];
}

function UpNext({ standings }: Props): ReactNode {
  const [lastOpened] = useLastOpened();
  const next = lessonToContinue(standings, lastOpened);
  if (standings.length === 0) {
    return (
      <EmptyState
        icon="book-open"
        title="No courses yet"
        message="They'll appear here as soon as they are published."
      />
    );
  }
  if (!next) {
    return (
      <Banner
        tone="good"
        icon="award"
        message="You've completed every course"
        detail="The lessons stay here for whenever you need them."
      />
    );
  }
  return (
    <ContinueCard
      {...next}
      isFirst={!lastOpened && standings.every(({ share }) => share === 0)}
      onPress={() => router.push(`/course/${next.standing.course.id}/${next.lesson.id}`)}
    />
  );
}

function Level({ level, standings }: Props & { level: string }): ReactNode {
  if (standings.length === 0) return null;
  const completed = standings.filter(({ nextLesson }) => !nextLesson);
  return (
    <Column gap="snug">
      <Row>
        <Column fill>
          <Text variant="heading">{level}</Text>
        </Column>
        <Text variant="small">{`${completed.length} of ${standings.length} completed`}</Text>
      </Row>
      {standings.map((standing) => (
        <CourseCard
          key={standing.course.id}
          standing={standing}
          onPress={() => router.push(`/course/${standing.course.id}`)}
        />
      ))}
    </Column>
  );
}

export function LearnScreen(): ReactNode {
  const standings = useStandings();
  // Fetched now, so that the first lesson opens at once.
  useLessonMarkdown();
  return (
    <TabScreen title="Learn">
      {standings ? <UpNext standings={standings} /> : <CoursesPending />}
      {standings &&
        COURSE_LEVELS.map((level) => (
          <Level
            key={level}
            level={level}
            standings={standings.filter(({ course }) => course.level === level)}
          />
        ))}
    </TabScreen>
  );
}
