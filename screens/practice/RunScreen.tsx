import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffectEvent, useLayoutEffect } from 'react';
import * as z from 'zod';
import { IconButton } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/Screen';
import { useChangeSignal } from '@/hooks/practice/use-change-signal';
import { type RunControl, thisSecond, useRun } from '@/hooks/practice/use-run';
import { useDeviceValue } from '@/hooks/use-device-value';
import { IdleRun } from '@/screens/practice/IdleRun';
import { LiveRun } from '@/screens/practice/LiveRun';
import { RunMenu } from '@/screens/practice/RunMenu';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { planTitle } from '@/utils/plan/new-plan';
import { startRun } from '@/utils/practice/run';
import { positionOf } from '@/utils/practice/run-status';

const mutedSchema = z.boolean();

function PlanRun(control: RunControl): ReactNode {
  const { plan, run, live, store } = control;
  const [isMuted = false, setIsMuted] = useDeviceValue('run-muted', mutedSchema);

  const position = live && positionOf(live);
  const moment = position ? `${position.blockIds[position.blockIndex]}/${position.rotation}` : 'over';
  useChangeSignal(run && !control.isAbandoned ? moment : null, isMuted);

  // Opening the screen is the one tap that starts the clock.
  const startIfNew = useEffectEvent(() => {
    if (!run && plan.status !== 'done' && Object.keys(plan.blocks).length > 0)
      store(startRun(plan, thisSecond()));
  });
  useLayoutEffect(() => startIfNew(), []);

  if (!live) {
    return (
      <StackScreen title={planTitle(plan)} parent={`/plan/${plan.id}`}>
        <IdleRun {...control} />
      </StackScreen>
    );
  }
  const actions = (
    <>
      <IconButton
        label={isMuted ? 'Turn sound on' : 'Turn sound off'}
        icon={isMuted ? 'volume-x' : 'volume-2'}
        onPress={() => setIsMuted(!isMuted)}
      />
      <RunMenu plan={plan} run={live} store={store} />
    </>
  );
  return <LiveRun plan={plan} run={live} store={store} actions={actions} />;
}

export function RunScreen(): ReactNode {
  const control = useRun(useLocalSearchParams<{ planId: string }>().planId);
  return control ? (
    <PlanRun key={control.plan.id} {...control} />
  ) : (
    <MissingScreen what="plan" parent="/plans" />
  );
}
