import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, type TextInput as NativeInput, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Field, type FieldProps } from '@/components/ui/Field';
import { colors, INPUT_FONT_SIZE, INPUT_HEIGHT, radius, space, TOUCH_TARGET } from '@/constants/theme';

type PassedOn = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'inputMode'
  | 'secureTextEntry'
  | 'enterKeyHint'
  | 'blurOnSubmit'
>;

interface Props extends FieldProps<string>, PassedOn {
  hideLabel?: boolean;
  /** An icon button inside the right end. */
  trailing?: ReactNode;
  onSubmit?: () => void;
  onBlur?: () => void;
  ref?: Ref<NativeInput>;
}

export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  hideLabel,
  trailing,
  onSubmit,
  ...input
}: Props): ReactNode {
  return (
    <Field label={label} error={error} hint={hint} hideLabel={hideLabel}>
      <View>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          error={Boolean(error)}
          keyboardAppearance="dark"
          // iOS scrolls a multiline field clear of the keyboard only if the field itself doesn't scroll.
          scrollEnabled={!input.multiline}
          placeholderTextColor={colors.textFaint}
          style={[styles.input, !input.multiline && styles.oneLine]}
          contentStyle={[input.multiline && styles.manyLines, Boolean(trailing) && styles.besideTrailing]}
          outlineStyle={input.multiline ? styles.boxOutline : styles.pillOutline}
          {...input}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

/**
 * For editors, which save every keystroke. Another coach's change doesn't replace the text being typed,
 * and text past the limit stays on screen with a message while what fits is saved.
 */
export function LiveTextField({
  value,
  onChange,
  maxLength,
  ...props
}: Props & { maxLength: number }): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const isTooLong = typed !== null && typed.length > maxLength;
  return (
    <TextField
      {...props}
      value={typed ?? value}
      onChange={(text) => {
        setTyped(text);
        onChange(text.slice(0, maxLength));
      }}
      onBlur={() => !isTooLong && setTyped(null)}
      error={
        isTooLong
          ? `can be at most ${maxLength} characters, so the last ${typed.length - maxLength} aren't saved`
          : props.error
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.card, fontSize: INPUT_FONT_SIZE },
  oneLine: { height: INPUT_HEIGHT },
  manyLines: { minHeight: 88, paddingTop: space.snug, paddingBottom: space.snug },
  besideTrailing: { paddingRight: TOUCH_TARGET + space.sm },
  pillOutline: { borderRadius: radius.group },
  boxOutline: { borderRadius: radius.row },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: space.xs, justifyContent: 'center' },
});
