import { type ReactNode, useState } from 'react';
import type { FieldProps } from '@/components/ui/Field';
import { linkOptions } from '@/components/ui/options';
import { Select } from '@/components/ui/Select';
import { useOwnRecords } from '@/hooks/use-records';
import { useWorkspace } from '@/hooks/use-workspace';
import { LocationSheet } from '@/screens/location/LocationSheet';

/** No id has a space in it. */
const NEW_LOCATION = { value: 'new location', label: 'New location…' };

/** Picks one of the owner's locations. The owner can also make one on the spot. */
export function LocationField({
  ownerId,
  value,
  onChange,
}: Omit<FieldProps<string | null>, 'label'> & { ownerId: string }): ReactNode {
  const isOwner = useWorkspace().uid === ownerId;
  const locations = useOwnRecords('locations', ownerId);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <Select
        label="Location"
        value={value}
        options={[...linkOptions('No location', locations), ...(isOwner ? [NEW_LOCATION] : [])]}
        onChange={(chosen) => (chosen === NEW_LOCATION.value ? setIsCreating(true) : onChange(chosen))}
      />
      {isCreating && <LocationSheet onSaved={onChange} onClose={() => setIsCreating(false)} />}
    </>
  );
}
