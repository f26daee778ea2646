import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useReadTables } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { GeneratorSheet } from '@/screens/ai/GeneratorSheet';
import { DrillPickerSheet } from '@/screens/drill/DrillPickerSheet';
import { BLOCK_KINDS } from '@/types/fields';
import type { Plan } from '@/types/records';
import { capitalize } from '@/utils/format';
import { newBlock } from '@/utils/plan/blocks';
import { addBlock, addDrillBlock } from '@/utils/plan/plan-changes';
import { createStationsBlock } from '@/utils/practice/stations';

/** One tap adds a block of the usual length, in its usual place. */
export function AddBlock({ plan, onOpen }: { plan: Plan; onOpen: (blockId: string) => void }): ReactNode {
  const save = useSave();
  const readTables = useReadTables();
  const { uid } = useWorkspace();
  const [source, setSource] = useState<'library' | 'ai' | null>(null);
  const close = (): void => setSource(null);

  function addStations(): void {
    const block = createStationsBlock();
    if (save(addBlock(plan, block))) onOpen(block.id);
  }

  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="label">Add a block</Text>
      <Row wrap role="group" aria-label="Add a block">
        <Chip icon="layers" label="From library" onPress={() => setSource('library')} />
        <Chip icon="zap" label="With AI" onPress={() => setSource('ai')} />
        {BLOCK_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon="plus"
            label={capitalize(kind)}
            onPress={() => save(addBlock(plan, newBlock(kind)))}
          />
        ))}
        <Chip icon="plus" label="Stations" onPress={addStations} />
      </Row>
      {source === 'library' && (
        <DrillPickerSheet
          allowNew
          plan={plan}
          onPick={(drill) => save(addDrillBlock(plan, drill, uid, readTables().drills), plan.ownerId)}
          onClose={close}
        />
      )}
      {source === 'ai' && <GeneratorSheet source="ai" scope="drill" intoPlanId={plan.id} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });
