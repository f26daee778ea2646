import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useWorkspace } from '@/hooks/use-workspace';
import { AnalysisSheet } from '@/screens/ai/AnalysisSheet';
import { ShareSheet } from '@/screens/share/ShareSheet';
import type { Plan } from '@/types/records';

/** What a coach does with a plan once it is written. */
export function PlanActions({
  plan,
  onOpenBlock,
}: {
  plan: Plan;
  onOpenBlock: (blockId: string) => void;
}): ReactNode {
  const isOwner = useWorkspace().uid === plan.ownerId;
  const [open, setOpen] = useState<'analysis' | 'share' | null>(null);
  const close = (): void => setOpen(null);
  const isEmpty = Object.keys(plan.blocks).length === 0;
  return (
    <Row wrap>
      <Button fill label="Analyze" onPress={() => setOpen('analysis')} />
      {isOwner && <Button fill label="Share" onPress={() => setOpen('share')} />}
      <Button
        fill
        label="Run"
        icon="play"
        variant="primary"
        disabled={isEmpty}
        onPress={() => router.push(`/run/${plan.id}`)}
      />
      {open === 'analysis' && <AnalysisSheet planId={plan.id} onJumpToBlock={onOpenBlock} onClose={close} />}
      {open === 'share' && <ShareSheet planId={plan.id} onClose={close} />}
    </Row>
  );
}
