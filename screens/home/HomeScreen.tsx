import type { ReactNode } from 'react';
import { TabScreen } from '@/components/ui/Screen';
import { useCoach } from '@/hooks/use-records';
import { SyncMark, SyncTrouble } from '@/screens/sync/SyncMark';
import { coachName } from '@/utils/coach-name';

export function HomeScreen(): ReactNode {
  return (
    <TabScreen overline="Hello" title={coachName(useCoach())} actions={<SyncMark />}>
      <SyncTrouble />
    </TabScreen>
  );
}
