import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { DiagramView } from '@/components/diagram/DiagramView';
import { Icon } from '@/components/ui/Icon';
import { Stepper } from '@/components/ui/Stepper';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useIsWide } from '@/components/ui/use-is-wide';
import { LIMITS } from '@/constants/limits';
import { blockKindColors, colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import type { Block } from '@/types/plan';
import type { Drill } from '@/types/records';
import { inOrder } from '@/utils/edits/ordered-items';
import { capitalize, formatTime, joinFacts } from '@/utils/format';
import { blockTitle, intensityName } from '@/utils/plan/blocks';

const THUMBNAIL = 34;

interface Props {
  block: Block;
  startTime: string;
  drill: Drill | undefined;
  onOpen: (blockId: string) => void;
  onMinutes: (blockId: string, minutes: number) => void;
}

/** Memoized because one block's `minutes` changes the `startTime` of every later row. */
const MinutesStepper = memo(function MinutesStepper({
  block,
  onMinutes,
}: Pick<Props, 'block' | 'onMinutes'>): ReactNode {
  return (
    <Stepper
      compact
      label={`Minutes for ${blockTitle(block)}`}
      min={1}
      max={LIMITS.blockMinutes}
      value={block.minutes}
      onChange={(minutes) => onMinutes(block.id, minutes)}
    />
  );
});

/** Hidden from the keyboard and screen readers, which move a block from its sheet. */
const DragHandle = memo(function DragHandle(): ReactNode {
  const drag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={drag}
      style={[styles.handle, ownsItsTouches]}
    >
      <Icon name="menu" size={16} color="textFaint" />
    </Pressable>
  );
});

export const BlockRow = memo(function BlockRow({
  block,
  startTime,
  drill,
  onOpen,
  onMinutes,
}: Props): ReactNode {
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  return (
    <View testID="block" style={[styles.row, isLargeText && styles.stackedRow]}>
      <View style={[styles.stripe, { backgroundColor: blockKindColors[block.kind] }]} />
      <DragHandle />
      <Tappable onPress={() => onOpen(block.id)} style={[styles.main, isLargeText && styles.stackedMain]}>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {blockTitle(block)}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {joinFacts(
              formatTime(startTime),
              block.stations && `${block.stations.length} stations`,
              isWide && capitalize(block.kind),
              intensityName(block.intensity),
              block.notes.trim(),
            )}
          </Text>
        </View>
        {drill && (
          <DiagramView
            isDeferred
            court={drill.court}
            step={inOrder(drill.steps)[0]}
            maxWidth={THUMBNAIL}
            maxHeight={THUMBNAIL}
          />
        )}
      </Tappable>
      <MinutesStepper block={block} onMinutes={onMinutes} />
    </View>
  );
});

// Without it, a browser takes the finger for scrolling.
const ownsItsTouches: object = { touchAction: 'none' };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginBottom: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.row,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.xs },
  handle: { alignItems: 'center', justifyContent: 'center', width: TOUCH_TARGET, marginRight: -space.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 60,
    marginRight: -space.sm,
    paddingVertical: space.xs,
  },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  // `minWidth` wraps the stepper onto a line of its own.
  stackedMain: { minWidth: '75%', marginRight: space.sm },
  words: { flex: 1 },
});
