import type { ReactNode } from 'react';
import { Segmented } from '@/components/ui/Choices';
import { FormSheet } from '@/components/ui/FormSheet';
import { optionsOf } from '@/components/ui/options';
import { TextField } from '@/components/ui/TextField';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useRecordForm } from '@/hooks/use-record-form';
import type { Objective } from '@/types/records';
import { objectiveFieldsSchema, SKILL_CATEGORIES } from '@/types/season';

interface Props {
  seasonId: string;
  objective?: Objective;
  onClose: () => void;
}

export function ObjectiveSheet({ seasonId, objective, onClose }: Props): ReactNode {
  const record = useRecordForm('objectives', objective, {
    seasonId,
    title: '',
    category: 'skill',
    target: '',
    status: 'open',
  });
  const form = useFieldsForm(objectiveFieldsSchema, record.initial);
  return (
    <FormSheet
      title={objective ? 'Edit objective' : 'New objective'}
      form={form}
      onSave={record.save}
      onDelete={objective && (() => record.remove('Objective deleted'))}
      onClose={onClose}
    >
      <TextField
        label="Title"
        placeholder="Keep passing under pressure"
        autoFocus={!objective}
        {...form.field('title')}
      />
      <Segmented label="Category" options={optionsOf(SKILL_CATEGORIES)} {...form.field('category')} />
      <TextField
        label="Target"
        placeholder="8 of 10 passes reach a teammate"
        hint="Something you can count tells you when it's achieved."
        {...form.field('target')}
      />
      {objective && (
        <Segmented
          label="Status"
          options={optionsOf(objectiveFieldsSchema.shape.status.options)}
          {...form.field('status')}
        />
      )}
    </FormSheet>
  );
}
