import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { haptics } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/options';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';

interface SegmentedProps<Value> extends FieldProps<Value> {
  options: readonly Option<Value>[];
  hideLabel?: boolean;
}

export function Segmented<Value>({ value, onChange, options, ...frame }: SegmentedProps<Value>): ReactNode {
  return (
    <Field {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.track}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="radio"
              aria-checked={isChosen}
              onPress={() => {
                haptics.choice();
                onChange(option.value);
              }}
              style={[styles.segment, isChosen && styles.chosenSegment]}
            >
              <Text variant="small" color={isChosen ? 'onAccent' : 'textSoft'} centered style={styles.label}>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts rather than toggles. */
  chosen?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, chosen, icon }: ChipProps): ReactNode {
  const ink = chosen ? 'accent' : 'text';
  return (
    <Tappable
      {...(chosen !== undefined && { role: 'checkbox', 'aria-checked': chosen })}
      onPress={() => {
        haptics.choice();
        onPress();
      }}
      style={[styles.chip, chosen && styles.chosenChip]}
    >
      {icon && <Icon name={icon} size={16} color={chosen === false ? 'textSoft' : 'accent'} />}
      <Text variant="small" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** One line of chips that scrolls out to the edges of the screen. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    backgroundColor: colors.card,
    borderRadius: radius.group,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    borderRadius: radius.group,
  },
  chosenSegment: { backgroundColor: colors.accent },
  label: { flexShrink: 1, fontWeight: '600' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minWidth: TOUCH_TARGET,
    maxWidth: 280,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.snug + 2,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosenChip: { backgroundColor: colors.accentWashStrong, borderColor: colors.accent },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  stripContent: { gap: space.sm, paddingHorizontal: space.gutter },
});
