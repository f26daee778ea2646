import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, fontSize, radius, space } from '@/constants/theme';
import { describeHeadcount, type Headcount } from '@/utils/team/attendance';

const PARTS = [
  { state: 'in', label: 'IN', ink: 'good', fill: colors.good },
  { state: 'out', label: 'OUT', ink: 'bad', fill: colors.bad },
  { state: 'unknown', label: 'unknown', ink: 'textSoft', fill: colors.border },
] as const;

/** "8 IN  2 OUT  3 unknown" */
export function HeadcountLine({ counts }: { counts: Headcount }): ReactNode {
  return (
    <Row wrap style={styles.line}>
      {PARTS.map(({ state, label, ink }) => (
        <Text key={state} variant="small" color={counts[state] > 0 ? ink : 'textFaint'} style={styles.count}>
          {`${counts[state]} ${label}`}
        </Text>
      ))}
    </Row>
  );
}

/** Three large numbers over a bar that shows their shares. */
export function HeadcountFigures({ counts }: { counts: Headcount }): ReactNode {
  return (
    <Column accessible role="status" aria-label={describeHeadcount(counts)} gap="snug">
      <Row>
        {PARTS.map(({ state, label, ink }) => (
          <Column key={state} fill gap="none">
            <Text variant="figure" color={ink} centered style={styles.figure}>
              {counts[state]}
            </Text>
            <Text variant="caption" centered maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      <View style={styles.bar}>
        {PARTS.map(({ state, fill }) => (
          <View key={state} style={{ flexGrow: counts[state], backgroundColor: fill }} />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.snug, rowGap: 0 },
  count: { fontWeight: '600', fontVariant: ['tabular-nums'] },
  figure: { fontSize: fontSize.page },
  bar: {
    flexDirection: 'row',
    height: space.xs,
    backgroundColor: colors.border,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
