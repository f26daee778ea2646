import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiagramView } from '@/components/diagram/DiagramView';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { blockKindColors, colors, radius, space } from '@/constants/theme';
import type { DraftBlock } from '@/types/ai';
import { inOrder } from '@/utils/edits/ordered-items';
import { joinFacts } from '@/utils/format';
import { intensityName } from '@/utils/plan/blocks';

const THUMBNAIL = 76;

interface Props {
  block: DraftBlock;
  onPress: () => void;
  /** Icon buttons, stacked at the end. */
  children?: ReactNode;
}

export function DraftBlockCard({
  block: { drill, minutes, reason, isNew },
  onPress,
  children,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View testID="draft-block" style={styles.card}>
      <Tappable onPress={() => onPress()} style={styles.main}>
        {!isLargeText && (
          <View style={styles.thumbnail}>
            <DiagramView
              court={drill.court}
              step={inOrder(drill.steps)[0]}
              maxWidth={THUMBNAIL}
              maxHeight={THUMBNAIL}
            />
          </View>
        )}
        <Column fill style={styles.words}>
          <Text variant="caption" style={{ color: blockKindColors[drill.kind] }}>
            {joinFacts(isNew ? `New ${drill.kind}` : drill.kind, `${minutes} min`)}
            <Text variant="caption">{` · ${intensityName(drill.intensity)}`}</Text>
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {drill.name}
          </Text>
          <Text variant="small">{reason}</Text>
        </Column>
      </Tappable>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', backgroundColor: colors.card, borderRadius: radius.row },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    padding: space.snug,
    paddingRight: 0,
  },
  thumbnail: { width: THUMBNAIL, alignItems: 'center' },
  words: { gap: 2 },
  actions: { justifyContent: 'center', minWidth: space.snug },
});
