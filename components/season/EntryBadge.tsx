import type { ReactNode } from 'react';
import { PlanStatusBadge } from '@/components/plan/PlanStatusBadge';
import { Badge } from '@/components/ui/Status';
import type { ScheduleEntry } from '@/utils/season/entries';
import { USUAL_TITLES } from '@/utils/season/event-form';

export function EntryBadge({ entry: { plan, type, cancelled } }: { entry: ScheduleEntry }): ReactNode {
  if (plan) return <PlanStatusBadge plan={plan} />;
  if (cancelled) return <Badge label="Canceled" tone="bad" />;
  return <Badge label={type === 'practice' ? 'No plan' : USUAL_TITLES[type]} />;
}
