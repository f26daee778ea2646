import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useViewSize } from '@/components/ui/use-view-size';
import { LIST_DRAW_DISTANCE, space } from '@/constants/theme';

interface Props<Item> {
  drills: readonly Item[];
  renderCard: (drill: Item, width: number) => ReactElement;
}

const USUAL_CELL_WIDTH = 210;
const GAP = space.snug;
const EDGE = space.gutter - GAP / 2;
/** A drill that arrives at the top should come into view, not push the list down behind it. */
const LET_CONTENT_SHIFT = { disabled: true };

/** As many columns as fit, and at least two unless the text is large. Only the cards in view are drawn. */
export function DrillGrid<Item extends { id: string }>({ drills, renderCard }: Props<Item>): ReactNode {
  const [{ width }, measuredViewProps] = useViewSize();
  const { fontScale } = useWindowDimensions();
  const minColumnCount = useIsLargeText() ? 1 : 2;
  const columns = Math.max(minColumnCount, Math.round(width / (USUAL_CELL_WIDTH * fontScale)));
  const cardWidth = Math.floor((width - 2 * EDGE) / columns) - GAP;
  return (
    <View style={styles.grid} {...measuredViewProps}>
      {width > 0 && (
        <FlashList
          drawDistance={LIST_DRAW_DISTANCE}
          data={drills}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View style={styles.cell}>{renderCard(item, cardWidth)}</View>}
          maintainVisibleContentPosition={LET_CONTENT_SHIFT}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: EDGE },
  cell: { flexGrow: 1, alignItems: 'center', paddingBottom: GAP },
});
