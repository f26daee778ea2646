import { type ReactNode, useState } from 'react';
import { AiCard } from '@/components/ai/AiCard';
import { DraftBlockCard } from '@/components/ai/DraftBlockCard';
import { IntensityBars } from '@/components/ai/IntensityChart';
import { DrillPreview } from '@/components/drill/DrillPreview';
import { Button, IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { space } from '@/constants/theme';
import { SwapSheet } from '@/screens/ai/SwapSheet';
import type { Brief, Draft, DraftBlock, DraftSource, Material } from '@/types/ai';
import { withBlock, withoutBlock } from '@/utils/ai/draft-edits';
import { draftNotes } from '@/utils/ai/draft-notes';
import { alternativesTo } from '@/utils/builder/alternatives';
import { countOf, joinFacts } from '@/utils/format';
import { totalMinutes } from '@/utils/plan/blocks';

const ORIGINS = {
  ai: { label: 'AI draft' },
  library: { label: 'From your library', icon: 'book-open' },
} as const;

interface Props {
  source: DraftSource;
  brief: Brief;
  draft: Draft;
  readMaterial: () => Material;
  onChange: (draft: Draft) => void;
}

function DraftBlocks({ brief, draft, readMaterial, onChange }: Props): ReactNode {
  const [opened, setOpened] = useState<DraftBlock | null>(null);
  const [swap, setSwap] = useState<{ block: DraftBlock; choices: DraftBlock[] } | null>(null);
  const [drop, setDrop] = useState<{ name: string; index: number; before: Draft; after: Draft } | null>(null);

  const rows = draft.blocks.map((block, index) => {
    const { name } = block.drill;
    const after = withoutBlock(draft, block.id);
    return (
      <DraftBlockCard key={block.id} block={block} onPress={() => setOpened(block)}>
        <IconButton
          label={`Swap ${name}`}
          icon="repeat"
          variant="quiet"
          onPress={() => setSwap({ block, choices: alternativesTo(block, draft, brief, readMaterial()) })}
        />
        {after && (
          <IconButton
            label={`Drop ${name}`}
            icon="trash-2"
            variant="quiet"
            onPress={() => {
              setDrop({ name, index, before: draft, after });
              onChange(after);
            }}
          />
        )}
      </DraftBlockCard>
    );
  });
  // Until the next change, the way back stands where the block stood.
  if (drop?.after === draft) {
    const undo = <Button label="Undo" variant="quiet" onPress={() => onChange(drop.before)} />;
    const notice = (
      <Banner
        key="dropped"
        message={`${drop.name} dropped`}
        detail="The others share its minutes."
        action={undo}
      />
    );
    rows.splice(drop.index, 0, notice);
  }

  return (
    <Column gap="sm">
      {rows}
      {opened && (
        <Sheet title={opened.drill.name} onClose={() => setOpened(null)}>
          <DrillPreview drill={opened.drill} />
        </Sheet>
      )}
      {swap && (
        <SwapSheet
          {...swap}
          onPick={(choice) => onChange(withBlock(draft, choice))}
          onClose={() => setSwap(null)}
        />
      )}
    </Column>
  );
}

export function DraftPreview(props: Props): ReactNode {
  const { source, brief, draft } = props;
  const single = brief.scope === 'plan' ? undefined : draft.blocks[0];
  const facts = joinFacts(
    `${brief.ageGroup} ${brief.sport}`,
    countOf(brief.playerCount, 'player'),
    `${totalMinutes(draft.blocks)} min`,
  );
  return (
    <>
      <Column gap="sm">
        <AiCard
          {...ORIGINS[source]}
          headline={single?.drill.name ?? draft.title}
          body={single?.reason ?? facts}
        >
          {!single && (
            <IntensityBars
              levelHeight={space.sm}
              blocks={draft.blocks.map(({ id, drill, minutes }) => ({ ...drill, id, minutes }))}
            />
          )}
        </AiCard>
        {draftNotes(draft, brief).map((note) => (
          <Banner key={note} tone="caution" message={note} />
        ))}
      </Column>
      {single ? (
        <DrillPreview key={single.id} drill={{ ...single.drill, minutes: single.minutes }} />
      ) : (
        <DraftBlocks {...props} />
      )}
    </>
  );
}
