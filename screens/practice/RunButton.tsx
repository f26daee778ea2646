import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useRun } from '@/hooks/practice/use-run';
import type { Plan } from '@/types/records';

export function RunButton({ plan, variant }: { plan: Plan; variant: 'primary' | 'secondary' }): ReactNode {
  const isRunning = Boolean(useRun(plan.id)?.live);
  return (
    <Button
      fill
      label={isRunning ? 'Resume' : 'Run'}
      icon="play"
      variant={variant}
      disabled={Object.keys(plan.blocks).length === 0}
      onPress={() => router.push(`/run/${plan.id}`)}
    />
  );
}
