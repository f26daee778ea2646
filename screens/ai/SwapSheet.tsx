import type { ReactNode } from 'react';
import { DraftBlockCard } from '@/components/ai/DraftBlockCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { DraftBlock } from '@/types/ai';

interface Props {
  block: DraftBlock;
  choices: readonly DraftBlock[];
  onPick: (choice: DraftBlock) => void;
  onClose: () => void;
}

export function SwapSheet({ block: { drill }, choices, onPick, onClose }: Props): ReactNode {
  return (
    <Sheet title={`Swap ${drill.kind}`} onClose={onClose}>
      {choices.length === 0 ? (
        <EmptyState
          icon="book-open"
          title="Nothing else fits"
          message={`Your library has no other ${drill.kind} for this age group and player count. You can link any drill after accepting.`}
        />
      ) : (
        <Column gap="sm">
          <Text color="textSoft">{`Tap one to run in place of ${drill.name}.`}</Text>
          {choices.map((choice) => (
            <DraftBlockCard
              key={choice.drill.id}
              block={choice}
              onPress={() => {
                onPick(choice);
                onClose();
              }}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
