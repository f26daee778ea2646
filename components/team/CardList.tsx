import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, LIST_DRAW_DISTANCE, radius, space } from '@/constants/theme';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** That of a tall sheet, unless given. */
  padding?: ViewStyle;
}

/** Looks like a `ListGroup`, but draws only the rows in view. */
export function CardList<Item>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  padding,
}: Props<Item>): ReactNode {
  return (
    <FlashList
      drawDistance={LIST_DRAW_DISTANCE}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 ? styles.first : styles.divided,
            index === items.length - 1 && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={empty}
      contentContainerStyle={padding ?? styles.sheet}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  sheet: { padding: space.gutter, paddingTop: space.xs },
  header: { paddingBottom: space.snug },
  footer: { paddingTop: space.md },
  row: { backgroundColor: colors.card },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.raised },
  first: { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group },
});
