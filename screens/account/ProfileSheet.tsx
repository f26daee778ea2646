import type { ReactNode } from 'react';
import { FormSheet } from '@/components/ui/FormSheet';
import { AgeGroupField, SportField } from '@/components/ui/SportFields';
import { TextField } from '@/components/ui/TextField';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useRecordForm } from '@/hooks/use-record-form';
import { useCoach } from '@/hooks/use-records';
import { coachFieldsSchema } from '@/types/coach';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const coach = useCoach();
  const record = useRecordForm('coaches', coach, coach);
  const form = useFieldsForm(coachFieldsSchema, record.initial);
  return (
    <FormSheet
      title="Edit profile"
      form={form}
      onSave={(values) => record.save({ ...values, displayName: values.displayName.trim() })}
      onClose={onClose}
    >
      <TextField
        label="Name"
        hint="Coaches in your groups see it."
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <SportField {...form.field('sport')} />
      <AgeGroupField
        label="Default age group"
        hint="New plans start with this sport and age group."
        {...form.field('defaultAgeGroup')}
      />
    </FormSheet>
  );
}
