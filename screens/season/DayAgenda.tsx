import { memo, type ReactNode, useState } from 'react';
import { Invitation } from '@/components/season/Invitation';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { EntryList } from '@/screens/season/EntryList';
import { FocusSheet } from '@/screens/season/FocusSheet';
import { NewEventSheet } from '@/screens/season/NewEventSheet';
import type { SeasonViewProps } from '@/screens/season/season-view';
import type { FocusArea } from '@/types/records';
import { formatLongDay } from '@/utils/format';
import { focusAreasOn } from '@/utils/season/outlook';
import { entriesBetween, isOnCalendar } from '@/utils/season/schedule';

interface Props extends SeasonViewProps {
  date: string;
  onShowDay: (date: string) => void;
}

export const DayAgenda = memo(function DayAgenda({ season, isOwner, date, onShowDay }: Props): ReactNode {
  const entries = entriesBetween(useScheduleTables(), { startDate: date, endDate: date }).filter((entry) =>
    isOnCalendar(entry, season.id),
  );
  const focusAreas = focusAreasOn(useSeasonRecords('focusAreas', season.id), date);
  const [isAdding, setIsAdding] = useState(false);
  const [focusing, setFocusing] = useState<{ focusArea?: FocusArea } | null>(null);
  return (
    <Section
      title={formatLongDay(date)}
      action={
        isOwner && <Button label="Add event" icon="plus" variant="quiet" onPress={() => setIsAdding(true)} />
      }
    >
      {entries.length === 0 && <Invitation message="Nothing scheduled." />}
      <EntryList entries={entries} />
      {focusAreas.map((focusArea) => (
        <ListRow
          key={focusArea.id}
          standalone
          icon="crosshair"
          title={focusArea.text}
          subtitle="Focus for the day"
          onPress={isOwner ? () => setFocusing({ focusArea }) : undefined}
        />
      ))}
      {isOwner && focusAreas.length === 0 && (
        <Button
          label="Set the day's focus"
          icon="crosshair"
          variant="quiet"
          onPress={() => setFocusing({})}
        />
      )}
      {isAdding && (
        <NewEventSheet season={season} date={date} onSaved={onShowDay} onClose={() => setIsAdding(false)} />
      )}
      {focusing && <FocusSheet season={season} date={date} {...focusing} onClose={() => setFocusing(null)} />}
    </Section>
  );
});
