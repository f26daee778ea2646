import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import type { Block } from '@/types/plan';
import { formatInstant, formatLateness } from '@/utils/practice/run-status';

interface Props {
  blocks: readonly Block[];
  current: number;
  endsAt: number;
  minutesLate: number;
  onRefit: () => void;
}

/** How far the practice has come and when it will end. Tapping it offers to refit the rest. */
export function RunTimeline({ blocks, current, endsAt, minutesLate, onRefit }: Props): ReactNode {
  return (
    <Tappable onPress={onRefit} style={styles.timeline}>
      <View style={styles.bar}>
        {blocks.map((block, index) => (
          <View
            key={block.id}
            style={[
              styles.segment,
              { flex: block.minutes },
              index < current && styles.done,
              index === current && styles.current,
            ]}
          />
        ))}
      </View>
      <Row gap="xs">
        <Column fill>
          <Text variant="strong">
            Ends {formatInstant(endsAt)} ·{' '}
            <Text variant="strong" color={minutesLate > 0 ? 'caution' : 'good'}>
              {formatLateness(minutesLate)}
            </Text>
          </Text>
        </Column>
        <Icon name="sliders" size={16} color="accent" />
        <Text variant="strong" color="accent">
          Refit
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  timeline: { justifyContent: 'center', gap: space.sm, minHeight: TOUCH_TARGET },
  bar: { flexDirection: 'row', gap: space.xs / 2 },
  segment: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.border },
  done: { backgroundColor: colors.accentDeep },
  current: { backgroundColor: colors.accent },
});
