import { memo, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { ToolButton } from '@/components/designer/ToolButton';
import { DiagramView } from '@/components/diagram/DiagramView';
import { Deferred } from '@/components/ui/Deferred';
import { haptics } from '@/components/ui/haptics';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import type { Court, Step } from '@/types/drill';
import type { Dispatch } from '@/utils/designer/editor';
import { inOrder } from '@/utils/edits/ordered-items';

const RING = 2;
const CELL = TOUCH_TARGET + 4 * RING;

interface ThumbnailProps {
  court: Court;
  step: Step;
  number: number;
  isShown: boolean;
  dispatch: Dispatch;
}

/** The step on show is its own drag handle. The others leave a swipe to scroll the strip. */
const Thumbnail = memo(function Thumbnail({
  court,
  step,
  number,
  isShown,
  dispatch,
}: ThumbnailProps): ReactNode {
  const drag = useReorderableDrag();
  // The court under the finger is drawn first.
  const pictured = useDeferredValue(step);
  return (
    <Tappable
      role="radio"
      aria-label={`Step ${number}`}
      aria-checked={isShown}
      onPressIn={isShown ? drag : undefined}
      onPress={() => dispatch({ type: 'showStep', id: step.id })}
      style={[styles.thumbnail, isShown && [styles.shown, holdsTouches]]}
    >
      <View aria-hidden>
        <DiagramView
          isDeferred
          court={court}
          step={pictured}
          maxWidth={TOUCH_TARGET}
          maxHeight={TOUCH_TARGET}
        />
      </View>
      <View style={[styles.number, isShown && styles.shownNumber]}>
        <Text variant="caption" color={isShown ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
    </Tappable>
  );
});

interface Props {
  court: Court;
  steps: Record<string, Step>;
  shownId: string;
  isPlaying: boolean;
  dispatch: Dispatch;
}

export const StepStrip = memo(function StepStrip({
  court,
  steps,
  shownId,
  isPlaying,
  dispatch,
}: Props): ReactNode {
  const list = useRef<FlatList<Step>>(null);
  const ordered = inOrder(steps);
  const shownIndex = ordered.findIndex(({ id }) => id === shownId);
  useEffect(() => list.current?.scrollToIndex({ index: shownIndex, viewPosition: 0.5 }), [shownIndex]);

  return (
    <View style={styles.strip}>
      <ToolButton
        word={isPlaying ? 'Stop' : 'Play'}
        icon={isPlaying ? 'square' : 'play'}
        onPress={() => dispatch({ type: isPlaying ? 'stop' : 'play' })}
      />
      <View role="radiogroup" aria-label="Steps" style={styles.list}>
        <Deferred>
          <ReorderableList
            ref={list}
            horizontal
            showsHorizontalScrollIndicator={false}
            data={ordered}
            initialNumToRender={ordered.length}
            // On the web a cell reports its place only when it is made, so one that has shifted is made again.
            keyExtractor={({ id }, index) => `${id} ${index}`}
            getItemLayout={(_, index) => ({ index, length: CELL, offset: index * CELL })}
            renderItem={({ item, index }) => (
              <Thumbnail
                court={court}
                step={item}
                number={index + 1}
                isShown={item.id === shownId}
                dispatch={dispatch}
              />
            )}
            onReorder={({ from, to }) => {
              haptics.drop();
              const moved = ordered[from];
              if (moved) dispatch({ type: 'moveStep', id: moved.id, toIndex: to });
            }}
          />
        </Deferred>
      </View>
      <ToolButton
        word="Copy"
        label="Copy step"
        icon="layers"
        onPress={() => dispatch({ type: 'addStep', from: 'copy' })}
      />
      <ToolButton
        word="Next step"
        icon="chevrons-right"
        ink="accent"
        onPress={() => dispatch({ type: 'addStep', from: 'outcome' })}
      />
    </View>
  );
});

// Without this a browser takes the drag for a scroll.
const holdsTouches: object = { touchAction: 'none' };

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.xs },
  list: { flex: 1, height: CELL },
  thumbnail: {
    width: CELL,
    height: CELL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.cell + 2 * RING,
    borderWidth: RING,
    borderColor: colors.page,
  },
  shown: { borderColor: colors.accent },
  number: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    minWidth: space.md,
    alignItems: 'center',
    paddingHorizontal: RING,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
  },
  shownNumber: { backgroundColor: colors.accent },
});
