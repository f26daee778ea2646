import { type ReactNode, useState } from 'react';
import { DrillPreview } from '@/components/drill/DrillPreview';
import { DrillAtAGlance } from '@/components/practice/DrillAtAGlance';
import { StationBoard } from '@/components/practice/StationBoard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTable } from '@/hooks/use-records';
import type { Block } from '@/types/plan';
import type { Drill } from '@/types/records';
import { drillName } from '@/utils/drill/new-drill';
import { capitalize, joinFacts } from '@/utils/format';
import { intensityName } from '@/utils/plan/blocks';
import { equipmentFor } from '@/utils/practice/equipment';

interface Props {
  block: Block;
  rotation: number;
  lineup: readonly string[];
  diagramHeight: number;
}

function Note({ label, text }: { label: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption">{label}</Text>
        <Text>{text}</Text>
      </Column>
    </Card>
  );
}

/** All that a coach needs to run one block. */
export function BlockBrief({ block, rotation, lineup, diagramHeight }: Props): ReactNode {
  const drills = useTable('drills');
  const [opened, setOpened] = useState<Drill | null>(null);
  const drill = block.stations ? undefined : drills.get(block.drillId ?? '');
  return (
    <Column gap="snug">
      {block.stations && (
        <StationBoard
          stations={block.stations}
          rotation={rotation}
          lineup={lineup}
          drills={drills}
          onOpen={setOpened}
        />
      )}
      {drill && <DrillAtAGlance key={block.id + drill.id} drill={drill} diagramHeight={diagramHeight} />}
      {!drill && !block.stations && (
        <Text color="textSoft" centered>
          {joinFacts(capitalize(block.kind), `${block.minutes} min`, intensityName(block.intensity))}
        </Text>
      )}
      <Note label="Notes" text={block.notes.trim()} />
      <Note label="Equipment" text={equipmentFor([block], drills).join(', ')} />
      {drill && (
        <Button label="How it runs" icon="book-open" variant="quiet" onPress={() => setOpened(drill)} />
      )}
      {opened && (
        <Sheet title={drillName(opened)} onClose={() => setOpened(null)}>
          <DrillPreview drill={opened} />
        </Sheet>
      )}
    </Column>
  );
}
