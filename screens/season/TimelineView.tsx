import { type ReactNode, useMemo, useState } from 'react';
import { FirstFew } from '@/components/season/FirstFew';
import { Invitation } from '@/components/season/Invitation';
import { Panes } from '@/components/season/Panes';
import { StripedRow } from '@/components/season/StripedRow';
import { phaseColor, TimelineChart } from '@/components/season/TimelineChart';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Badge } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { EntryList } from '@/screens/season/EntryList';
import { NewEventSheet } from '@/screens/season/NewEventSheet';
import { PhaseSheet } from '@/screens/season/PhaseSheet';
import type { SeasonViewProps } from '@/screens/season/season-view';
import type { Phase } from '@/types/records';
import { joinFacts } from '@/utils/format';
import { sortedByKey } from '@/utils/lists';
import { isWithin, nearestDayIn } from '@/utils/season/date-range';
import { addUsualPhases } from '@/utils/season/phases';
import { entriesBetween } from '@/utils/season/schedule';
import { describeProgress } from '@/utils/season/seasons';
import { formatRange } from '@/utils/season/wording';
import { datePart } from '@/utils/wall-clock';

function Phases({ season, isOwner, phases }: SeasonViewProps & { phases: readonly Phase[] }): ReactNode {
  const today = useToday();
  const save = useSave();
  const [editing, setEditing] = useState<{ phase?: Phase } | null>(null);
  return (
    <Section
      title="Phases"
      action={
        isOwner && <Button label="Add phase" icon="plus" variant="quiet" onPress={() => setEditing({})} />
      }
    >
      {phases.length === 0 && (
        <Invitation message="No phases yet. Most seasons run through pre-season, in-season and playoffs.">
          {isOwner && (
            <Button
              label="Add the usual phases"
              variant="primary"
              onPress={() => save(addUsualPhases(season))}
            />
          )}
        </Invitation>
      )}
      <FirstFew items={phases} count={12}>
        {(phase, index) => (
          <StripedRow
            key={phase.id}
            stripe={phaseColor(index)}
            badge={isWithin(phase, today) && <Badge label="Now" tone="accent" />}
            onPress={isOwner ? () => setEditing({ phase }) : undefined}
          >
            <Text variant="strong" numberOfLines={2}>
              {phase.name}
            </Text>
            <Text variant="small" numberOfLines={3}>
              {joinFacts(formatRange(phase), phase.focus)}
            </Text>
          </StripedRow>
        )}
      </FirstFew>
      {editing && <PhaseSheet season={season} {...editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}

export function TimelineView({ season, isOwner }: SeasonViewProps): ReactNode {
  const today = useToday();
  const tables = useScheduleTables();
  const phases = sortedByKey(
    useSeasonRecords('phases', season.id),
    ({ startDate, endDate }) => startDate + endDate,
  );
  const competitions = useMemo(
    () =>
      entriesBetween(tables, season).filter(
        ({ seasonId, type, cancelled }) => seasonId === season.id && type === 'competition' && !cancelled,
      ),
    [tables, season],
  );
  const ahead = competitions.filter(({ end }) => end >= today);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Card hero>
        <Column gap="xs">
          <Text variant="section">{describeProgress(season, today)}</Text>
          <Text variant="small">{formatRange(season)}</Text>
        </Column>
        <TimelineChart
          season={season}
          phases={phases}
          competitionDates={competitions.map(({ start }) => datePart(start))}
          today={today}
        />
      </Card>
      <Panes>
        <Phases season={season} isOwner={isOwner} phases={phases} />
        <Section
          title="Coming up"
          action={
            isOwner && (
              <Button label="Add competition" icon="plus" variant="quiet" onPress={() => setIsAdding(true)} />
            )
          }
        >
          {ahead.length === 0 && <Invitation message="No competitions ahead." />}
          <EntryList dated entries={ahead} />
        </Section>
      </Panes>
      {isAdding && (
        <NewEventSheet
          season={season}
          type="competition"
          date={nearestDayIn(season, today)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
