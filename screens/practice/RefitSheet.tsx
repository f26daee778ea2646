import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BlockLine } from '@/components/practice/BlockLine';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { space } from '@/constants/theme';
import { showUndo } from '@/hooks/notices';
import { type RunControl, useRun } from '@/hooks/practice/use-run';
import { useReadTables } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import type { RecordChange } from '@/types/edit';
import { clamp } from '@/utils/diagram/vectors';
import { formatTime } from '@/utils/format';
import { totalMinutes } from '@/utils/plan/blocks';
import { updatePlan } from '@/utils/plan/plan-changes';
import { MINUTE_MS } from '@/utils/practice/durations';
import {
  isKept,
  refit,
  refitChanges,
  refitRange,
  refitRun,
  type Remainder,
  remaindersOf,
} from '@/utils/practice/refit';
import { formatInstant } from '@/utils/practice/run-status';
import { timePlusMinutes } from '@/utils/wall-clock';

interface FormProps extends RunControl {
  remainders: readonly Remainder[];
  onClose: () => void;
}

function Change({ before, after }: { before: number; after: number }): ReactNode {
  return (
    <Row style={styles.change}>
      {before !== after && (
        <>
          <Text color="textFaint">{before}</Text>
          <Icon name="arrow-right" size={14} color="textFaint" />
        </>
      )}
      <Text variant="strong" color={before === after ? 'textSoft' : 'accent'} style={styles.minutes}>
        {after} min
      </Text>
    </Row>
  );
}

function RefitForm({ plan, remainders, live, store, onClose }: FormProps): ReactNode {
  const save = useSave();
  const readTables = useReadTables();
  const { min, max } = refitRange(remainders);
  const available = live ? Math.round((live.dueAt - live.asOf) / MINUTE_MS) : plan.targetMinutes;
  const [wanted, setWanted] = useState(available >= min ? available : totalMinutes(remainders));
  const [isInvalid, setIsInvalid] = useState(false);
  const [movesTarget, setMovesTarget] = useState(true);

  const minutes = clamp(wanted, min, max);
  const fitted = refit(remainders, minutes)!;
  const keepsEnds = fitted.every(
    (each, index) => !isKept(each) || each.minutes === remainders[index]!.minutes,
  );
  const offersTarget = !live && minutes !== plan.targetMinutes;
  const endTime = live
    ? formatInstant(live.asOf + minutes * MINUTE_MS)
    : formatTime(timePlusMinutes(plan.startTime, minutes));

  function confirm(): void {
    const { apply, undo } = refitChanges(plan.id, fitted);
    const retarget = (from: number, to: number): RecordChange[] =>
      offersTarget && movesTarget
        ? updatePlan({ ...plan, targetMinutes: from }, { targetMinutes: to }, readTables())
        : [];
    if (!save([...apply, ...retarget(plan.targetMinutes, minutes)])) return;
    if (live) store(refitRun(live, fitted));
    onClose();
    showUndo(`Refitted to ${minutes} min`, () => {
      if (save([...undo, ...retarget(minutes, plan.targetMinutes)]) && live) store(live);
    });
  }

  const footer = (
    <Button label={`Refit to ${minutes} min`} variant="primary" disabled={isInvalid} onPress={confirm} />
  );
  return (
    <Sheet title="Refit" onClose={onClose} footer={footer}>
      <Stepper
        label={live ? 'Minutes left' : 'Minutes we have'}
        min={min}
        max={max}
        step={5}
        value={minutes}
        onChange={setWanted}
        onInvalid={setIsInvalid}
        hint={`Ends at ${endTime}.${keepsEnds && fitted.some(isKept) ? ' Warmup and cooldown keep their minutes.' : ''}`}
      />
      {!keepsEnds && (
        <Banner
          tone="caution"
          message="The warmup and cooldown change too"
          detail={`The other blocks alone can't make it ${minutes} min.`}
        />
      )}
      <ListGroup>
        {fitted.map(({ block, minutes: after }, index) => (
          <BlockLine
            key={block.id}
            block={block}
            detail={live && index === 0 ? 'Under way: time left' : undefined}
          >
            <Change before={remainders[index]!.minutes} after={after} />
          </BlockLine>
        ))}
      </ListGroup>
      {offersTarget && (
        <Toggle
          label="Make this the target"
          hint={`The calendar then shows the practice ending at ${endTime}.`}
          value={movesTarget}
          onChange={setMovesTarget}
        />
      )}
    </Sheet>
  );
}

/** "We have 40 minutes": for the whole plan, or for what remains of it while it is being run. */
export function RefitSheet({ planId, onClose }: { planId: string; onClose: () => void }): ReactNode {
  const control = useRun(planId);
  if (!control) return null;
  const remainders = remaindersOf(control.plan.blocks, control.live);
  if (remainders.length > 0) return <RefitForm remainders={remainders} onClose={onClose} {...control} />;
  return (
    <Sheet title="Refit" onClose={onClose}>
      <Text color="textSoft">
        Add some blocks first. Refit then stretches or shrinks them to the time you have.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: { paddingRight: space.sm },
  minutes: { minWidth: space.xxl, textAlign: 'right' },
});
