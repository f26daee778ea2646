import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

/** Two fit side by side in a wrapping row. */
export function ShortcutTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Tappable onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} size={space.lg} color="accent" />
      <Text variant="small" color="text" centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.gutter,
    backgroundColor: colors.card,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
