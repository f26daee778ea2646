import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FirstFew } from '@/components/season/FirstFew';
import { Legend } from '@/components/season/Legend';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { intensityName } from '@/utils/plan/blocks';
import type { WeekLoad } from '@/utils/season/time-spent';
import { formatShortDate } from '@/utils/season/wording';

/** Brighter is harder, not better. */
const LEVELS = [colors.textFaint, colors.accentDeep, colors.accent].map((color, index) => ({
  color,
  name: intensityName(index + 1),
}));

function describeWeek({ startDate, minutesByIntensity }: WeekLoad): string {
  const parts = LEVELS.map(({ name }, level) => `${minutesByIntensity[level]} ${name.toLowerCase()}`);
  return `Week of ${formatShortDate(startDate)}, minutes: ${parts.join(', ')}`;
}

/** One bar a week: its planned minutes, split by intensity. */
export function WeeklyLoadChart({
  weeks,
  thisWeek,
}: {
  weeks: readonly WeekLoad[];
  thisWeek: string;
}): ReactNode {
  const most = Math.max(...weeks.map(({ minutes }) => minutes));
  return (
    <Card hero>
      <FirstFew items={weeks} count={20}>
        {(week) => (
          <Row key={week.startDate} accessible role="img" aria-label={describeWeek(week)}>
            <Text
              variant="small"
              color={week.startDate === thisWeek ? 'accent' : 'textSoft'}
              style={styles.side}
            >
              {formatShortDate(week.startDate)}
            </Text>
            <Row fill gap="none">
              <View style={[styles.bar, { flex: week.minutes / most }]}>
                {LEVELS.map(({ color }, level) => (
                  <View
                    key={color}
                    style={{ flexGrow: week.minutesByIntensity[level], backgroundColor: color }}
                  />
                ))}
              </View>
            </Row>
            <Text variant="small" color="text" style={[styles.side, styles.total]}>
              {week.minutes} min
            </Text>
          </Row>
        )}
      </FirstFew>
      <Legend
        marks={Object.fromEntries(
          LEVELS.map(({ name, color }) => [
            name,
            <View key={name} style={[styles.swatch, { backgroundColor: color }]} />,
          ]),
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: space.xxl + space.sm },
  total: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  bar: { flexDirection: 'row', gap: 1, height: space.snug, borderRadius: radius.pill, overflow: 'hidden' },
  swatch: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
