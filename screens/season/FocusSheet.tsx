import type { ReactNode } from 'react';
import { Chip, ChipStrip } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { linkOptions } from '@/components/ui/options';
import { Select } from '@/components/ui/Select';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useRecordForm } from '@/hooks/use-record-form';
import type { FocusArea, Season } from '@/types/records';
import { focusAreaFieldsSchema } from '@/types/season';
import { capitalize } from '@/utils/format';
import { focusTagsOf } from '@/utils/sport';

interface Props {
  season: Season;
  /** The day of a new one. */
  date: string;
  focusArea?: FocusArea;
  onClose: () => void;
}

export function FocusSheet({ season, date, focusArea, onClose }: Props): ReactNode {
  const record = useRecordForm('focusAreas', focusArea, {
    seasonId: season.id,
    date,
    text: '',
    objectiveId: null,
  });
  const form = useFieldsForm(focusAreaFieldsSchema, record.initial);
  const objectives = useSeasonRecords('objectives', season.id)
    .filter(({ id, status }) => status !== 'dropped' || id === record.initial.objectiveId)
    .map(({ id, title }) => ({ id, name: title }));
  return (
    <FormSheet
      title={focusArea ? 'Edit focus' : 'New focus'}
      form={form}
      onSave={record.save}
      onDelete={focusArea && (() => record.remove('Focus deleted'))}
      onClose={onClose}
    >
      <Column gap="sm">
        <TextField label="Focus" placeholder="What matters most that day" {...form.field('text')} />
        <ChipStrip>
          {focusTagsOf(season.sport)
            .map(capitalize)
            .map((tag) => (
              <Chip key={tag} label={tag} onPress={() => form.field('text').onChange(tag)} />
            ))}
        </ChipStrip>
      </Column>
      <DateField label="Date" hint="It stays the focus until you set another." {...form.field('date')} />
      {objectives.length > 0 && (
        <Select
          label="Objective"
          options={linkOptions('No objective', objectives)}
          {...form.field('objectiveId')}
        />
      )}
    </FormSheet>
  );
}
