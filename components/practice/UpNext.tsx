import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, INPUT_HEIGHT, radius, space } from '@/constants/theme';
import type { Block } from '@/types/plan';
import { blockTitle } from '@/utils/plan/blocks';

interface Props {
  block: Block;
  equipment: readonly string[];
  onPress: () => void;
}

export function UpNext({ block, equipment, onPress }: Props): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.card}>
      <Column fill gap="none">
        <Text variant="title" numberOfLines={1}>
          <Text variant="title" color="accent">
            Next:{' '}
          </Text>
          {blockTitle(block)}
        </Text>
        {equipment.length > 0 && (
          <Text variant="small" color="text" numberOfLines={2}>
            Set out: {equipment.join(', ')}
          </Text>
        )}
      </Column>
      <Text color="textSoft">{block.minutes} min</Text>
      <Icon name="chevron-right" size={18} color="textFaint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: INPUT_HEIGHT,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
});
