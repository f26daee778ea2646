import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressRing } from '@/components/ui/Progress';
import { Column, Row } from '@/components/ui/Stack';
import { type ColorName, Text } from '@/components/ui/Text';
import type { Analysis } from '@/types/plan';
import { workloadName } from '@/utils/analysis/workload';

const RING = 72;

function verdictOn(score: number | null): string {
  if (score === null) return 'Needs a connection';
  if (score >= 80) return 'Strong';
  return score >= 60 ? 'Sound' : 'Needs work';
}

interface ScoreProps {
  name: string;
  score: number | null;
  word?: string;
  color?: ColorName;
}

function Score({ name, score, word = verdictOn(score), color }: ScoreProps): ReactNode {
  return (
    <Column fill gap="sm" style={styles.score}>
      <ProgressRing
        size={RING}
        color={color}
        progress={(score ?? 0) / 100}
        label={score === null ? `${name}: no score` : `${name}: ${score} of 100`}
      >
        <Text variant="figure" color={score === null ? 'textFaint' : 'text'}>
          {score ?? '–'}
        </Text>
      </ProgressRing>
      <Column gap="none">
        <Text variant="small" color="text" centered maxFontSizeMultiplier={1.1} style={styles.name}>
          {name}
        </Text>
        <Text variant="small" centered maxFontSizeMultiplier={1.3}>
          {word}
        </Text>
      </Column>
    </Column>
  );
}

export function ScoreRings({ analysis: { flow, engagement, workload } }: { analysis: Analysis }): ReactNode {
  return (
    <Row top gap="xs">
      <Score name="Flow" score={flow} />
      <Score name="Engagement" score={engagement} />
      {/* Load is no grade, so its ring isn't gold. */}
      <Score name="Workload" score={workload} word={workloadName(workload)} color="textSoft" />
    </Row>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'center' }, name: { fontWeight: '600' } });
