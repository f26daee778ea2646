import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, space } from '@/constants/theme';

interface Props {
  stripe: string;
  isAlarming?: boolean;
  badge?: ReactNode;
  /** Leave it out for a row that is only read. */
  onPress?: () => void;
  children: ReactNode;
}

export function StripedRow({ stripe, isAlarming, badge, onPress, children }: Props): ReactNode {
  const style = [styles.row, isAlarming && styles.alarming];
  const content = (
    <>
      <View style={[styles.stripe, { backgroundColor: isAlarming ? colors.bad : stripe }]} />
      <Column fill gap="xs">
        {children}
      </Column>
      {badge}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    padding: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.row,
  },
  alarming: { backgroundColor: colors.badWash },
  stripe: { alignSelf: 'stretch', width: space.xs, borderRadius: radius.pill },
});
