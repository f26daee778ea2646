import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { blockKindColors, INPUT_HEIGHT, radius, space } from '@/constants/theme';
import type { Block } from '@/types/plan';
import { blockTitle } from '@/utils/plan/blocks';

interface Props {
  block: Block;
  detail?: string;
  /** Its minutes, at the end of the row. */
  children: ReactNode;
}

/** A compact row for a `ListGroup`. */
export function BlockLine({ block, detail, children }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap={isLargeText} gap="snug" style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: blockKindColors[block.kind] }]} />
      <Column fill gap="none" style={isLargeText && styles.fullLine}>
        <Text variant="strong" numberOfLines={2}>
          {blockTitle(block)}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullLine: { minWidth: '85%' },
  row: {
    justifyContent: 'flex-end',
    minHeight: INPUT_HEIGHT,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  stripe: { width: space.xs, height: space.lg, borderRadius: radius.pill },
});
