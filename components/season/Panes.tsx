import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Stack';
import { useIsWide } from '@/components/ui/use-is-wide';

/** Side by side on a wide screen, and one above the other on a phone. */
export function Panes({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  const isWide = useIsWide();
  return (
    <Column gap={isWide ? 'xl' : 'lg'} style={isWide && styles.sideBySide}>
      <Column gap="lg" fill={isWide}>
        {first}
      </Column>
      <Column gap="lg" fill={isWide}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row', alignItems: 'flex-start' } });
