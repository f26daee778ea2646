import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Stack';
import { Badge } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { joinFacts } from '@/utils/format';
import type { TagTime } from '@/utils/season/time-spent';

/** `mostMinutes` fills the bar. */
export function TagTimeRow({
  row: { name, minutes, rating, objectives, isNeglected },
  mostMinutes,
}: {
  row: TagTime;
  mostMinutes: number;
}): ReactNode {
  const aims = joinFacts(
    rating !== undefined && `Rated ${rating} of 5`,
    objectives.length > 0 && `Objective: ${objectives.join(', ')}`,
  );
  return (
    <Card testID="tag-time" style={[styles.row, isNeglected && styles.neglected]}>
      <Row>
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {isNeglected && <Badge label="Neglected" tone="caution" icon="alert-triangle" />}
        <Text variant="strong">{minutes} min</Text>
      </Row>
      <ProgressBar
        progress={minutes / mostMinutes}
        label={`${minutes} minutes on ${name}`}
        color={isNeglected ? 'caution' : 'accent'}
      />
      {aims ? (
        <Text variant="small" numberOfLines={2}>
          {aims}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  neglected: { backgroundColor: colors.cautionWash },
  name: { flex: 1 },
});
