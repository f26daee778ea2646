import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { BlockRow } from '@/components/plan/BlockRow';
import { haptics } from '@/components/ui/haptics';
import { useContentPadding } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useTable } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import type { Block } from '@/types/plan';
import type { Plan } from '@/types/records';
import { changeRecord } from '@/utils/edits/changes';
import { moveItem } from '@/utils/edits/ordered-items';
import { blockStartTimes } from '@/utils/plan/blocks';
import { updateBlock } from '@/utils/plan/plan-changes';

interface Props {
  plan: Plan;
  blocks: Block[];
  header: ReactElement;
  footer: ReactElement;
  onOpen: (blockId: string) => void;
}

export function BlockList({ plan, blocks, header, footer, onOpen }: Props): ReactNode {
  const save = useSave();
  const drills = useTable('drills');
  const startTimes = blockStartTimes(plan.startTime, blocks);
  // Leaves the left margin to the iOS back swipe, which the list's pan would otherwise capture.
  const pan = useMemo(() => Gesture.Pan().hitSlop({ left: -space.gutter }), []);
  const setMinutes = useCallback(
    (blockId: string, minutes: number) => save(updateBlock(plan.id, blockId, { minutes })),
    [save, plan.id],
  );
  return (
    <ReorderableList
      data={blocks}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <BlockRow
          block={item}
          startTime={startTimes[index]!}
          drill={drills.get(item.drillId ?? '')}
          onOpen={onOpen}
          onMinutes={setMinutes}
        />
      )}
      onReorder={({ from, to }) => {
        haptics.drop();
        save(changeRecord('plans', plan.id, moveItem('blocks', plan.blocks, blocks[from]!.id, to)));
      }}
      panGesture={pan}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={useContentPadding('stack')}
      keyboardShouldPersistTaps="handled"
    />
  );
}
