import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlanStatusBadge } from '@/components/plan/PlanStatusBadge';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useRecord, useTable } from '@/hooks/use-records';
import type { Plan } from '@/types/records';
import { formatDay, formatTime, joinFacts } from '@/utils/format';

/** When, where and who, in two lines. On a phone it opens the details. */
export function PlanSummary({ plan, onPress }: { plan: Plan; onPress: () => void }): ReactNode {
  const location = useRecord('locations', plan.locationId);
  const rosterGroups = useTable('rosterGroups');
  const team = plan.rosterGroupIds.flatMap((id) => rosterGroups.get(id)?.name ?? []).join(', ');
  const when = joinFacts(formatDay(plan.date), formatTime(plan.startTime));
  const where = joinFacts(location?.name, plan.area, team || `${plan.ageGroup} ${plan.sport}`);
  return (
    <Tappable aria-label={`Details: ${when}, ${where}`} onPress={onPress} style={styles.card}>
      <Column fill gap="none">
        <Text variant="strong">{when}</Text>
        <Text variant="small" numberOfLines={1}>
          {where}
        </Text>
      </Column>
      <PlanStatusBadge plan={plan} />
      <Icon name="edit-2" size={16} color="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.snug,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
