import type { ReactNode } from 'react';
import { BoardRow } from '@/components/team/BoardRow';
import { CardList } from '@/components/team/CardList';
import { HeadcountFigures } from '@/components/team/Headcount';
import { ListHeading } from '@/components/team/ListHeading';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useContentPadding } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { Badge, Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { MESSAGES } from '@/constants/messages';
import { showUndo } from '@/hooks/notices';
import { useAthleteSearch } from '@/hooks/team/use-athlete-search';
import { useAttendance } from '@/hooks/team/use-attendance';
import { useMarkQueue } from '@/hooks/team/use-marks';
import { useIsOnline } from '@/hooks/use-workspace';
import type { AttendanceState } from '@/types/attendance';
import { countOf } from '@/utils/format';
import type { ScheduleEntry } from '@/utils/season/entries';

function LiveBadge({ isOnline, isFresh }: { isOnline: boolean; isFresh: boolean }): ReactNode {
  if (!isOnline) return <Badge icon="cloud-off" label="Offline" />;
  return isFresh ? (
    <Badge tone="good" icon="radio" label="Live" />
  ) : (
    <Badge icon="refresh-cw" label="Updating" />
  );
}

interface Props {
  entry: ScheduleEntry;
  /** The athletes whose marks are stuck on this device. */
  unsavedIds: ReadonlySet<string>;
}

export function AttendanceBoard({ entry, unsavedIds }: Props): ReactNode {
  const queue = useMarkQueue();
  const isOnline = useIsOnline();
  const padding = useContentPadding('stack');
  const { groups, athletes, counts, isLoaded, isFresh } = useAttendance(entry.id);
  const { matches, searchField } = useAthleteSearch(athletes);

  const mark = (athleteIds: string[], state: AttendanceState | null): void =>
    queue.add(
      athleteIds.map((athleteId) => ({ ownerId: entry.ownerId, planId: entry.id, athleteId, state })),
    );

  const unknownIds = matches.filter(({ state }) => state === null).map(({ id }) => id);
  function markRestIn(): void {
    mark(unknownIds, 'in');
    showUndo(`${countOf(unknownIds.length, 'athlete')} marked IN`, () => mark(unknownIds, null));
  }

  const header = (
    <Column gap="snug">
      {entry.cancelled && <Banner tone="caution" message="This practice is canceled" />}
      {!isOnline && !isLoaded && (
        <Banner
          icon="cloud-off"
          message={MESSAGES.offline}
          detail="Families' answers haven't reached this device. You can still take the roll."
        />
      )}
      <Card hero>
        <Row>
          <Column fill>
            <Text variant="title" numberOfLines={1}>
              {groups.map(({ name }) => name).join(', ')}
            </Text>
          </Column>
          <LiveBadge isOnline={isOnline} isFresh={isFresh} />
        </Row>
        <HeadcountFigures counts={counts} />
      </Card>
      {searchField && <SearchField {...searchField} />}
      <ListHeading title={countOf(matches.length, 'athlete')}>
        {/* Before the answers are in, it would overwrite the families who said OUT. */}
        {isLoaded && unknownIds.length > 0 && (
          <Button label="Mark the rest IN" variant="quiet" onPress={markRestIn} />
        )}
      </ListHeading>
    </Column>
  );

  return (
    <CardList
      items={matches}
      keyOf={({ id }) => id}
      padding={padding}
      header={header}
      footer={
        <Text variant="small" centered>
          {matches.length > 0 ? 'Tap an answer again to clear it.' : 'No athlete matches.'}
        </Text>
      }
      renderRow={(athlete) => (
        <BoardRow
          athlete={athlete}
          isUnsaved={unsavedIds.has(athlete.id)}
          onMark={(state) => mark([athlete.id], state)}
        />
      )}
    />
  );
}
