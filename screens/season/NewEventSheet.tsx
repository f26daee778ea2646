import type { ReactNode } from 'react';
import { WeekdaysField } from '@/components/season/WeekdaysField';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { showNotice } from '@/hooks/notices';
import { firstWeekday } from '@/hooks/season/first-weekday';
import { useSaveEdits } from '@/hooks/season/use-save-edits';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { EventFields, saveLabelFor } from '@/screens/season/EventFields';
import type { Season } from '@/types/records';
import { createRecord, inEdits } from '@/utils/edits/changes';
import { countOf } from '@/utils/format';
import { clashesWith } from '@/utils/season/conflicts';
import {
  blankEventForm,
  eventFormSchema,
  type EventType,
  newEvents,
  repeats,
} from '@/utils/season/event-form';
import { datePart } from '@/utils/wall-clock';

interface Props {
  season: Season;
  date: string;
  type?: EventType;
  /** Makes a repeating practice and nothing else. */
  weekly?: boolean;
  onSaved?: (firstDate: string) => void;
  onClose: () => void;
}

export function NewEventSheet({
  season,
  date,
  type = 'practice',
  weekly = false,
  onSaved,
  onClose,
}: Props): ReactNode {
  const form = useFieldsForm(eventFormSchema(season, weekly), blankEventForm(season, date, type));
  const saveEdits = useSaveEdits();
  const events = weekly && !repeats(form.values) ? [] : newEvents(form.values, season.id);
  const clashes = clashesWith(events, useScheduleTables());
  const practices = countOf(events.length, 'practice');

  function save(): boolean {
    if (!saveEdits(inEdits(events.map(({ id, ...fields }) => createRecord('events', id, fields)))))
      return false;
    if (repeats(form.values)) showNotice(`${practices} added`);
    onSaved?.(datePart(events[0]!.start));
    return true;
  }

  return (
    <FormSheet
      title={weekly ? 'Weekly practices' : 'New event'}
      form={form}
      saveLabel={saveLabelFor(clashes)}
      onSave={save}
      onClose={onClose}
    >
      <EventFields form={form} clashes={clashes} staysPractice={weekly}>
        {form.values.type === 'practice' && (
          <WeekdaysField label="Repeat every" firstWeekday={firstWeekday()} {...form.field('weekdays')} />
        )}
        {repeats(form.values) && (
          <DateField
            label="Repeat until"
            hint={form.values.until === season.endDate ? `${practices}, until the season ends` : practices}
            {...form.field('until')}
          />
        )}
      </EventFields>
    </FormSheet>
  );
}
