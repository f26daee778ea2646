import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/Progress';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Lesson } from '@/types/content';
import { joinFacts } from '@/utils/format';
import { describeProgress, type Standing } from '@/utils/learn/progress';

interface Props {
  standing: Standing;
  lesson: Lesson;
  /** The coach has yet to open any lesson. */
  isFirst: boolean;
  onPress: () => void;
}

export function ContinueCard({ standing, lesson, isFirst, onPress }: Props): ReactNode {
  return (
    <Card hero featured>
      <Column gap="xs">
        <Text variant="heading">{isFirst ? 'Start here' : 'Up next'}</Text>
        <Text variant="figure">{lesson.title}</Text>
        <Text color="textSoft">{joinFacts(standing.course.title, `${lesson.minutes} min read`)}</Text>
      </Column>
      {standing.share > 0 && <ProgressBar progress={standing.share} label={describeProgress(standing)} />}
      <Button label={isFirst ? 'Start learning' : 'Continue'} variant="primary" onPress={onPress} />
    </Card>
  );
}
