import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '@/components/team/CardList';
import { HeadcountLine } from '@/components/team/Headcount';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { useContentPadding } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { MESSAGES } from '@/constants/messages';
import { space } from '@/constants/theme';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useAttendance } from '@/hooks/team/use-attendance';
import { useTable } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { NewPlanSheet } from '@/screens/plan/NewPlanSheet';
import { formatDate, formatDay, joinFacts } from '@/utils/format';
import type { ScheduleEntry } from '@/utils/season/entries';
import { ALL_DATES, entriesBetween } from '@/utils/season/schedule';
import { formatHours } from '@/utils/season/wording';
import { datePart, plusDays } from '@/utils/wall-clock';

function PracticeRow({ entry, today }: { entry: ScheduleEntry; today: string }): ReactNode {
  const { isEnabled, counts } = useAttendance(entry.id);
  const seasons = useTable('seasons');
  const seasonName = seasons.size > 1 && seasons.get(entry.seasonId ?? '')?.name;
  const isToday = datePart(entry.start) === today;
  const day = (entry.start.startsWith(today.slice(0, 4)) ? formatDay : formatDate)(entry.start);
  return (
    <Tappable testID="practice-row" onPress={() => router.push(`/attendance/${entry.id}`)} style={styles.row}>
      <Column fill gap="xs">
        <Text variant="small" color={isToday ? 'accent' : 'textSoft'} numberOfLines={1}>
          {joinFacts(isToday ? 'Today' : day, entry.cancelled ? 'Canceled' : formatHours(entry))}
        </Text>
        <Text variant="title" numberOfLines={2} style={entry.cancelled && styles.cancelled}>
          {joinFacts(entry.title, seasonName)}
        </Text>
        {isEnabled ? (
          <HeadcountLine counts={counts} />
        ) : (
          <Text variant="small" color="textFaint">
            {MESSAGES.attendanceOff}
          </Text>
        )}
      </Column>
      <Icon name="chevron-right" color="textFaint" />
    </Tappable>
  );
}

/** Every practice with its live counts, the nearest first. */
export function PracticesPane(): ReactNode {
  const today = useToday();
  const tables = useScheduleTables();
  const padding = useContentPadding('tab');
  const [isPast, setIsPast] = useState(false);
  const [isCreating, setIsCreating] = useState(false);

  const practices = useMemo(() => {
    const range = { ...ALL_DATES, ...(isPast ? { endDate: plusDays(today, -1) } : { startDate: today }) };
    const inOrder = entriesBetween(tables, range).filter(({ type }) => type === 'practice');
    return isPast ? inOrder.reverse() : inOrder;
  }, [tables, today, isPast]);

  return (
    <>
      <CardList
        items={practices}
        keyOf={({ id }) => id}
        padding={padding}
        header={
          <ChipStrip>
            <Chip label="Upcoming" chosen={!isPast} onPress={() => setIsPast(false)} />
            <Chip label="Past" chosen={isPast} onPress={() => setIsPast(true)} />
          </ChipStrip>
        }
        empty={
          <EmptyState
            icon="user-check"
            title={isPast ? 'No past practices' : 'Nothing coming up'}
            message="Every practice gets a live board of who's IN and who's OUT."
          >
            <Button
              label="Plan a practice"
              icon="plus"
              variant="primary"
              onPress={() => setIsCreating(true)}
            />
          </EmptyState>
        }
        renderRow={(entry) => <PracticeRow entry={entry} today={today} />}
      />
      {isCreating && <NewPlanSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.gutter,
  },
  cancelled: { textDecorationLine: 'line-through' },
});
