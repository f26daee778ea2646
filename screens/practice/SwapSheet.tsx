import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiagramView } from '@/components/diagram/DiagramView';
import { DrillPreview } from '@/components/drill/DrillPreview';
import { Button, IconButton } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useReadMaterial } from '@/hooks/ai/use-read-material';
import { showUndo } from '@/hooks/notices';
import { useReadTables } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import { DrillPickerSheet } from '@/screens/drill/DrillPickerSheet';
import type { LibraryDrill } from '@/types/ai';
import type { Plan } from '@/types/records';
import { inOrder } from '@/utils/edits/ordered-items';
import { countOf, joinFacts } from '@/utils/format';
import { intensityName } from '@/utils/plan/blocks';
import { describeMisfit, type Misfit, swapChanges, swapsFor } from '@/utils/practice/headcount';

interface Props {
  plan: Plan;
  misfits: readonly Misfit[];
  inCount: number;
  onClose: () => void;
}

export function SwapSheet({ plan, misfits, inCount, onClose }: Props): ReactNode {
  const save = useSave();
  const { uid } = useWorkspace();
  const readTables = useReadTables();
  const hasStarters = useWorkspaceState((state) => state.starterDrills !== undefined);
  const material = useReadMaterial()(plan, plan);
  const [previewed, setPreviewed] = useState<{ misfit: Misfit; drill: LibraryDrill } | null>(null);
  const [browsingFor, setBrowsingFor] = useState<Misfit | null>(null);

  function swap(misfit: Misfit, drill: LibraryDrill): void {
    const { apply, undo } = swapChanges(misfit, drill, plan, uid, readTables().drills);
    if (!save(apply, plan.ownerId)) return;
    setPreviewed(null);
    if (misfits.length === 1) onClose();
    showUndo(`Swapped in ${drill.name}`, () => save(undo, plan.ownerId));
  }

  const offer = (misfit: Misfit, drill: LibraryDrill): ReactNode => (
    <ListRow
      key={drill.id}
      title={drill.name}
      subtitle={joinFacts(intensityName(drill.intensity), drill.tags.join(', '))}
      leading={
        <View aria-hidden style={styles.thumbnail}>
          <DiagramView
            court={drill.court}
            step={inOrder(drill.steps)[0]}
            maxWidth={space.xxl}
            maxHeight={space.xxl}
          />
        </View>
      }
      trailing={
        <IconButton label={`Swap in ${drill.name}`} icon="repeat" onPress={() => swap(misfit, drill)} />
      }
      onPress={() => setPreviewed({ misfit, drill })}
    />
  );

  return (
    <Sheet title={`Swaps for ${countOf(inCount, 'player')}`} onClose={onClose}>
      {misfits.length === 0 && (
        <Text color="textSoft">Every drill still to come now suits the headcount.</Text>
      )}
      {misfits.map((misfit) => {
        const swaps = swapsFor(misfit, plan, material);
        const none = hasStarters
          ? `No other ${misfit.drill.kind} suits this headcount.`
          : "The starter drills haven't reached this device yet.";
        return (
          <Column key={misfit.block.id + misfit.station?.id} gap="sm">
            <Text variant="strong" color="caution">
              {describeMisfit(misfit)}
            </Text>
            <ListGroup>
              {swaps.map((drill) => offer(misfit, drill))}
              <ListRow
                title="Choose another drill"
                subtitle={swaps.length === 0 ? none : undefined}
                onPress={() => setBrowsingFor(misfit)}
              />
            </ListGroup>
          </Column>
        );
      })}
      {previewed && (
        <Sheet
          title={previewed.drill.name}
          onClose={() => setPreviewed(null)}
          footer={
            <Button
              label="Swap in this drill"
              icon="repeat"
              variant="primary"
              onPress={() => swap(previewed.misfit, previewed.drill)}
            />
          }
        >
          <DrillPreview drill={previewed.drill} />
        </Sheet>
      )}
      {browsingFor && (
        <DrillPickerSheet
          plan={{ ...plan, playerCount: browsingFor.headcounts[0]! }}
          onPick={(drill) => swap(browsingFor, drill)}
          onClose={() => setBrowsingFor(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: space.xxl, alignItems: 'center' } });
