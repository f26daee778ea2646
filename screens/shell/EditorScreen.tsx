import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DesignerScreen } from '@/screens/drill/DesignerScreen';
import { PlanEditorScreen } from '@/screens/plan/PlanEditorScreen';
import { RunScreen } from '@/screens/practice/RunScreen';
import { WrapUpScreen } from '@/screens/practice/WrapUpScreen';

// These form one lazy chunk: Metro moves a dependency of two chunks, such as Reanimated, into the initial bundle.
const SCREENS = { drill: DesignerScreen, plan: PlanEditorScreen, run: RunScreen, wrapUp: WrapUpScreen };

export type EditorName = keyof typeof SCREENS;

export function EditorScreen({ name }: { name: EditorName }): ReactNode {
  const Screen = SCREENS[name];
  return (
    <GestureHandlerRootView>
      <Screen />
    </GestureHandlerRootView>
  );
}
