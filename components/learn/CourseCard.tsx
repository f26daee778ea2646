import type { ReactNode } from 'react';
import { CourseRing } from '@/components/learn/CourseRing';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { type ColorName, Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { describeLength, describeProgress, type Standing } from '@/utils/learn/progress';

function statusOf(standing: Standing): { words: string; color: ColorName } {
  if (!standing.nextLesson) return { words: 'Completed', color: 'good' };
  if (standing.share > 0) return { words: describeProgress(standing), color: 'accent' };
  return { words: describeLength(standing.course), color: 'textFaint' };
}

export function CourseCard({ standing, onPress }: { standing: Standing; onPress: () => void }): ReactNode {
  const { title, summary } = standing.course;
  const { words, color } = statusOf(standing);
  const isLargeText = useIsLargeText();
  return (
    <Tappable aria-label={`${title}, ${words}`} accessibilityHint={summary} onPress={onPress}>
      <Card>
        <Row gap="snug">
          {!isLargeText && <CourseRing standing={standing} />}
          <Column fill gap="xs">
            <Text variant="title">{title}</Text>
            <Text variant="small">{summary}</Text>
            <Text variant="caption" color={color}>
              {words}
            </Text>
          </Column>
          <Icon name="chevron-right" color="textFaint" />
        </Row>
      </Card>
    </Tappable>
  );
}
