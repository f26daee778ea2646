import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useRun } from '@/hooks/practice/use-run';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Plan } from '@/types/records';

/** What a coach does with a plan once it is written. */
export function PlanActions({
  plan,
  onOpen,
}: {
  plan: Plan;
  onOpen: (sheet: 'analysis' | 'share') => void;
}): ReactNode {
  const isOwner = useWorkspace().uid === plan.ownerId;
  const isUnderWay = Boolean(useRun(plan.id)?.live);
  const isEmpty = Object.keys(plan.blocks).length === 0;
  return (
    <Row wrap>
      <Button fill label="Analyze" onPress={() => onOpen('analysis')} />
      {isOwner && <Button fill label="Share" onPress={() => onOpen('share')} />}
      <Button
        fill
        label={isUnderWay ? 'Resume' : 'Run'}
        icon="play"
        variant="primary"
        disabled={isEmpty}
        onPress={() => router.push(`/run/${plan.id}`)}
      />
    </Row>
  );
}
