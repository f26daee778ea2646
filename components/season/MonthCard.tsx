import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayCell } from '@/components/season/DayCell';
import { Legend } from '@/components/season/Legend';
import { ConflictMark, TypeMark } from '@/components/season/TypeMark';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { type DateRange, isWithin } from '@/utils/season/date-range';
import type { DayMarks } from '@/utils/season/month-marks';
import { monthOf, monthWeeks, plusMonths } from '@/utils/season/months';
import { formatMonth, formatShortWeekday } from '@/utils/season/wording';

const LEGEND = (
  <Legend
    marks={{
      Practice: <TypeMark type="practice" />,
      Competition: <TypeMark type="competition" />,
      Other: <TypeMark type="other" />,
      Conflict: <ConflictMark />,
    }}
  />
);

interface Props {
  month: string;
  marks: ReadonlyMap<string, DayMarks>;
  season: DateRange;
  today: string;
  chosen: string;
  firstWeekday: number;
  onTurnTo: (month: string) => void;
  onChoose: (date: string) => void;
}

export function MonthCard({
  month,
  marks,
  season,
  today,
  chosen,
  firstWeekday,
  onTurnTo,
  onChoose,
}: Props): ReactNode {
  const weeks = monthWeeks(month, firstWeekday);
  return (
    <Card hero style={styles.card}>
      <Row gap="none" style={styles.header}>
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          aria-live="polite"
          testID="month"
          style={styles.fill}
        >
          {formatMonth(month)}
        </Text>
        {(chosen !== today || month !== monthOf(today)) && (
          <Button label="Today" variant="quiet" onPress={() => onChoose(today)} />
        )}
        <IconButton
          label="Previous month"
          icon="chevron-left"
          variant="quiet"
          onPress={() => onTurnTo(plusMonths(month, -1))}
        />
        <IconButton
          label="Next month"
          icon="chevron-right"
          variant="quiet"
          onPress={() => onTurnTo(plusMonths(month, 1))}
        />
      </Row>
      <Row gap="none" aria-hidden testID="weekdays">
        {weeks[0]!.map((date, column) => (
          <Text
            key={column}
            variant="caption"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {formatShortWeekday(date)}
          </Text>
        ))}
      </Row>
      <View>
        {/* Keyed by place, so that turning the month reuses the cells. */}
        {weeks.map((week, row) => (
          <Row key={row} gap="none" style={row === 0 && styles.firstWeek}>
            {week.map(
              (date, column) =>
                monthOf(date) === month && (
                  <DayCell
                    key={column}
                    date={date}
                    marks={marks.get(date)}
                    isToday={date === today}
                    isChosen={date === chosen}
                    isInSeason={isWithin(season, date)}
                    onChoose={onChoose}
                  />
                ),
            )}
          </Row>
        ))}
      </View>
      {LEGEND}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.sm, paddingBottom: space.snug },
  header: { paddingLeft: space.md, paddingRight: space.xs },
  fill: { flex: 1 },
  firstWeek: { justifyContent: 'flex-end' },
});
