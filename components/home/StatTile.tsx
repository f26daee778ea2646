import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, radius, space } from '@/constants/theme';

/** A long word or phrase is set smaller, so that it fits a narrow tile unbroken. */
const LONG_VALUE = /\S{10}|.{20}/;

interface Props {
  icon: IconName;
  label: string;
  value: string;
  detail: string;
  onPress: () => void;
}

export function StatTile({ icon, label, value, detail, onPress }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Tappable onPress={() => onPress()} style={[styles.tile, isLargeText && styles.fullWidth]}>
      <Icon name={icon} color="accent" />
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <Text variant={LONG_VALUE.test(value) ? 'title' : 'figure'} numberOfLines={3}>
        {value}
      </Text>
      <Text variant="small" numberOfLines={3}>
        {detail}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    gap: space.xs,
    padding: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
  },
  fullWidth: { minWidth: '100%' },
  label: { marginTop: space.xs },
});
