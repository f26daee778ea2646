import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import type { FieldProps } from '@/components/ui/Field';
import { optionsOf } from '@/components/ui/options';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { LiveTextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { showUndo } from '@/hooks/notices';
import { useSave } from '@/hooks/use-save';
import { BlockDrill } from '@/screens/plan/BlockDrill';
import { StationsEditor } from '@/screens/practice/StationsEditor';
import { UpdatedBanner } from '@/screens/sync/UpdatedBanner';
import { BLOCK_KINDS } from '@/types/fields';
import type { Block } from '@/types/plan';
import type { Plan } from '@/types/records';
import { changeRecord, setFields } from '@/utils/edits/changes';
import { inOrder, moveItem, removeItem } from '@/utils/edits/ordered-items';
import { blockTitle, intensityName } from '@/utils/plan/blocks';
import { updateBlock } from '@/utils/plan/plan-changes';

const INTENSITIES = [1, 2, 3].map((value) => ({ value, label: intensityName(value) }));

export function BlockSheet({
  plan,
  block,
  onClose,
}: {
  plan: Plan;
  block: Block;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const blocks = inOrder(plan.blocks);
  const index = blocks.indexOf(block);

  function field<Name extends keyof Block>(name: Name): Omit<FieldProps<Block[Name]>, 'label'> {
    return {
      value: block[name],
      onChange: (value) => save(updateBlock(plan.id, block.id, { [name]: value })),
    };
  }

  const moveTo = (place: number): boolean =>
    save(changeRecord('plans', plan.id, moveItem('blocks', plan.blocks, block.id, place)));

  function remove(): void {
    onClose();
    save(changeRecord('plans', plan.id, removeItem('blocks', block.id)));
    showUndo('Block removed', () =>
      save(changeRecord('plans', plan.id, setFields({ [block.id]: block }, ['blocks']))),
    );
  }

  const minutesField = (
    <Stepper
      label="Minutes"
      min={1}
      max={LIMITS.blockMinutes}
      step={5}
      hint={block.actualMinutes === null ? undefined : `It took ${block.actualMinutes} min.`}
      {...field('minutes')}
    />
  );
  const footer = (
    <Row>
      <IconButton label="Remove block" icon="trash-2" variant="danger" onPress={remove} />
      <IconButton
        label="Move earlier"
        icon="arrow-up"
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        label="Move later"
        icon="arrow-down"
        disabled={index === blocks.length - 1}
        onPress={() => moveTo(index + 1)}
      />
      <Button fill label="Done" variant="primary" onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={`Block ${index + 1} of ${blocks.length}`} onClose={onClose} footer={footer}>
      <UpdatedBanner kind="plans" id={plan.id} />
      <LiveTextField
        label="Block title"
        placeholder={blockTitle({ ...block, title: '' })}
        maxLength={LIMITS.titleLength}
        {...field('title')}
      />
      {block.stations ? minutesField : <BlockDrill plan={plan} block={block} onLeave={onClose} />}
      <StationsEditor plan={plan} block={block} />
      <Segmented label="Kind" options={optionsOf(BLOCK_KINDS)} {...field('kind')} />
      {!block.stations && minutesField}
      <Segmented label="Intensity" options={INTENSITIES} {...field('intensity')} />
      <LiveTextField
        label="Notes"
        multiline
        hint="Families see block notes when you share the plan."
        maxLength={LIMITS.noteLength}
        {...field('notes')}
      />
    </Sheet>
  );
}
