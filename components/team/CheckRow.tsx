import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, space } from '@/constants/theme';

interface Props {
  title: string;
  subtitle?: string;
  /** Not a control: the whole row is one. */
  trailing?: ReactNode;
  checked: boolean;
  onToggle: () => void;
}

export function CheckRow({ checked, onToggle, ...row }: Props): ReactNode {
  const box = (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => {
        haptics.choice();
        onToggle();
      }}
    >
      <ListRow leading={box} {...row} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: space.lg,
    height: space.lg,
    borderRadius: radius.cell,
    borderWidth: 1,
    borderColor: colors.textFaint,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
});
