import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { haptics } from '@/components/ui/haptics';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, TOUCH_TARGET } from '@/constants/theme';
import { toggled } from '@/utils/lists';
import { weekAround, weekdayOf } from '@/utils/season/months';
import { formatShortWeekday, formatWeekday } from '@/utils/season/wording';

const ANY_DATE = '2000-01-01';

export function WeekdaysField({
  value,
  onChange,
  firstWeekday,
  ...frame
}: FieldProps<number[]> & { firstWeekday: number }): ReactNode {
  return (
    <Field {...frame}>
      <Row wrap gap="none" role="group" aria-label={frame.label} style={styles.days}>
        {weekAround(ANY_DATE, firstWeekday).map((date) => {
          const isChosen = value.includes(weekdayOf(date));
          return (
            <Tappable
              key={date}
              role="checkbox"
              aria-label={formatWeekday(date)}
              aria-checked={isChosen}
              onPress={() => {
                haptics.choice();
                onChange(toggled(value, weekdayOf(date)));
              }}
              style={[styles.day, isChosen && styles.chosen]}
            >
              <Text variant="small" color={isChosen ? 'accent' : 'text'} maxFontSizeMultiplier={1.5}>
                {formatShortWeekday(date)}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { justifyContent: 'space-between', maxWidth: 9 * TOUCH_TARGET },
  day: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { backgroundColor: colors.accentWashStrong, borderColor: colors.accent },
});
