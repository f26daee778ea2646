import type { ReactNode } from 'react';
import { Badge, type Tone } from '@/components/ui/Status';
import type { Plan } from '@/types/records';
import { capitalize } from '@/utils/format';

const TONES: Record<Plan['status'], Tone> = { draft: 'neutral', ready: 'accent', done: 'good' };

export function PlanStatusBadge({ plan }: { plan: Pick<Plan, 'status' | 'cancelled'> }): ReactNode {
  return plan.cancelled ? (
    <Badge label="Canceled" tone="bad" />
  ) : (
    <Badge label={capitalize(plan.status)} tone={TONES[plan.status]} />
  );
}
