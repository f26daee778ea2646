import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { blockKindColors, colors, radius } from '@/constants/theme';
import type { Block } from '@/types/plan';
import { isOffTarget, totalMinutes } from '@/utils/plan/blocks';

/** The total against the target, with each block's share of it. */
export function DurationMeter({
  blocks,
  targetMinutes,
}: {
  blocks: readonly Block[];
  targetMinutes: number;
}): ReactNode {
  const total = totalMinutes(blocks);
  const excess = total - targetMinutes;
  return (
    <Column gap="sm">
      <Row wrap style={styles.words}>
        <Text variant="strong">{`${total} of ${targetMinutes} min`}</Text>
        {total > 0 && isOffTarget(total, targetMinutes) && (
          <Row gap="xs" role="status">
            <Icon name="alert-triangle" size={14} color="caution" />
            <Text
              variant="small"
              color="caution"
            >{`${Math.abs(excess)} min ${excess > 0 ? 'over' : 'under'} target`}</Text>
          </Row>
        )}
      </Row>
      <View aria-hidden style={styles.bar}>
        {blocks.map(({ id, kind, minutes }) => (
          <View key={id} style={{ flex: minutes, backgroundColor: blockKindColors[kind] }} />
        ))}
        {excess < 0 && <View style={{ flex: -excess, backgroundColor: colors.border }} />}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { justifyContent: 'space-between' },
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
