import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentPadding } from '@/components/ui/Screen';
import { space } from '@/constants/theme';

/** The scrolling part of a tab whose top stays put. */
export function TabPane({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView contentContainerStyle={[useContentPadding('tab'), styles.content]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.md } });
