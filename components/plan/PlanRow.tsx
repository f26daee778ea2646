import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanStatusBadge } from '@/components/plan/PlanStatusBadge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Plan } from '@/types/records';
import { formatTime, joinFacts, wallClockFormatter } from '@/utils/format';
import { totalMinutes } from '@/utils/plan/blocks';
import { planTitle } from '@/utils/plan/new-plan';

const formatMonth = wallClockFormatter({ month: 'short' });
const formatWeekday = wallClockFormatter({ weekday: 'short' });

interface Props {
  plan: Plan;
  today: string;
  locationName?: string;
  groupName?: string;
  /** Shown in place of the age group and sport, which two teams can have in common. */
  seasonName?: string;
  onPress: (plan: Plan) => void;
}

export const PlanRow = memo(function PlanRow({
  plan,
  today,
  locationName,
  groupName,
  seasonName,
  onPress,
}: Props): ReactNode {
  const [year, , day] = plan.date.split('-');
  const isToday = plan.date === today;
  const untitledFocus = plan.focusTags.filter((tag) => !plan.title.toLowerCase().includes(tag));
  return (
    <Tappable testID="plan-row" onPress={() => onPress(plan)} style={styles.row}>
      <View style={[styles.date, isToday && styles.today]}>
        <Text variant="caption" color={isToday ? 'accent' : 'textSoft'}>
          {formatMonth(plan.date)}
        </Text>
        <Text variant="figure" color={isToday ? 'accent' : 'text'}>
          {Number(day)}
        </Text>
        <Text variant="caption">{today.startsWith(year!) ? formatWeekday(plan.date) : year}</Text>
      </View>
      <Column fill gap="xs">
        <Text variant="title" numberOfLines={2}>
          {planTitle(plan)}
        </Text>
        <Text variant="small" numberOfLines={1}>
          {joinFacts(
            formatTime(plan.startTime),
            `${totalMinutes(Object.values(plan.blocks))} min`,
            locationName,
          )}
        </Text>
        <Row>
          <View>
            <PlanStatusBadge plan={plan} />
          </View>
          {groupName ? (
            <View accessible role="img" aria-label={`Shared with ${groupName}`}>
              <Icon name="users" size={14} color="textFaint" />
            </View>
          ) : null}
          <Text variant="small" color="textFaint" numberOfLines={1} style={styles.focus}>
            {joinFacts(seasonName ?? `${plan.ageGroup} ${plan.sport}`, untitledFocus.join(', '))}
          </Text>
        </Row>
      </Column>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.snug,
    marginBottom: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.row,
  },
  date: {
    alignItems: 'center',
    minWidth: 56,
    padding: space.sm,
    backgroundColor: colors.sunken,
    borderRadius: radius.option,
  },
  today: { backgroundColor: colors.accentWashStrong },
  focus: { flex: 1 },
});
