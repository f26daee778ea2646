import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { FocusedScene } from '@/components/shell/FocusedScene';
import { Spinner } from '@/components/ui/Progress';
import { useMarkQueue } from '@/hooks/team/use-marks';
import { useAccount } from '@/hooks/use-account';
import { useIsOnline, useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import { OnboardingScreen } from '@/screens/account/OnboardingScreen';
import { ProfileUnreachable } from '@/screens/account/ProfileUnreachable';
import { useEditorModule } from '@/screens/shell/LazyEditor';
import { LoadGate } from '@/screens/shell/LoadGate';
import { STACK_OPTIONS } from '@/screens/shell/stack-options';

// On iOS a line drawn from left to right would otherwise swipe the screen away.
const DESIGNER_OPTIONS = { ...STACK_OPTIONS, gestureEnabled: false };

function ProfileGate(): ReactNode {
  const { uid } = useWorkspace();
  const hasProfile = useWorkspaceState((state) => state.tables.coaches.has(uid));
  useMarkQueue();
  // Preloads the editors after the first render, so that opening one doesn't wait.
  useEditorModule();
  if (!hasProfile) return <WithoutProfile />;
  return (
    <Stack
      screenOptions={({ route }) => (route.name === 'drill/[id]' ? DESIGNER_OPTIONS : STACK_OPTIONS)}
      screenLayout={({ route, children }) => (
        <FocusedScene>
          <LoadGate routeName={route.name}>{children}</LoadGate>
        </FocusedScene>
      )}
    />
  );
}

function WithoutProfile(): ReactNode {
  const hasServerAnswered = useWorkspaceState((state) => state.hasServerAnswered);
  const isOnline = useIsOnline();
  if (hasServerAnswered) return <OnboardingScreen />;
  if (isOnline) return <Spinner label="Fetching your plans" />;
  return <ProfileUnreachable />;
}

/** Guards every screen that needs a signed-in coach with a profile. */
export function CoachGate(): ReactNode {
  const account = useAccount();
  if (account.status === 'failed') throw account.error;
  if (account.status === 'starting') return null;
  return account.status === 'signedIn' ? (
    <ProfileGate key={account.workspace.uid} />
  ) : (
    <Redirect href="/sign-in" />
  );
}
