import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';

interface Props {
  title: string;
  /** A quiet button beside the heading. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column gap={action ? 'xs' : 'snug'}>
      <Row wrap={isLargeText}>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      <Column gap="snug">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
