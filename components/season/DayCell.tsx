import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConflictMark, TypeMark } from '@/components/season/TypeMark';
import { Tappable } from '@/components/ui/Tappable';
import { type ColorName, Text } from '@/components/ui/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { countOf, formatLongDay } from '@/utils/format';
import { EVENT_TYPES, USUAL_TITLES } from '@/utils/season/event-form';
import type { DayMarks } from '@/utils/season/month-marks';
import { dayOfMonth } from '@/utils/season/months';

interface Props {
  date: string;
  marks: DayMarks | undefined;
  isToday: boolean;
  isChosen: boolean;
  isInSeason: boolean;
  onChoose: (date: string) => void;
}

function inkOf({ marks, isToday, isInSeason }: Props): ColorName {
  if (marks?.hasConflict) return 'bad';
  if (isToday) return 'accent';
  return isInSeason ? 'text' : 'textFaint';
}

/** "Friday, March 12, 1 practice, 1 competition, conflict" */
function describeDay({ date, marks, isToday, isChosen }: Props): string {
  const counts = EVENT_TYPES.map((type) => {
    const count = marks?.types.filter((other) => other === type).length;
    return count && countOf(count, USUAL_TITLES[type].toLowerCase());
  });
  const states = [marks?.hasConflict && 'conflict', isToday && 'today', isChosen && 'selected'];
  return [formatLongDay(date), ...counts, ...states].filter(Boolean).join(', ');
}

export const DayCell = memo(function DayCell(props: Props): ReactNode {
  const { date, marks, isToday, isChosen, onChoose } = props;
  return (
    <Tappable
      aria-label={describeDay(props)}
      onPress={() => onChoose(date)}
      style={[
        styles.cell,
        isChosen && styles.chosen,
        isToday && styles.today,
        marks?.hasConflict && styles.conflict,
      ]}
    >
      <Text variant="strong" color={inkOf(props)} maxFontSizeMultiplier={1.5}>
        {dayOfMonth(date)}
      </Text>
      <View style={styles.marks}>
        {EVENT_TYPES.map((type) => marks?.types.includes(type) && <TypeMark key={type} type={type} />)}
        {marks?.hasConflict && <ConflictMark />}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: {
    width: `${100 / 7}%`,
    minHeight: TOUCH_TARGET,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
    borderRadius: radius.cell,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.raised, borderColor: colors.text },
  today: { borderColor: colors.accent },
  conflict: { backgroundColor: colors.badWash },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs - 1, height: space.md },
});
