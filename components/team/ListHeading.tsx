import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_TARGET } from '@/constants/theme';

/** The heading of a long list. It is as tall with its quiet button as without, so the rows never jump. */
export function ListHeading({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row wrap style={styles.row}>
      <Text variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignContent: 'center', minHeight: TOUCH_TARGET, marginBottom: -space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
