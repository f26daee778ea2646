import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { colors, INPUT_FONT_SIZE, INPUT_HEIGHT, radius, space } from '@/constants/theme';

/** What every input takes, so that `form.field(name)` fits them all. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  /** One that starts in lower case continues the label: "is required" reads "Name is required." */
  error?: string;
  hint?: string;
}

type FrameProps = Pick<FieldProps<unknown>, 'label' | 'error' | 'hint'> & {
  hideLabel?: boolean;
  children: ReactNode;
};

export function Field({ label, error, hint, hideLabel, children }: FrameProps): ReactNode {
  const errorMessage = error && /^[a-z]/.test(error) ? `${label} ${error}.` : error;
  useAnnouncement(errorMessage);
  return (
    <Column gap="sm">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="small" color="bad" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </Column>
  );
}

/** Looks like an input, and opens a picker. */
export function FieldButton({
  label,
  text,
  icon,
  onPress,
}: {
  label: string;
  text: string;
  icon: IconName;
  onPress: () => void;
}): ReactNode {
  return (
    <Tappable aria-label={`${label}: ${text}`} onPress={onPress} style={[inputStyles.box, styles.button]}>
      <Text numberOfLines={1} style={[inputStyles.text, styles.text]}>
        {text}
      </Text>
      <Icon name={icon} size={18} color="textSoft" />
    </Tappable>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: INPUT_HEIGHT,
    backgroundColor: colors.card,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { color: colors.text, fontSize: INPUT_FONT_SIZE },
  invalid: { borderColor: colors.bad },
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  text: { flex: 1 },
});
