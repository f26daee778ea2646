import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { MESSAGES } from '@/constants/messages';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useAttendance } from '@/hooks/team/use-attendance';
import { useMarkQueue, useMarks } from '@/hooks/team/use-marks';
import { useRecord } from '@/hooks/use-records';
import { useWorkspace } from '@/hooks/use-workspace';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { AttendanceBoard } from '@/screens/team/AttendanceBoard';
import { LinkGroupsSheet } from '@/screens/team/LinkGroupsSheet';
import { countOf } from '@/utils/format';
import type { ScheduleEntry } from '@/utils/season/entries';
import { entryById } from '@/utils/season/schedule';
import { formatWhen } from '@/utils/season/wording';

function NobodyListed({ isEnabled, onLink }: { isEnabled: boolean; onLink?: () => void }): ReactNode {
  if (isEnabled) {
    return (
      <EmptyState
        icon="users"
        title="Nobody to mark"
        message="The linked roster groups have no athletes yet."
      >
        {onLink && (
          <Button
            label="Open the roster"
            variant="primary"
            onPress={() => router.dismissTo('/connect?view=roster')}
          />
        )}
      </EmptyState>
    );
  }
  const message = onLink
    ? "Link a roster group to see who's coming."
    : 'It starts when the coach who owns this practice links a roster group.';
  return (
    <EmptyState icon="user-check" title={MESSAGES.attendanceOff} message={message}>
      {onLink && <Button label="Link a roster group" icon="link" variant="primary" onPress={onLink} />}
    </EmptyState>
  );
}

function PracticeAttendance({ entry }: { entry: ScheduleEntry }): ReactNode {
  const { uid, refreshGroupLinks } = useWorkspace();
  const queue = useMarkQueue();
  const { isEnabled, athletes } = useAttendance(entry.id);
  const { marks, problem } = useMarks(entry.id);
  const [isLinking, setIsLinking] = useState(false);
  const link = entry.ownerId === uid ? () => setIsLinking(true) : undefined;

  const season = useRecord('seasons', entry.seasonId);
  const groupId = (entry.plan ?? season)?.groupId;
  useEffect(() => refreshGroupLinks(groupId ?? ''), [refreshGroupLinks, groupId]);

  const unsaved = problem ? marks.filter(({ savedAt }) => savedAt === undefined) : [];
  // Below the list, where it can't push the next row from under the coach's thumb.
  const trouble = unsaved.length > 0 && (
    <Banner
      tone="caution"
      message={`${countOf(unsaved.length, 'answer')} not saved yet`}
      detail={`${problem}\nKept here and sent later.`}
      action={<Button label="Retry" variant="quiet" onPress={() => queue.sendAll()} />}
    />
  );

  return (
    <StackScreen
      fixed={athletes.length > 0}
      title={entry.title}
      subtitle={
        <Text variant="small" numberOfLines={1}>
          {formatWhen(entry)}
        </Text>
      }
      parent="/connect?view=attendance"
      actions={link && isEnabled && <IconButton label="Roster groups" icon="users" onPress={link} />}
      footer={trouble}
    >
      {athletes.length > 0 ? (
        <AttendanceBoard entry={entry} unsavedIds={new Set(unsaved.map(({ athleteId }) => athleteId))} />
      ) : (
        <NobodyListed isEnabled={isEnabled} onLink={link} />
      )}
      {isLinking && (
        <LinkGroupsSheet plan={entry.plan} seasonId={entry.seasonId} onClose={() => setIsLinking(false)} />
      )}
    </StackScreen>
  );
}

export function AttendanceScreen(): ReactNode {
  const entry = entryById(useScheduleTables(), useLocalSearchParams<{ planId: string }>().planId);
  if (entry?.type !== 'practice') return <MissingScreen what="practice" parent="/connect" />;
  return <PracticeAttendance key={entry.id} entry={entry} />;
}
