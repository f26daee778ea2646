import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Countdown } from '@/components/practice/Countdown';
import { RunControls } from '@/components/practice/RunControls';
import { RunTimeline } from '@/components/practice/RunTimeline';
import { UpNext } from '@/components/practice/UpNext';
import { haptics } from '@/components/ui/haptics';
import { StackScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useIsShort } from '@/components/ui/use-is-short';
import { useIsWide } from '@/components/ui/use-is-wide';
import { space } from '@/constants/theme';
import { maySignal } from '@/hooks/practice/may-signal';
import { useLineup } from '@/hooks/practice/use-lineup';
import { useStayAwake } from '@/hooks/practice/use-stay-awake';
import { useAttendance } from '@/hooks/team/use-attendance';
import { useTable } from '@/hooks/use-records';
import { BlockBrief } from '@/screens/practice/BlockBrief';
import { HeadcountNotice } from '@/screens/practice/HeadcountNotice';
import { RefitSheet } from '@/screens/practice/RefitSheet';
import { UpdatedBanner } from '@/screens/sync/UpdatedBanner';
import type { Plan } from '@/types/records';
import type { Run } from '@/types/run';
import { blockTitle } from '@/utils/plan/blocks';
import { equipmentFor } from '@/utils/practice/equipment';
import { backATurn, extendTurn, pause, resume, skipTurn } from '@/utils/practice/run';
import { captionOf, endsAt, minutesLate, positionOf } from '@/utils/practice/run-status';
import { namesIn } from '@/utils/practice/stations';

const DIAL_HEIGHT = { flat: 148, round: 280, wide: 380 };

/** The diagram gets the height that the rest of the screen leaves, but no less than `least`. */
const DIAGRAM_ROOM = { least: 170, takenWhenNarrow: 600, takenWhenWide: 400 };

interface Props {
  plan: Plan;
  run: Run;
  store: (run: Run) => void;
  actions: ReactNode;
}

export function LiveRun({ plan, run, store, actions }: Props): ReactNode {
  useStayAwake();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const isLargeText = useIsLargeText();
  const isUpNextPinned = !isShort && !isLargeText;
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const drills = useTable('drills');
  const [open, setOpen] = useState<'refit' | { blockId: string } | null>(null);
  const close = (): void => setOpen(null);

  const position = positionOf(run);
  const blocks = position.blockIds.map((id) => plan.blocks[id]!);
  const [block, next] = [blocks[position.blockIndex]!, blocks[position.blockIndex + 1]];
  const previewed = open && open !== 'refit' && plan.blocks[open.blockId];
  const attendance = useAttendance(plan.id);
  const lineup = useLineup(attendance, block, run, store);
  const diagramHeight = Math.max(
    DIAGRAM_ROOM.least,
    height - DIAGRAM_ROOM[isWide ? 'takenWhenWide' : 'takenWhenNarrow'],
  );

  const phoneDial = block.stations || drills.has(block.drillId ?? '') ? 'flat' : 'round';

  const brief = useRef<ScrollView>(null);
  useEffect(() => {
    brief.current?.scrollTo({ y: 0, animated: false });
  }, [block.id, position.rotation]);

  function control(change: (run: Run, now: number) => Run): void {
    haptics.choice();
    store(change(run, run.asOf));
  }

  const clock = (
    <>
      <Countdown
        {...position}
        caption={captionOf(position, run.isPaused)}
        isPaused={run.isPaused}
        height={DIAL_HEIGHT[isWide ? 'wide' : phoneDial]}
        isRound={isWide || phoneDial === 'round'}
      />
      <RunTimeline
        blocks={blocks}
        current={position.blockIndex}
        endsAt={endsAt(run)}
        minutesLate={minutesLate(run)}
        onRefit={() => setOpen('refit')}
      />
    </>
  );
  const upNext = next && (
    <UpNext
      block={next}
      equipment={equipmentFor([next], drills)}
      onPress={() => setOpen({ blockId: next.id })}
    />
  );
  const controls = (
    <>
      {isUpNextPinned && upNext}
      <RunControls
        isPaused={run.isPaused}
        canGoBack={run.index > 0}
        onBack={() => control(backATurn)}
        onPauseOrResume={() => control(run.isPaused ? resume : pause)}
        onExtend={() => control(extendTurn)}
        onSkip={() => control(skipTurn)}
      />
    </>
  );

  return (
    <StackScreen
      fixed
      double={isWide}
      title={blockTitle(block)}
      titleLineCount={2}
      subtitle={
        <Text variant="small" aria-live="polite">
          Block {position.blockIndex + 1} of {blocks.length}
        </Text>
      }
      parent={`/plan/${plan.id}`}
      actions={actions}
      footer={!isWide && controls}
    >
      <View style={styles.panes}>
        {isWide && (
          <ScrollView style={styles.clockPane} contentContainerStyle={[styles.content, styles.roomy]}>
            {clock}
            {controls}
          </ScrollView>
        )}
        <ScrollView
          ref={brief}
          tabIndex={0}
          style={styles.briefPane}
          contentContainerStyle={[styles.content, isWide && styles.roomy]}
        >
          {!isWide && clock}
          {!maySignal() && <Banner icon="volume-x" message="Tap anywhere to turn the signals back on" />}
          <UpdatedBanner kind="plans" id={plan.id} />
          <HeadcountNotice planId={plan.id} />
          <BlockBrief
            block={block}
            rotation={position.rotation}
            lineup={lineup}
            diagramHeight={diagramHeight}
          />
          {!isUpNextPinned && upNext}
        </ScrollView>
      </View>
      {open === 'refit' && <RefitSheet planId={plan.id} onClose={close} />}
      {previewed && (
        <Sheet title={blockTitle(previewed)} onClose={close}>
          <BlockBrief
            block={previewed}
            rotation={0}
            lineup={namesIn(attendance.athletes)}
            diagramHeight={diagramHeight}
          />
        </Sheet>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg },
  clockPane: { flexGrow: 0, width: DIAL_HEIGHT.wide + 2 * space.gutter },
  briefPane: { flex: 1 },
  content: { gap: space.snug, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  roomy: { gap: space.gutter, paddingVertical: space.gutter },
});
