import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Legend } from '@/components/season/Legend';
import { TypeMark } from '@/components/season/TypeMark';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, phaseColors, radius, space } from '@/constants/theme';
import type { Phase } from '@/types/records';
import { countOf, wallClockFormatter } from '@/utils/format';
import { type DateRange, isWithin, positionIn } from '@/utils/season/date-range';
import { monthTicks } from '@/utils/season/months';
import { formatRange } from '@/utils/season/wording';

const MOST_TICKS = 6;
/** A month's name needs this share of the width. */
const TICK_ROOM = 0.12;

const formatTick = wallClockFormatter({ month: 'short', calendar: 'gregory' });
const percent = (share: number): `${number}%` => `${share * 100}%`;

export const phaseColor = (index: number): string => phaseColors[index % phaseColors.length]!;

interface Props {
  season: DateRange;
  /** In order. */
  phases: readonly Phase[];
  competitionDates: readonly string[];
  today: string;
}

/** Each phase has a line of its own, since phases may overlap. Its name runs toward the side with more room. */
function PhaseBar({ phase, season, color }: { phase: Phase; season: DateRange; color: string }): ReactNode {
  const from = positionIn(season, phase.startDate, 0);
  const to = positionIn(season, phase.endDate, 1);
  return (
    <Column gap="xs">
      <View
        style={
          from < 0.6
            ? [styles.fromStart, { marginLeft: percent(from) }]
            : [styles.fromEnd, { width: percent(to) }]
        }
      >
        <Text
          variant="small"
          color="text"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.phaseName}
        >
          {phase.name}
        </Text>
      </View>
      <View
        testID="phase-bar"
        style={[styles.bar, { marginLeft: percent(from), width: percent(to - from), backgroundColor: color }]}
      />
    </Column>
  );
}

export function TimelineChart({ season, phases, competitionDates, today }: Props): ReactNode {
  const at = (date: string, partOfDay?: number): { left: `${number}%` } => ({
    left: percent(positionIn(season, date, partOfDay)),
  });
  const label = `Timeline, ${formatRange(season)}: ${countOf(phases.length, 'phase')}, ${countOf(competitionDates.length, 'competition')}`;
  const ticks = [...new Set([season.startDate, ...monthTicks(season, MOST_TICKS)])];
  const roomAfter = (index: number): number =>
    positionIn(season, ticks[index + 1] ?? season.endDate) - positionIn(season, ticks[index]!);
  const isUnderWay = isWithin(season, today);
  return (
    <Column gap="snug">
      <Column gap="sm" accessible role="img" aria-label={label} style={styles.plot}>
        {ticks.map((month, index) => (
          <View key={month} style={[styles.upright, styles.tick, at(month, 0)]}>
            {roomAfter(index) > TICK_ROOM && (
              <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {formatTick(month)}
              </Text>
            )}
          </View>
        ))}
        {isUnderWay && <View testID="today-line" style={[styles.upright, styles.today, at(today)]} />}
        {phases.map((phase, index) => (
          <PhaseBar key={phase.id} phase={phase} season={season} color={phaseColor(index)} />
        ))}
        <View style={styles.track}>
          {[...new Set(competitionDates)]
            .filter((date) => isWithin(season, date))
            .map((date) => (
              <View key={date} style={[styles.upright, styles.competition, at(date)]}>
                <TypeMark type="competition" />
              </View>
            ))}
        </View>
      </Column>
      <Legend
        marks={{
          Competition: <TypeMark type="competition" />,
          ...(isUnderWay && { Today: <View style={[styles.today, styles.todaySample]} /> }),
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { paddingTop: space.lg, paddingBottom: space.sm },
  upright: { position: 'absolute', top: 0, bottom: 0 },
  tick: { paddingLeft: space.xs, borderLeftWidth: 1, borderColor: colors.border },
  today: { top: space.md, width: 2, marginLeft: -1, backgroundColor: colors.text, borderRadius: radius.pill },
  todaySample: { top: 0, height: space.snug },
  fromStart: { alignItems: 'flex-start' },
  fromEnd: { alignItems: 'flex-end' },
  phaseName: { maxWidth: '100%', backgroundColor: colors.card },
  bar: { minWidth: 2, height: space.snug, borderRadius: radius.pill },
  track: {
    height: space.gutter,
    marginTop: space.sm,
    borderRadius: radius.cell,
    borderWidth: 1,
    borderColor: colors.border,
  },
  competition: { width: 0, alignItems: 'center', justifyContent: 'center' },
});
