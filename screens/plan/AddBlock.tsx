import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useReadTables, useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { GeneratorSheet } from '@/screens/ai/GeneratorSheet';
import { DrillPickerSheet } from '@/screens/drill/DrillPickerSheet';
import { BLOCK_KINDS } from '@/types/fields';
import { capitalize } from '@/utils/format';
import { type NewBlock, newBlock } from '@/utils/plan/blocks';
import { addBlock, addDrillBlock } from '@/utils/plan/plan-changes';
import { createStationsBlock } from '@/utils/practice/stations';

interface Props {
  planId: string;
  onOpen: (blockId: string) => void;
}

/** One tap adds a block of the usual length, in its usual place. */
export const AddBlock = memo(function AddBlock({ planId, onOpen }: Props): ReactNode {
  const save = useSave();
  const readTables = useReadTables();
  const { uid } = useWorkspace();
  const [source, setSource] = useState<'library' | 'ai' | null>(null);
  const close = (): void => setSource(null);
  // Subscribes only while the picker is open, so that an edit to the plan doesn't re-render the chips.
  const pickerPlan = useRecord('plans', source === 'library' ? planId : null);

  function saveBlock(block: NewBlock): boolean {
    const plan = readTables().plans.get(planId);
    return plan !== undefined && save(addBlock(plan, block));
  }

  function addStations(): void {
    const block = createStationsBlock();
    if (saveBlock(block)) onOpen(block.id);
  }

  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="label">Add a block</Text>
      <Row wrap role="group" aria-label="Add a block">
        <Chip icon="layers" label="From library" onPress={() => setSource('library')} />
        <Chip icon="zap" label="With AI" onPress={() => setSource('ai')} />
        {BLOCK_KINDS.map((kind) => (
          <Chip key={kind} icon="plus" label={capitalize(kind)} onPress={() => saveBlock(newBlock(kind))} />
        ))}
        <Chip icon="plus" label="Stations" onPress={addStations} />
      </Row>
      {pickerPlan && (
        <DrillPickerSheet
          allowNew
          plan={pickerPlan}
          onPick={(drill) =>
            save(addDrillBlock(pickerPlan, drill, uid, readTables().drills), pickerPlan.ownerId)
          }
          onClose={close}
        />
      )}
      {source === 'ai' && <GeneratorSheet source="ai" scope="drill" intoPlanId={planId} onClose={close} />}
    </Column>
  );
});

const styles = StyleSheet.create({ section: { marginTop: space.sm } });
