import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeadcountLine } from '@/components/team/Headcount';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useAttendance } from '@/hooks/team/use-attendance';
import { describeHeadcount } from '@/utils/team/attendance';

/** A practice's live counts, which open its board. Nothing while it links no roster group. */
export function AttendanceCounts({ planId }: { planId: string }): ReactNode {
  const { isEnabled, counts } = useAttendance(planId);
  if (!isEnabled) return null;
  return (
    <Tappable
      aria-label={`Attendance: ${describeHeadcount(counts)}`}
      onPress={() => router.push(`/attendance/${planId}`)}
      style={styles.strip}
    >
      <Icon name="user-check" size={16} color="accent" />
      <Column fill>
        <HeadcountLine counts={counts} />
      </Column>
      <Icon name="chevron-right" size={18} color="textFaint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.snug,
    backgroundColor: colors.card,
    borderRadius: radius.option,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
