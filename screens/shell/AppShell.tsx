import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { FocusedScene } from '@/components/shell/FocusedScene';
import { Notices } from '@/components/ui/Notices';
import { PaperTheme } from '@/components/ui/PaperTheme';
import { colors } from '@/constants/theme';
import { AccountProvider } from '@/hooks/use-account';
import { callClient } from '@/hooks/use-call';
import { watchForReleases } from '@/hooks/use-new-release';
import { STACK_OPTIONS } from '@/screens/shell/stack-options';

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

export function AppShell(): ReactNode {
  useEffect(watchForReleases, []);
  return (
    <QueryClientProvider client={callClient}>
      <AccountProvider>
        <PaperTheme>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style="light" />
            <Stack
              screenOptions={STACK_OPTIONS}
              screenLayout={({ children }) => <FocusedScene>{children}</FocusedScene>}
            />
            <Notices />
          </ThemeProvider>
        </PaperTheme>
      </AccountProvider>
    </QueryClientProvider>
  );
}
