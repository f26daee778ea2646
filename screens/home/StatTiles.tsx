import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StatTile } from '@/components/home/StatTile';
import { Column, Row } from '@/components/ui/Stack';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { EntrySheet } from '@/screens/season/EntrySheet';
import { countOf, formatDay, joinFacts } from '@/utils/format';
import type { Agenda } from '@/utils/season/agenda';
import { objectiveProgress } from '@/utils/season/objectives';
import { type Focus, focusOn } from '@/utils/season/outlook';
import { formatDaysAway } from '@/utils/season/wording';

const openSeason = (view: string): void => router.navigate(`/season?view=${view}`);

function focusOrigin(focus: Focus | undefined, today: string): string {
  if (!focus) return 'What to work on';
  if (!focus.date) return 'For this phase';
  return focus.date === today ? 'For today' : `Since ${formatDay(focus.date)}`;
}

function weekStatus(week: Agenda['week']): string {
  const unplanned = week.filter(({ plan }) => Object.keys(plan?.blocks ?? {}).length === 0).length;
  if (unplanned > 0) return `${unplanned} still to plan`;
  return week.length > 0 ? 'All planned' : 'A clear week';
}

interface Props {
  agenda: Agenda;
  today: string;
  onCreateSeason: () => void;
}

export function StatTiles({ agenda: { week, competition }, today, onCreateSeason }: Props): ReactNode {
  const { season, seasons } = useCurrentSeason();
  const focus = focusOn(
    useSeasonRecords('focusAreas', season?.id),
    useSeasonRecords('phases', season?.id),
    today,
  );
  const { achieved, total } = objectiveProgress(useSeasonRecords('objectives', season?.id));
  const [openId, setOpenId] = useState<string | null>(null);
  const teamOf = (seasonId: string | null): string | undefined =>
    seasons.length > 1 ? seasons.find(({ id }) => id === seasonId)?.name : undefined;

  return (
    <Column gap="snug">
      {season && (
        <Row wrap gap="snug">
          <StatTile
            icon="award"
            label="Next competition"
            value={competition ? formatDaysAway(today, competition.start) : 'None yet'}
            detail={
              competition
                ? joinFacts(formatDay(competition.start), competition.title, teamOf(competition.seasonId))
                : 'Nothing on the calendar'
            }
            onPress={() => (competition ? setOpenId(competition.id) : openSeason('timeline'))}
          />
          <StatTile
            icon="crosshair"
            label="Current focus"
            value={focus?.text ?? 'Not set'}
            detail={joinFacts(focusOrigin(focus, today), teamOf(season.id))}
            onPress={() => openSeason('goals')}
          />
        </Row>
      )}
      <Row wrap gap="snug">
        <StatTile
          icon="calendar"
          label="Next 7 days"
          value={countOf(week.length, 'practice')}
          detail={weekStatus(week)}
          onPress={() => (season ? openSeason('calendar') : router.navigate('/plans'))}
        />
        {season ? (
          <StatTile
            icon="check-circle"
            label="Objectives"
            value={total > 0 ? `${achieved} of ${total}` : 'None yet'}
            detail={total > 0 ? 'Achieved so far' : 'What to aim for'}
            onPress={() => openSeason('goals')}
          />
        ) : (
          <StatTile
            icon="plus-circle"
            label="No season yet"
            value="Create season"
            detail="For games, focus and objectives"
            onPress={onCreateSeason}
          />
        )}
      </Row>
      {openId && <EntrySheet entryId={openId} onClose={() => setOpenId(null)} />}
    </Column>
  );
}
