import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { blockKindColors, colors, radius, space } from '@/constants/theme';
import { BLOCK_KINDS } from '@/types/fields';
import type { Block } from '@/types/plan';
import { capitalize } from '@/utils/format';
import { intensityName, totalMinutes } from '@/utils/plan/blocks';

const LEVELS = [3, 2, 1];
const LEVEL_HEIGHT = space.lg;

interface Props {
  blocks: readonly Pick<Block, 'id' | 'kind' | 'minutes' | 'intensity'>[];
}

/** A bar for each block: as wide as its minutes, as tall as its intensity. */
export function IntensityBars({ blocks, levelHeight }: Props & { levelHeight: number }): ReactNode {
  const spoken = blocks.map(
    ({ kind, minutes, intensity }) => `${minutes}-minute ${kind}, ${intensityName(intensity)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Intensity: ${spoken.join('; ')}`}
      style={[styles.bars, { height: levelHeight * LEVELS.length }]}
    >
      {blocks.map(({ id, kind, minutes, intensity }) => (
        <View
          key={id}
          style={[
            styles.bar,
            { flex: minutes, height: intensity * levelHeight, backgroundColor: blockKindColors[kind] },
          ]}
        />
      ))}
    </View>
  );
}

export function IntensityChart({ blocks }: Props): ReactNode {
  return (
    <Column gap="snug">
      <Row top gap="snug">
        <View aria-hidden>
          {LEVELS.map((level) => (
            <Text key={level} variant="caption" style={styles.levelName}>
              {intensityName(level)}
            </Text>
          ))}
        </View>
        <Column fill gap="xs">
          <View style={StyleSheet.absoluteFill}>
            {LEVELS.map((level) => (
              <View key={level} style={styles.gridLine} />
            ))}
          </View>
          <IntensityBars blocks={blocks} levelHeight={LEVEL_HEIGHT} />
          <Row aria-hidden style={styles.axis}>
            <Text variant="caption">0</Text>
            <Text variant="caption">{`${totalMinutes(blocks)} min`}</Text>
          </Row>
        </Column>
      </Row>
      <Row aria-hidden wrap gap="snug" style={styles.legend}>
        {BLOCK_KINDS.filter((kind) => blocks.some((block) => block.kind === kind)).map((kind) => (
          <Row key={kind} gap="xs">
            <View style={[styles.dot, { backgroundColor: blockKindColors[kind] }]} />
            <Text variant="small">{capitalize(kind)}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { borderRadius: space.xs },
  levelName: { lineHeight: LEVEL_HEIGHT },
  gridLine: { height: LEVEL_HEIGHT, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  axis: { justifyContent: 'space-between' },
  legend: { justifyContent: 'center' },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
