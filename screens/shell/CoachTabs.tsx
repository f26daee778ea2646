import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { FocusedScene } from '@/components/shell/FocusedScene';
import { TabBar } from '@/components/shell/TabBar';
import { useHasSideRail } from '@/components/ui/use-has-side-rail';
import { LoadGate } from '@/screens/shell/LoadGate';

export function CoachTabs(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <FocusedScene>
          <LoadGate routeName={route.name}>{children}</LoadGate>
        </FocusedScene>
      )}
      screenOptions={{ headerShown: false, tabBarPosition: useHasSideRail() ? 'left' : 'bottom' }}
    />
  );
}
