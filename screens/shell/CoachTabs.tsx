import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { FocusedScene } from '@/components/shell/FocusedScene';
import { TabBar } from '@/components/shell/TabBar';
import { useIsWide } from '@/components/ui/use-is-wide';

export function CoachTabs(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <FocusedScene>{children}</FocusedScene>}
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
    />
  );
}
