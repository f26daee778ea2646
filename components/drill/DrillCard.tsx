import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiagramView } from '@/components/diagram/DiagramView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { COURT_PLANS } from '@/constants/courts';
import { COLOR_PALETTE } from '@/constants/diagram';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import type { DrillFields } from '@/types/drill';
import { drillSummary } from '@/utils/drill/drill-facts';
import { drillName } from '@/utils/drill/new-drill';
import { inOrder } from '@/utils/edits/ordered-items';

export interface DrillMark {
  readonly label: string;
  readonly icon: IconName;
}

interface Props {
  drill: DrillFields;
  width: number;
  mark?: DrillMark;
  /** An icon button, on the lower edge of the picture. */
  action?: ReactNode;
  onPress: () => void;
}

const PICTURE_ASPECT = 0.8;

export function DrillCard({ drill, width, mark, action, onPress }: Props): ReactNode {
  const height = Math.round(width * PICTURE_ASPECT);
  const backgroundColor = COLOR_PALETTE[COURT_PLANS[drill.court.surface].apron];
  const label = [drillName(drill), drillSummary(drill), mark?.label].filter(Boolean).join(', ');
  return (
    <View style={[styles.card, { width }]}>
      <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
        <View aria-hidden style={[styles.picture, { height, backgroundColor }]}>
          <DiagramView
            isDeferred
            court={drill.court}
            step={inOrder(drill.steps)[0]}
            maxWidth={width}
            maxHeight={height}
            mayTurn
          />
        </View>
        <View style={styles.words}>
          <Text variant="small" numberOfLines={1} style={Boolean(action) && styles.besideAction}>
            {drillSummary(drill)}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {drillName(drill)}
          </Text>
        </View>
        {mark && (
          <View style={styles.mark}>
            <Icon name={mark.icon} size={12} color="accent" />
            <Text variant="caption" color="text">
              {mark.label}
            </Text>
          </View>
        )}
      </Tappable>
      {action ? (
        <View style={[styles.action, { top: height - TOUCH_TARGET + space.snug }]}>{action}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, backgroundColor: colors.card, borderRadius: radius.row, overflow: 'hidden' },
  button: { flexGrow: 1, borderRadius: radius.row },
  picture: { alignItems: 'center', justifyContent: 'center' },
  words: { gap: 2, padding: space.snug },
  besideAction: { marginRight: space.snug },
  mark: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
  },
  action: { position: 'absolute', right: space.xs },
});
