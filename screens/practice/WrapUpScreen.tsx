import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BlockLine } from '@/components/practice/BlockLine';
import { Button } from '@/components/ui/Button';
import { haptics } from '@/components/ui/haptics';
import { ListGroup } from '@/components/ui/List';
import { goBack, StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { LiveTextField } from '@/components/ui/TextField';
import { useIsWide } from '@/components/ui/use-is-wide';
import { LIMITS } from '@/constants/limits';
import { showNotice, showUndo } from '@/hooks/notices';
import { type RunControl, useRun } from '@/hooks/practice/use-run';
import { useReadTables } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { FocusRatings } from '@/screens/practice/FocusRatings';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import type { Block } from '@/types/plan';
import { inOrder } from '@/utils/edits/ordered-items';
import { formatDay, joinFacts } from '@/utils/format';
import { blockTitle, totalMinutes } from '@/utils/plan/blocks';
import { planTitle } from '@/utils/plan/new-plan';
import { updateBlock, updatePlan } from '@/utils/plan/plan-changes';
import { actualMinutesOf, correctMinutes, finishPlan } from '@/utils/practice/wrap-up';

function ActualMinutes({ plan, run, store }: RunControl): ReactNode {
  const save = useSave();
  const blocks = inOrder(plan.blocks);
  if (blocks.length === 0) return null;

  function correct(block: Block, actualMinutes: number): void {
    if (run) store(correctMinutes(run, block.id, actualMinutes));
    save(updateBlock(plan.id, block.id, { actualMinutes }));
  }

  function ignoreTimer(): void {
    store(undefined);
    showUndo('Timed minutes cleared', () => store(run));
  }

  const total = blocks.reduce((sum, block) => sum + actualMinutesOf(block, run), 0);
  return (
    <Section
      title="Actual minutes"
      action={run && <Button label="Ignore the timer" variant="quiet" onPress={ignoreTimer} />}
    >
      <Text variant="small">
        {total} min, of {totalMinutes(blocks)} planned
      </Text>
      <ListGroup>
        {blocks.map((block) => (
          <BlockLine key={block.id} block={block} detail={`Planned ${block.minutes} min`}>
            <Stepper
              compact
              label={`Actual minutes for ${blockTitle(block)}`}
              min={0}
              max={LIMITS.planMinutes}
              value={actualMinutesOf(block, run)}
              onChange={(minutes) => correct(block, minutes)}
            />
          </BlockLine>
        ))}
      </ListGroup>
    </Section>
  );
}

function FinishButton({ plan, run, store }: RunControl): ReactNode {
  const save = useSave();
  const isDone = plan.status === 'done' && !run;

  function finish(): void {
    if (!save(finishPlan(plan, run))) return;
    store(undefined);
    haptics.success();
    goBack(`/plan/${plan.id}`);
    if (!isDone) showNotice('Practice wrapped up');
  }

  return (
    <Button label={isDone ? 'Done' : 'Finish practice'} icon="check" variant="primary" onPress={finish} />
  );
}

/** Everything is saved as it is entered. Finishing records the timed minutes and marks the plan done. */
function WrapUp(control: RunControl): ReactNode {
  const { plan } = control;
  const save = useSave();
  const readTables = useReadTables();
  const isWide = useIsWide();
  const reflection = (
    <Column fill={isWide} gap="lg">
      <FocusRatings plan={plan} />
      <Section title="Private note">
        <LiveTextField
          label="Private note"
          hideLabel
          multiline
          placeholder="What worked, and what to change next time"
          hint={`Never shown to families or printed.${plan.groupId ? " Coaches in the plan's group can read it." : ''}`}
          maxLength={LIMITS.noteLength}
          value={plan.wrapUpNote}
          onChange={(wrapUpNote) => save(updatePlan(plan, { wrapUpNote }, readTables()))}
        />
      </Section>
    </Column>
  );
  const minutes = (
    <Column fill={isWide} gap="lg">
      <ActualMinutes {...control} />
      {isWide && <FinishButton {...control} />}
    </Column>
  );
  return (
    <StackScreen
      double={isWide}
      title="Wrap-up"
      subtitle={
        <Text variant="small" numberOfLines={1}>
          {joinFacts(formatDay(plan.date), planTitle(plan))}
        </Text>
      }
      parent={`/plan/${plan.id}`}
      footer={!isWide && <FinishButton {...control} />}
    >
      {isWide ? (
        <Row top gap="xl">
          {reflection}
          {minutes}
        </Row>
      ) : (
        <>
          {reflection}
          {minutes}
        </>
      )}
    </StackScreen>
  );
}

export function WrapUpScreen(): ReactNode {
  const control = useRun(useLocalSearchParams<{ planId: string }>().planId);
  return control ? (
    <WrapUp key={control.plan.id} {...control} />
  ) : (
    <MissingScreen what="plan" parent="/plans" />
  );
}
