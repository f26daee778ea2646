import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { EntryBadge } from '@/components/season/EntryBadge';
import { EntryFacts } from '@/components/season/EntryFacts';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useRecord } from '@/hooks/use-records';
import { useWorkspace } from '@/hooks/use-workspace';
import { CallOffActions } from '@/screens/season/CallOffActions';
import { ConflictNotes } from '@/screens/season/ConflictNotes';
import { EditEventSheet } from '@/screens/season/EditEventSheet';
import { PlanPracticeSheet } from '@/screens/season/PlanPracticeSheet';
import { entryById } from '@/utils/season/schedule';
import { formatWhen, placeOf } from '@/utils/season/wording';

/** One thing on the calendar, and everything that can be done with it. */
export function EntrySheet({ entryId, onClose }: { entryId: string; onClose: () => void }): ReactNode {
  const tables = useScheduleTables();
  const entry = entryById(tables, entryId);
  const season = useRecord('seasons', entry?.seasonId);
  const isOwner = useWorkspace().uid === entry?.ownerId;
  const [step, setStep] = useState<'edit' | 'plan' | null>(null);

  function leaveFor(href: Href): void {
    onClose();
    router.push(href);
  }

  if (!entry) return null;
  if (step === 'plan') return <PlanPracticeSheet entry={entry} onClose={onClose} />;
  if (step === 'edit' && season) return <EditEventSheet entry={entry} season={season} onClose={onClose} />;

  const isPractice = entry.type === 'practice';
  const planButton = entry.plan ? (
    <Button
      label="Open plan"
      icon="clipboard"
      variant="primary"
      onPress={() => leaveFor(`/plan/${entry.id}`)}
    />
  ) : (
    <Button label="Plan this practice" icon="edit-3" variant="primary" onPress={() => setStep('plan')} />
  );
  return (
    <Sheet title={entry.title} onClose={onClose} footer={isPractice && planButton}>
      <Column gap="snug">
        <Row>
          <EntryBadge entry={entry} />
        </Row>
        <EntryFacts
          facts={{
            clock: formatWhen(entry),
            'map-pin': placeOf(entry, tables.locations),
            flag: season?.name ?? 'Not in a season',
            'message-square': entry.teamNote,
          }}
        />
      </Column>
      <ConflictNotes entryId={entry.id} />
      <ListGroup>
        {isPractice && (
          <ListRow icon="user-check" title="Attendance" onPress={() => leaveFor(`/attendance/${entry.id}`)} />
        )}
        {isOwner && entry.event && (
          <ListRow icon="edit-2" title="Edit event" onPress={() => setStep('edit')} />
        )}
      </ListGroup>
      {isOwner && <CallOffActions entry={entry} onDone={onClose} />}
    </Sheet>
  );
}
