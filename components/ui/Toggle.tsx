import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import type { FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, TOUCH_TARGET } from '@/constants/theme';

export function Toggle({ label, hint, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <Row gap="md">
      {/* The words widen the target for a thumb; the switch is the control. */}
      <Tappable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Tappable>
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} color={colors.accent} />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET } });
