import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { SeasonRing } from '@/components/home/SeasonRing';
import { FirstFew } from '@/components/season/FirstFew';
import { Panes } from '@/components/season/Panes';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/use-is-wide';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useCoach } from '@/hooks/use-records';
import { useHour, useToday } from '@/hooks/use-today';
import { GeneratorSheet } from '@/screens/ai/GeneratorSheet';
import { PracticeCard } from '@/screens/home/PracticeCard';
import { Shortcuts } from '@/screens/home/Shortcuts';
import { StatTiles } from '@/screens/home/StatTiles';
import { NewPlanSheet } from '@/screens/plan/NewPlanSheet';
import { EntryList } from '@/screens/season/EntryList';
import { PlanPracticeSheet } from '@/screens/season/PlanPracticeSheet';
import { SeasonSheet } from '@/screens/season/SeasonSheet';
import { SyncMark, SyncTrouble } from '@/screens/sync/SyncMark';
import { formatLongDay } from '@/utils/format';
import { agendaOn } from '@/utils/season/agenda';
import type { ScheduleEntry } from '@/utils/season/entries';

function greetingAt(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning,';
  return hour >= 12 && hour < 17 ? 'Good afternoon,' : 'Good evening,';
}

export function HomeScreen(): ReactNode {
  const coach = useCoach();
  const today = useToday();
  const hour = useHour();
  const isWide = useIsWide();
  const { season } = useCurrentSeason();
  const tables = useScheduleTables();
  const agenda = useMemo(() => agendaOn(tables, today), [tables, today]);
  const [sheet, setSheet] = useState<'ai' | 'library' | 'newPlan' | 'season' | null>(null);
  const [planning, setPlanning] = useState<ScheduleEntry | null>(null);
  const close = (): void => setSheet(null);

  const generate = (
    <Button label="Generate practice" icon="zap" variant="primary" onPress={() => setSheet('ai')} />
  );
  const welcome = (
    <EmptyState
      icon="clipboard"
      title="Let's get started"
      message="Plan one practice now, or lay out the whole season."
    >
      {generate}
      <Button label="Create season" icon="calendar" onPress={() => setSheet('season')} />
    </EmptyState>
  );
  const overview = (
    <Column gap="snug">
      {agenda.practices.length === 0 && (
        <Card hero featured>
          <Text variant="section">No practice coming up</Text>
          <Text color="textSoft">Your next one shows here, with who is coming.</Text>
          {generate}
        </Card>
      )}
      <FirstFew items={agenda.practices} count={3}>
        {(entry, index) => (
          <PracticeCard
            key={entry.id}
            entry={entry}
            today={today}
            leads={index === 0}
            onPlan={() => setPlanning(entry)}
          />
        )}
      </FirstFew>
      <EntryList dated entries={agenda.cancelledToday} />
      <StatTiles agenda={agenda} today={today} onCreateSeason={() => setSheet('season')} />
    </Column>
  );
  const actions = (
    <>
      {season && <SeasonRing season={season} today={today} />}
      <IconButton label="Settings" icon="settings" onPress={() => router.push('/settings')} />
    </>
  );
  const isNew = !season && tables.plans.size === 0;

  return (
    <TabScreen
      overline={greetingAt(hour)}
      title={coach.displayName.trim().split(/\s/)[0] || 'Coach'}
      double={isWide}
      actions={actions}
    >
      <Column>
        <Row>
          <Column fill>
            <Text variant="small">{formatLongDay(today)}</Text>
          </Column>
          <SyncMark />
        </Row>
        <SyncTrouble />
        <Panes>
          {isNew ? welcome : overview}
          <Shortcuts offersGenerate={agenda.practices.length > 0} onOpen={setSheet} />
        </Panes>
      </Column>
      {(sheet === 'ai' || sheet === 'library') && <GeneratorSheet source={sheet} onClose={close} />}
      {sheet === 'newPlan' && <NewPlanSheet onClose={close} />}
      {sheet === 'season' && (
        <SeasonSheet onCreated={() => router.navigate('/season?view=calendar')} onClose={close} />
      )}
      {planning && <PlanPracticeSheet entry={planning} onClose={() => setPlanning(null)} />}
    </TabScreen>
  );
}
