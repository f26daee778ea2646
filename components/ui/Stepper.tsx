import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Field, type FieldProps, inputStyles } from '@/components/ui/Field';
import { haptics } from '@/components/ui/haptics';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { wholeNumber } from '@/types/fields';

const THREE_DIGITS_WIDTH = 34;

interface Props extends FieldProps<number> {
  min: number;
  max: number;
  step?: number;
  /** Only the buttons and the number, for use inside a row. */
  compact?: boolean;
  /** Hears whether what is typed is out of range, so that a form can hold back the last good value. */
  onInvalid?: (isInvalid: boolean) => void;
}

/** A whole number that can be stepped or typed. `onChange` only ever gets one that is in range. */
export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  compact,
  error,
  hint,
  onInvalid,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const numberWidth = Math.max(TOUCH_TARGET, THREE_DIGITS_WIDTH * fontScale);
  const [typed, setTyped] = useState<string | null>(null);
  const problemWith = (text: string): string | undefined =>
    wholeNumber(min, max).safeParse(text.trim() === '' ? NaN : Number(text)).error?.issues[0]?.message;
  const problem = typed === null ? undefined : problemWith(typed);
  useEffect(() => onInvalid?.(problem !== undefined), [onInvalid, problem]);

  function stepTo(multiple: number): void {
    haptics.choice();
    setTyped(null);
    onChange(Math.min(max, Math.max(min, multiple * step)));
  }

  const controls = (
    <View
      style={[
        styles.row,
        !compact && [inputStyles.box, styles.boxed],
        Boolean(problem) && inputStyles.invalid,
      ]}
    >
      <IconButton
        label={`Decrease ${label}`}
        icon="minus"
        variant="quiet"
        disabled={value <= min}
        onPress={() => stepTo(Math.ceil(value / step) - 1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        // The iOS number pad has no return key. With this hint React Native adds a Done toolbar.
        enterKeyHint="done"
        keyboardAppearance="dark"
        selectTextOnFocus
        value={typed ?? String(value)}
        onChangeText={(text) => {
          setTyped(text);
          if (!problemWith(text)) onChange(Number(text));
        }}
        onBlur={() => (compact || !problem) && setTyped(null)}
        style={[inputStyles.text, styles.number, { width: numberWidth }, !compact && styles.wideNumber]}
      />
      <IconButton
        label={`Increase ${label}`}
        icon="plus"
        variant="quiet"
        disabled={value >= max}
        onPress={() => stepTo(Math.floor(value / step) + 1)}
      />
    </View>
  );
  return compact ? (
    controls
  ) : (
    <Field label={label} error={problem ?? error} hint={hint}>
      {controls}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  boxed: { paddingHorizontal: space.xs },
  number: { minHeight: TOUCH_TARGET, padding: 0, textAlign: 'center', fontWeight: '700' },
  wideNumber: { flexGrow: 1 },
});
