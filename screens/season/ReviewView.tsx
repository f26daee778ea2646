import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { FirstFew } from '@/components/season/FirstFew';
import { Invitation } from '@/components/season/Invitation';
import { Panes } from '@/components/season/Panes';
import { TagTimeRow } from '@/components/season/TagTimeRow';
import { WeeklyLoadChart } from '@/components/season/WeeklyLoadChart';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { firstWeekday } from '@/hooks/season/first-weekday';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useTable } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import type { SeasonViewProps } from '@/screens/season/season-view';
import { weekStart } from '@/utils/season/months';
import { trackedSkills } from '@/utils/season/skills';
import { minutesByTag, timeBesideAims, weeklyLoad } from '@/utils/season/time-spent';

export function ReviewView({ season: { id, sport } }: SeasonViewProps): ReactNode {
  const today = useToday();
  const drills = useTable('drills');
  const plans = useSeasonRecords('plans', id);
  const ratings = useSeasonRecords('ratings', id);
  const objectives = useSeasonRecords('objectives', id);
  const focusAreas = useSeasonRecords('focusAreas', id);
  const weeks = useMemo(() => weeklyLoad(plans, firstWeekday()), [plans]);
  const rows = useMemo(
    () =>
      timeBesideAims(minutesByTag(plans, drills), {
        sport,
        skills: trackedSkills(ratings),
        objectives,
        focusAreas,
      }),
    [plans, drills, sport, ratings, objectives, focusAreas],
  );
  const mostMinutes = rows.reduce((most, { minutes }) => Math.max(most, minutes), 0);

  if (weeks.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title="Where the time went"
        message="Once this season has planned practices, you'll see what gets your minutes and what's being neglected."
      >
        <Button
          label="Open the calendar"
          variant="primary"
          onPress={() => router.setParams({ view: 'calendar' })}
        />
      </EmptyState>
    );
  }
  return (
    <Panes>
      <Section title="Where the time went">
        {mostMinutes === 0 ? (
          <Invitation message="Give your plans or their drills focus tags to see the minutes for each." />
        ) : (
          <>
            <FirstFew items={rows} count={8}>
              {(row) => <TagTimeRow key={row.name} row={row} mostMinutes={mostMinutes} />}
            </FirstFew>
            <Text variant="small">
              A block counts toward each tag of its drill, or else of its plan. Neglected means rated below 4
              or named in an open objective, with under half the average time.
            </Text>
          </>
        )}
      </Section>
      <Section title="Weekly load">
        <WeeklyLoadChart weeks={weeks} thisWeek={weekStart(today, firstWeekday())} />
      </Section>
    </Panes>
  );
}
