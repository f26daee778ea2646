import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DurationMeter } from '@/components/plan/DurationMeter';
import { EntryBadge } from '@/components/season/EntryBadge';
import { EntryFacts } from '@/components/season/EntryFacts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTable } from '@/hooks/use-records';
import { RunButton } from '@/screens/practice/RunButton';
import { ConflictNotes } from '@/screens/season/ConflictNotes';
import { AttendanceCounts } from '@/screens/team/AttendanceCounts';
import { inOrder } from '@/utils/edits/ordered-items';
import type { ScheduleEntry } from '@/utils/season/entries';
import { formatHours, formatWhen, placeOf } from '@/utils/season/wording';
import { datePart } from '@/utils/wall-clock';

interface Props {
  entry: ScheduleEntry;
  today: string;
  /** The one card that glows and holds the screen's gold button. */
  leads: boolean;
  onPlan: () => void;
}

export function PracticeCard({ entry, today, leads, onPlan }: Props): ReactNode {
  const seasons = useTable('seasons');
  const locations = useTable('locations');
  const { id, plan } = entry;
  const blocks = inOrder(plan?.blocks ?? {});
  const isToday = datePart(entry.start) === today;
  const canRun = isToday && blocks.length > 0 && plan?.status !== 'done';
  const variant = leads ? 'primary' : 'secondary';
  return (
    <Card hero featured={leads} testID="practice-card">
      <Column gap="sm">
        <Row>
          <Column fill>
            <Text variant="heading">{isToday ? 'Today' : 'Next practice'}</Text>
          </Column>
          <EntryBadge entry={entry} />
        </Row>
        <Text variant="figure" numberOfLines={2}>
          {entry.title}
        </Text>
        <EntryFacts
          facts={{
            clock: isToday ? formatHours(entry) : formatWhen(entry),
            'map-pin': placeOf(entry, locations),
            flag: seasons.size > 1 ? seasons.get(entry.seasonId ?? '')?.name : undefined,
          }}
        />
      </Column>
      {plan && <DurationMeter blocks={blocks} targetMinutes={plan.targetMinutes} />}
      <ConflictNotes entryId={id} />
      <AttendanceCounts planId={id} />
      <Row wrap gap="snug">
        {plan ? (
          <Button
            fill
            label="Open plan"
            variant={canRun ? 'secondary' : variant}
            onPress={() => router.push(`/plan/${id}`)}
          />
        ) : (
          <Button fill label="Plan this practice" icon="edit-3" variant={variant} onPress={onPlan} />
        )}
        {plan && canRun && <RunButton plan={plan} variant={variant} />}
      </Row>
    </Card>
  );
}
