import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, IconTile } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, radius, space } from '@/constants/theme';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of the icon tile. */
  leading?: ReactNode;
  /** Beside the row's own button, so it may hold buttons itself. */
  trailing?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  /** Its own card, for use outside a `ListGroup`. */
  standalone?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  danger,
  standalone,
}: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const mainStyle = [styles.main, !isLargeText && styles.fill];
  const content = (
    <>
      {icon ? <IconTile name={icon} color={danger ? 'bad' : 'accent'} /> : leading}
      <View style={styles.words}>
        <Text variant="strong" color={danger ? 'bad' : 'text'} numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={[!isLargeText && styles.row, standalone && styles.standalone]}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={mainStyle}>
          {content}
          {trailing === undefined && <Icon name="chevron-right" color="textFaint" />}
        </Tappable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing ? (
        <View style={[styles.trailing, isLargeText && styles.stackedTrailing]}>{trailing}</View>
      ) : null}
    </View>
  );
}

/** One card, with a divider between its children. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { backgroundColor: colors.card, borderRadius: radius.group, overflow: 'hidden' },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.raised },
  row: { flexDirection: 'row', alignItems: 'center' },
  standalone: { backgroundColor: colors.card, borderRadius: radius.row },
  fill: { flex: 1 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    minHeight: 60,
    paddingHorizontal: space.md,
    paddingVertical: space.snug,
  },
  words: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.snug },
  stackedTrailing: { alignSelf: 'flex-end', paddingBottom: space.snug },
});
