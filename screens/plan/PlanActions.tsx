import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useWorkspace } from '@/hooks/use-workspace';
import { RunButton } from '@/screens/practice/RunButton';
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
  return (
    <Row wrap>
      <Button fill label="Analyze" onPress={() => onOpen('analysis')} />
      {isOwner && <Button fill label="Share" onPress={() => onOpen('share')} />}
      <RunButton plan={plan} variant="primary" />
    </Row>
  );
}
