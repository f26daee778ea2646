import { type ReactNode, useState } from 'react';
import { FirstFew } from '@/components/season/FirstFew';
import { Invitation } from '@/components/season/Invitation';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useTable } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { FocusSheet } from '@/screens/season/FocusSheet';
import type { SeasonViewProps } from '@/screens/season/season-view';
import type { FocusArea } from '@/types/records';
import { formatDay, joinFacts } from '@/utils/format';
import { sortedByKey } from '@/utils/lists';
import { nearestDayIn } from '@/utils/season/date-range';

/** Those from today on, and then the past ones, latest first. */
export function FocusAreas({ season, isOwner }: SeasonViewProps): ReactNode {
  const today = useToday();
  const objectives = useTable('objectives');
  const byDate = sortedByKey(useSeasonRecords('focusAreas', season.id), ({ date }) => date);
  const listed = [
    ...byDate.filter(({ date }) => date >= today),
    ...byDate.filter(({ date }) => date < today).reverse(),
  ];
  const [editing, setEditing] = useState<{ focusArea?: FocusArea } | null>(null);
  return (
    <Section
      title="Focus areas"
      action={
        isOwner && <Button label="Add focus" icon="plus" variant="quiet" onPress={() => setEditing({})} />
      }
    >
      {listed.length === 0 && (
        <Invitation message="No focus areas yet. A day's focus shows on Home and goes into that day's plan." />
      )}
      <FirstFew items={listed} count={8}>
        {(focusArea) => (
          <ListRow
            key={focusArea.id}
            standalone
            icon={focusArea.date < today ? 'check' : 'crosshair'}
            title={focusArea.text}
            subtitle={joinFacts(
              focusArea.date === today ? 'Today' : formatDay(focusArea.date),
              objectives.get(focusArea.objectiveId ?? '')?.title,
            )}
            onPress={isOwner ? () => setEditing({ focusArea }) : undefined}
          />
        )}
      </FirstFew>
      {editing && (
        <FocusSheet
          season={season}
          date={nearestDayIn(season, today)}
          {...editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
