import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { optionsOf } from '@/components/ui/options';
import { TabScreen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { useIsWide } from '@/components/ui/use-is-wide';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { useWorkspace } from '@/hooks/use-workspace';
import { CalendarView } from '@/screens/season/CalendarView';
import { GoalsView } from '@/screens/season/GoalsView';
import { ReviewView } from '@/screens/season/ReviewView';
import { SeasonMenu } from '@/screens/season/SeasonMenu';
import { SeasonSheet } from '@/screens/season/SeasonSheet';
import { SeasonSwitcher } from '@/screens/season/SeasonSwitcher';
import { SkillsView } from '@/screens/season/SkillsView';
import { TimelineView } from '@/screens/season/TimelineView';
import { SyncTrouble } from '@/screens/sync/SyncMark';
import type { Season } from '@/types/records';

const VIEWS = {
  calendar: CalendarView,
  timeline: TimelineView,
  goals: GoalsView,
  skills: SkillsView,
  review: ReviewView,
};
const VIEW_NAMES = Object.keys(VIEWS) as (keyof typeof VIEWS)[];

const showView = (view: keyof typeof VIEWS): void => router.setParams({ view });

function OpenSeason({ season }: { season: Season }): ReactNode {
  const { uid, refreshGroupLinks } = useWorkspace();
  const isWide = useIsWide();
  const asked = useLocalSearchParams<{ view?: string }>().view;
  const view = VIEW_NAMES.find((name) => name === asked) ?? 'calendar';
  const ChosenView = VIEWS[view];
  const isOwner = season.ownerId === uid;
  useEffect(() => {
    if (season.groupId) refreshGroupLinks(season.groupId);
  }, [refreshGroupLinks, season.groupId]);

  const actions = (
    <>
      <SeasonSwitcher />
      <SeasonMenu season={season} isOwner={isOwner} />
    </>
  );
  return (
    <TabScreen title="Season" overline={season.name} double={isWide} actions={actions}>
      <Column>
        <SyncTrouble />
        {!isOwner && (
          <Banner
            icon="users"
            message="Shared with you"
            detail="You can plan its practices. Only its owner can change the rest."
          />
        )}
        <Segmented label="View" hideLabel options={optionsOf(VIEW_NAMES)} value={view} onChange={showView} />
        <ChosenView season={season} isOwner={isOwner} />
      </Column>
    </TabScreen>
  );
}

function NoSeason(): ReactNode {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <TabScreen title="Season">
      <EmptyState
        icon="calendar"
        title="No season yet"
        message="A season holds one team's calendar, objectives and progress."
      >
        <Button label="Create season" icon="plus" variant="primary" onPress={() => setIsCreating(true)} />
      </EmptyState>
      {isCreating && (
        <SeasonSheet onCreated={() => showView('calendar')} onClose={() => setIsCreating(false)} />
      )}
    </TabScreen>
  );
}

export function SeasonScreen(): ReactNode {
  const { season } = useCurrentSeason();
  return season ? <OpenSeason key={season.id} season={season} /> : <NoSeason />;
}
