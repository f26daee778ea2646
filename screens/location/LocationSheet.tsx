import type { ReactNode } from 'react';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useRecordForm } from '@/hooks/use-record-form';
import type { Location } from '@/types/records';
import { locationFieldsSchema } from '@/types/team';

interface Props {
  /** Leave it out to make a new one. */
  location?: Location;
  onSaved?: (locationId: string) => void;
  onClose: () => void;
}

export function LocationSheet({ location, onSaved, onClose }: Props): ReactNode {
  const record = useRecordForm('locations', location, { name: '', addressText: '', notes: '' });
  const form = useFieldsForm(locationFieldsSchema, record.initial);
  return (
    <FormSheet
      title={location ? 'Edit location' : 'New location'}
      form={form}
      onSave={(values) => {
        const isSaved = record.save(values);
        if (isSaved) onSaved?.(record.id);
        return isSaved;
      }}
      onDelete={location && (() => record.remove('Location deleted'))}
      onClose={onClose}
    >
      <TextField label="Name" placeholder="Main gym" autoFocus={!location} {...form.field('name')} />
      <TextField
        label="Address"
        hint="Families see the name and the address."
        autoComplete="street-address"
        {...form.field('addressText')}
      />
      <TextField
        label="Notes"
        multiline
        placeholder="Door code, where the balls are kept"
        hint="Only coaches see notes."
        {...form.field('notes')}
      />
    </FormSheet>
  );
}
