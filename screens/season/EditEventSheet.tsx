import { type ReactNode, useState } from 'react';
import { FormSheet } from '@/components/ui/FormSheet';
import { Select } from '@/components/ui/Select';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { showNotice } from '@/hooks/notices';
import { useSaveEdits } from '@/hooks/season/use-save-edits';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useReadTables } from '@/hooks/use-records';
import { EventFields, saveLabelFor } from '@/screens/season/EventFields';
import type { Season } from '@/types/records';
import { clashesWith } from '@/utils/season/conflicts';
import type { ScheduleEntry } from '@/utils/season/entries';
import { updateEntries } from '@/utils/season/entry-changes';
import { detailsOf, type EventDetails, eventFormOf, eventFormSchema } from '@/utils/season/event-form';
import { carriedOver, scopesOf } from '@/utils/season/series';
import { formatWeekday } from '@/utils/season/wording';

interface Props {
  entry: ScheduleEntry;
  season: Season;
  onClose: () => void;
}

export function EditEventSheet({ entry, season, onClose }: Props): ReactNode {
  const [initial] = useState(() => eventFormOf(entry));
  const form = useFieldsForm(eventFormSchema(season), initial);
  const tables = useScheduleTables();
  const readTables = useReadTables();
  const saveEdits = useSaveEdits();

  const scopes = scopesOf(entry, tables);
  const [scopeLabel, setScopeLabel] = useState(scopes[0]!.label);
  const { entries } = scopes.find(({ label }) => label === scopeLabel) ?? scopes[0]!;
  const changesTo = (other: ScheduleEntry): Partial<EventDetails> =>
    carriedOver(detailsOf(initial), detailsOf(form.values), other);
  const clashes = clashesWith(
    entries.map((other) => ({ ...other, ...changesTo(other) })),
    tables,
  );

  function save(): boolean {
    const isSaved = saveEdits(updateEntries(entries, changesTo, readTables()));
    if (isSaved && entries.length > 1) showNotice(`${entries.length} practices updated`);
    return isSaved;
  }

  return (
    <FormSheet
      title="Edit event"
      form={form}
      saveLabel={saveLabelFor(clashes)}
      onSave={save}
      onClose={onClose}
    >
      <EventFields form={form} clashes={clashes} staysPractice={Boolean(entry.plan ?? entry.event?.seriesId)}>
        {scopes.length > 1 && (
          <Select
            label="Apply to"
            hint={
              entries.length > 1
                ? `${entries.length} practices. A new date moves only those on a ${formatWeekday(initial.start)}.`
                : undefined
            }
            options={scopes.map(({ label }) => ({ label, value: label }))}
            value={scopeLabel}
            onChange={setScopeLabel}
          />
        )}
      </EventFields>
    </FormSheet>
  );
}
