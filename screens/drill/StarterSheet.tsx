import { type ReactNode, useState } from 'react';
import { DrillPreview } from '@/components/drill/DrillPreview';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { openDrill, useDrillActions } from '@/hooks/drill/use-drill-actions';
import { AddToPlanSheet } from '@/screens/drill/AddToPlanSheet';
import type { StarterDrill } from '@/types/content';

export function StarterSheet({
  starter,
  onClose,
}: {
  starter: StarterDrill;
  onClose: () => void;
}): ReactNode {
  const { copyOf } = useDrillActions();
  const [isAdding, setIsAdding] = useState(false);

  function editCopy(): void {
    const copy = copyOf(starter);
    if (!copy) return;
    onClose();
    openDrill(copy);
  }

  const footer = (
    <Row gap="snug">
      <Button fill label="Edit my copy" onPress={editCopy} />
      <Button fill label="Add to plan" variant="primary" onPress={() => setIsAdding(true)} />
    </Row>
  );
  return (
    <Sheet title={starter.name} onClose={onClose} footer={footer}>
      <DrillPreview drill={starter} />
      {isAdding && <AddToPlanSheet drill={starter} onAdded={onClose} onClose={() => setIsAdding(false)} />}
    </Sheet>
  );
}
