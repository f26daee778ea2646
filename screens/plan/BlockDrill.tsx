import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StepPager } from '@/components/drill/StepPager';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useReadTables, useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { DrillPickerSheet } from '@/screens/drill/DrillPickerSheet';
import type { LibraryDrill } from '@/types/ai';
import type { Block } from '@/types/plan';
import type { Plan } from '@/types/records';
import { drillName, isUntouched } from '@/utils/drill/new-drill';
import { inOrder } from '@/utils/edits/ordered-items';
import { linkDrill } from '@/utils/plan/link-drill';
import { updateBlock } from '@/utils/plan/plan-changes';

interface Props {
  plan: Plan;
  block: Block;
  /** Called before the designer opens. */
  onLeave: () => void;
}

/** The drill that a block links to, or the way to choose one. */
export function BlockDrill({ plan, block, onLeave }: Props): ReactNode {
  const save = useSave();
  const readTables = useReadTables();
  const { uid } = useWorkspace();
  const drill = useRecord('drills', block.drillId);
  const [isPicking, setIsPicking] = useState(false);

  function link(picked: LibraryDrill): void {
    const { drillId, changes } = linkDrill(picked, plan, uid, readTables().drills);
    const hasOwnTitle = block.title.trim() !== '' && block.title !== drill?.name;
    const title = hasOwnTitle ? undefined : picked.name;
    save([...changes, updateBlock(plan.id, block.id, { drillId, title })], plan.ownerId);
    if (isUntouched(picked)) onLeave();
  }

  function openDesigner(): void {
    onLeave();
    router.push(`/drill/${block.drillId}`);
  }

  return (
    <Field label="Drill">
      {drill ? (
        <Card>
          <Row>
            <Column fill>
              <Text variant="title">{drillName(drill)}</Text>
            </Column>
            <IconButton
              label="Unlink drill"
              icon="x"
              variant="quiet"
              onPress={() => save(updateBlock(plan.id, block.id, { drillId: null }))}
            />
          </Row>
          <StepPager key={drill.id} court={drill.court} steps={inOrder(drill.steps)} />
          <Row wrap>
            <Button fill label="Open drill" icon="pen-tool" onPress={openDesigner} />
            <Button fill label="Change" icon="repeat" onPress={() => setIsPicking(true)} />
          </Row>
        </Card>
      ) : (
        <Button label="Link a drill" icon="layers" onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <DrillPickerSheet allowNew plan={plan} onPick={link} onClose={() => setIsPicking(false)} />
      )}
    </Field>
  );
}
