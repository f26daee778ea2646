import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EntryBadge } from '@/components/season/EntryBadge';
import { StripedRow } from '@/components/season/StripedRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, eventTypeColors, fontSize } from '@/constants/theme';
import { joinFacts } from '@/utils/format';
import type { Clash } from '@/utils/season/conflicts';
import type { ScheduleEntry } from '@/utils/season/entries';

interface Props {
  entry: ScheduleEntry;
  when: string;
  place: string;
  /** The gravest first. */
  clashes: readonly Clash[];
  onPress: () => void;
}

export function EntryRow({ entry, when, place, clashes, onPress }: Props): ReactNode {
  const [clash] = clashes;
  const clashInk = clash?.isConflict ? 'bad' : 'caution';
  return (
    <StripedRow
      stripe={entry.cancelled ? colors.border : eventTypeColors[entry.type]}
      isAlarming={clash?.isConflict}
      onPress={onPress}
    >
      <Row>
        <Text
          variant="strong"
          color={clash?.isConflict ? 'bad' : undefined}
          numberOfLines={2}
          style={[styles.fill, entry.cancelled && styles.cancelled]}
        >
          {entry.title}
        </Text>
        <EntryBadge entry={entry} />
      </Row>
      <Text variant="small" numberOfLines={2}>
        {joinFacts(when, place)}
      </Text>
      {clash && (
        <Row gap="xs">
          <Icon
            name={clash.isConflict ? 'alert-circle' : 'alert-triangle'}
            size={fontSize.small}
            color={clashInk}
          />
          <Text variant="small" color={clashInk} numberOfLines={2} style={styles.fill}>
            {clashes.length > 1 ? `${clash.message}, and ${clashes.length - 1} more` : clash.message}
          </Text>
        </Row>
      )}
    </StripedRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cancelled: { color: colors.textSoft, textDecorationLine: 'line-through' },
});
