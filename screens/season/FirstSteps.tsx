import { memo, type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { showNotice } from '@/hooks/notices';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useSeasonSetup } from '@/hooks/season/use-season-setup';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { ImportScheduleSheet } from '@/screens/season/ImportScheduleSheet';
import { NewEventSheet } from '@/screens/season/NewEventSheet';
import type { Season } from '@/types/records';
import { nearestDayIn } from '@/utils/season/date-range';
import { addUsualPhases } from '@/utils/season/phases';

/** What fills a new season. Each step leaves the list once it is done. */
export const FirstSteps = memo(function FirstSteps({ season }: { season: Season }): ReactNode {
  const [seasonInSetup, setSeasonInSetup] = useSeasonSetup();
  const events = useSeasonRecords('events', season.id);
  const lacksPhases = useSeasonRecords('phases', season.id).length === 0;
  const today = useToday();
  const save = useSave();
  const [step, setStep] = useState<'weekly' | 'import' | null>(null);
  const close = (): void => setStep(null);

  const lacksPractices = !events.some(({ type }) => type === 'practice');
  const lacksImport = !events.some(({ importKey }) => importKey);
  if (seasonInSetup !== season.id || !(lacksPractices || lacksImport || lacksPhases)) return null;
  return (
    <Section
      title="Fill your season"
      action={<Button label="Not now" variant="quiet" onPress={() => setSeasonInSetup(undefined)} />}
    >
      <ListGroup>
        {lacksPractices && (
          <ListRow
            icon="repeat"
            title="Add weekly practices"
            subtitle="Pick the days and a time"
            onPress={() => setStep('weekly')}
          />
        )}
        {lacksImport && (
          <ListRow
            icon="upload"
            title="Import schedule"
            subtitle="Your league's games, from a file"
            onPress={() => setStep('import')}
          />
        )}
        {lacksPhases && (
          <ListRow
            icon="align-left"
            title="Add the usual phases"
            subtitle="Pre-season, in-season and playoffs"
            trailing={null}
            onPress={() => save(addUsualPhases(season)) && showNotice('Phases added to the timeline')}
          />
        )}
      </ListGroup>
      {step === 'weekly' && (
        <NewEventSheet weekly season={season} date={nearestDayIn(season, today)} onClose={close} />
      )}
      {step === 'import' && <ImportScheduleSheet season={season} onClose={close} />}
    </Section>
  );
});
