import type { ReactNode } from 'react';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Pair } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useRecordForm } from '@/hooks/use-record-form';
import type { Phase, Season } from '@/types/records';
import { newPhaseFields, phaseSchemaWithin } from '@/utils/season/phases';

interface Props {
  season: Season;
  phase?: Phase;
  onClose: () => void;
}

export function PhaseSheet({ season, phase, onClose }: Props): ReactNode {
  const record = useRecordForm(
    'phases',
    phase,
    newPhaseFields(season, useSeasonRecords('phases', season.id)),
  );
  const form = useFieldsForm(phaseSchemaWithin(season), record.initial);
  return (
    <FormSheet
      title={phase ? 'Edit phase' : 'New phase'}
      form={form}
      onSave={record.save}
      onDelete={phase && (() => record.remove('Phase deleted'))}
      onClose={onClose}
    >
      <TextField label="Name" placeholder="Tryouts" autoFocus={!phase} {...form.field('name')} />
      <Pair>
        <DateField label="Start date" {...form.field('startDate')} />
        <DateField label="End date" {...form.field('endDate')} />
      </Pair>
      <TextField
        label="Focus"
        placeholder="Conditioning, footwork"
        hint="Practices in this phase start with this focus, until you set one for a day."
        {...form.field('focus')}
      />
    </FormSheet>
  );
}
