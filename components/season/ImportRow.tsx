import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckDisc } from '@/components/season/CheckDisc';
import { TypeMark } from '@/components/season/TypeMark';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, fontSize, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { capitalize, formatDate, formatDay, joinFacts } from '@/utils/format';
import { EVENT_TYPES, type EventType } from '@/utils/season/event-form';
import type { PreviewRow } from '@/utils/season/import-choices';
import { formatHours } from '@/utils/season/wording';

interface Props {
  row: PreviewRow;
  onTick: (isTicked: boolean) => void;
  onSetType: (type: EventType) => void;
}

export function ImportRow({ row, onTick, onSetType }: Props): ReactNode {
  const nextType = EVENT_TYPES[(EVENT_TYPES.indexOf(row.type) + 1) % EVENT_TYPES.length]!;
  const warning = joinFacts(
    row.cancelled && 'Canceled',
    !row.isInSeason && `${formatDate(row.start)} is outside the season`,
  );
  return (
    <Row gap="none" style={styles.row}>
      <Tappable
        role="checkbox"
        aria-checked={row.isTicked}
        onPress={() => onTick(!row.isTicked)}
        style={styles.main}
      >
        <CheckDisc isChecked={row.isTicked} />
        <Column fill gap="none">
          <Text variant="strong" numberOfLines={2}>
            {row.title}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {joinFacts(formatDay(row.start), row.location)}
          </Text>
          <Text variant="small">{formatHours(row)}</Text>
          {warning ? (
            <Text variant="small" color="caution">
              {warning}
            </Text>
          ) : null}
        </Column>
      </Tappable>
      <Tappable
        aria-label={`${capitalize(row.type)}. Change ${row.title} to ${nextType}`}
        onPress={() => onSetType(nextType)}
        style={styles.type}
      >
        <TypeMark type={row.type} />
        <Text variant="small" color="text" style={styles.typeName}>
          {capitalize(row.type)}
        </Text>
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: space.sm,
    paddingRight: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.row,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.snug, padding: space.snug },
  type: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: space.huge + space.md,
    minHeight: TOUCH_TARGET,
    paddingTop: space.xs,
    backgroundColor: colors.raised,
    borderRadius: radius.option,
  },
  typeName: { fontSize: fontSize.caption },
});
