import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or row around it carries the name. Its box holds its place while the font loads. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Feather name={name} size={size} color={colors[color]} />
    </View>
  );
});

/** An icon on a gold-washed tile. */
export function IconTile({ name, color = 'accent' }: Omit<Props, 'size'>): ReactNode {
  return (
    <View style={[styles.centered, styles.tile, color === 'bad' && styles.badTile]}>
      <Icon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: 40, height: 40, borderRadius: radius.option, backgroundColor: colors.accentWashStrong },
  badTile: { backgroundColor: colors.badWash },
});
