import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { colors, radius, space } from '@/constants/theme';

/** Decoration only: the control around it is the checkbox. */
export function CheckDisc({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View style={[styles.disc, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={space.md} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: space.lg,
    height: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textFaint,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
});
