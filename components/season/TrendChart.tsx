import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_RATINGS, TrendLine } from '@/components/season/TrendLine';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useViewSize } from '@/components/ui/use-view-size';
import { space } from '@/constants/theme';
import type { SkillRating } from '@/types/records';

const CHART_HEIGHT = 104;

/** A full-width `TrendLine` with a labeled rating axis. */
export function TrendChart({ history }: { history: readonly SkillRating[] }): ReactNode {
  const [{ width }, measuredViewProps] = useViewSize();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.axis}>
        {GRID_RATINGS.map((rating) => (
          <Text key={rating} variant="small" maxFontSizeMultiplier={1.2}>
            {rating}
          </Text>
        ))}
      </View>
      <View style={styles.plot} {...measuredViewProps}>
        <TrendLine history={history} width={width} height={CHART_HEIGHT} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: space.lg },
  // The negative margin centers the outer labels on their grid lines.
  axis: { justifyContent: 'space-between', marginVertical: -5 },
  plot: { flex: 1 },
});
