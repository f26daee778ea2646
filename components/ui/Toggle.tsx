import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import type { FieldProps } from '@/components/ui/Field';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, space, TOUCH_TARGET } from '@/constants/theme';

export function Toggle({ label, hint, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <View testID="toggle-row" style={styles.row}>
      {/* The whole row is the touch target. The switch, on top of it, is the accessible control. */}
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
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        color={colors.accent}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  words: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingRight: space.huge + space.sm },
  control: { position: 'absolute', right: 0 },
});
