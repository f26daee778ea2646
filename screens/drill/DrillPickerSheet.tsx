import { type ReactNode, useState } from 'react';
import { DrillPreview } from '@/components/drill/DrillPreview';
import { Button, IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { openNewDrill, useDrillActions } from '@/hooks/drill/use-drill-actions';
import { DrillBrowser, type ListedDrill } from '@/screens/drill/DrillBrowser';
import type { Plan } from '@/types/records';
import { NO_FILTER } from '@/utils/drill/drill-filter';
import { drillName } from '@/utils/drill/new-drill';

interface Props {
  plan: Pick<Plan, 'ownerId' | 'groupId' | 'sport' | 'ageGroup' | 'playerCount'>;
  /** Called after `onClose`. The caller links the drill, which copies it if need be. */
  onPick: (drill: ListedDrill) => void;
  allowNew?: boolean;
  onClose: () => void;
}

/** Opens on the drills that suit the plan's team. */
export function DrillPickerSheet({ plan, onPick, allowNew, onClose }: Props): ReactNode {
  const { create } = useDrillActions();
  const [previewed, setPreviewed] = useState<ListedDrill | null>(null);
  const filter = { ...NO_FILTER, sport: plan.sport, ageGroup: plan.ageGroup, playerCount: plan.playerCount };

  function pick(drill: ListedDrill): void {
    onClose();
    onPick(drill);
  }

  function drawNew(): void {
    const drill = create(plan.sport, plan);
    if (!drill) return;
    pick(drill);
    openNewDrill(drill);
  }

  return (
    <Sheet
      tall
      title="Choose a drill"
      onClose={onClose}
      footer={allowNew && <Button label="New drill" icon="pen-tool" onPress={drawNew} />}
    >
      <DrillBrowser
        prefersStarters
        firstFilters={{ mine: filter, starters: filter }}
        onOpen={setPreviewed}
        renderAction={(drill) => (
          <IconButton label={`Use ${drillName(drill)}`} icon="plus" onPress={() => pick(drill)} />
        )}
      />
      {previewed && (
        <Sheet
          title={drillName(previewed)}
          onClose={() => setPreviewed(null)}
          footer={
            <Button label="Use this drill" icon="plus" variant="primary" onPress={() => pick(previewed)} />
          }
        >
          <DrillPreview drill={previewed} />
        </Sheet>
      )}
    </Sheet>
  );
}
