import { type ReactNode, useState } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup, ListRow } from '@/components/ui/List';
import { showNotice, showUndo } from '@/hooks/notices';
import { useSaveEdits } from '@/hooks/season/use-save-edits';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useReadTables } from '@/hooks/use-records';
import { countOf } from '@/utils/format';
import type { ScheduleEntry } from '@/utils/season/entries';
import { deleteEntries, updateEntries } from '@/utils/season/entry-changes';
import { USUAL_TITLES } from '@/utils/season/event-form';
import { entryById } from '@/utils/season/schedule';
import { scopesOf } from '@/utils/season/series';

type Entries = readonly ScheduleEntry[];

function deletionWarning(entries: Entries): string {
  const plans = entries.filter(({ plan }) => plan).length;
  const lost = plans > 0 ? `${countOf(plans, 'plan')} and any attendance answers` : 'Any attendance answers';
  const loss = entries[0]!.type === 'practice' ? `${lost} will go too. ` : '';
  return `${loss}This can't be undone. To show families that it's off, cancel it instead.`;
}

/** Cancels, restores or deletes an event. For one that repeats, it first asks how many. */
export function CallOffActions({ entry, onDone }: { entry: ScheduleEntry; onDone: () => void }): ReactNode {
  const scopes = scopesOf(entry, useScheduleTables());
  const readTables = useReadTables();
  const saveEdits = useSaveEdits();
  const [asking, setAsking] = useState<'toggle' | 'remove' | null>(null);
  const [doomed, setDoomed] = useState<Entries | null>(null);
  const noun = USUAL_TITLES[entry.type].toLowerCase();

  function toggleCancelled(entries: Entries): void {
    const cancelled = !entry.cancelled;
    const changing = entries.filter((other) => other.cancelled !== cancelled);
    function setTo(value: boolean): boolean {
      // Read afresh: by the time of an undo, the entries have changed.
      const tables = readTables();
      const current = changing.flatMap(({ id }) => entryById(tables, id) ?? []);
      return saveEdits(updateEntries(current, () => ({ cancelled: value }), tables));
    }
    if (!setTo(cancelled)) return;
    showUndo(`${countOf(changing.length, noun)} ${cancelled ? 'canceled' : 'restored'}`, () =>
      setTo(!cancelled),
    );
    onDone();
  }

  function remove(entries: Entries): void {
    if (!saveEdits(deleteEntries(entries))) return;
    showNotice(`${countOf(entries.length, noun)} deleted`);
    onDone();
  }

  const actions = {
    toggle: { title: `${entry.cancelled ? 'Restore' : 'Cancel'} ${noun}`, run: toggleCancelled },
    remove: { title: `Delete ${noun}`, run: setDoomed },
  };
  const begin = (name: keyof typeof actions): void =>
    scopes.length > 1 ? setAsking(name) : actions[name].run([entry]);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={entry.cancelled ? 'rotate-ccw' : 'slash'}
          title={actions.toggle.title}
          trailing={null}
          onPress={() => begin('toggle')}
        />
        {entry.event && (
          <ListRow
            danger
            icon="trash-2"
            title={actions.remove.title}
            trailing={null}
            onPress={() => begin('remove')}
          />
        )}
      </ListGroup>
      {asking && (
        <ActionSheet
          title={actions[asking].title}
          actions={scopes.map(({ label, entries }) => ({
            label,
            detail: countOf(entries.length, noun),
            icon: entries.length > 1 ? 'repeat' : 'calendar',
            onPress: () => actions[asking].run(entries),
          }))}
          onClose={() => setAsking(null)}
        />
      )}
      {doomed && (
        <ConfirmDialog
          title={`Delete ${countOf(doomed.length, noun)}?`}
          message={deletionWarning(doomed)}
          confirmLabel="Delete"
          cancelLabel="Keep"
          onConfirm={() => remove(doomed)}
          onCancel={() => setDoomed(null)}
        />
      )}
    </>
  );
}
