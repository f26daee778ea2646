import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Choices';
import { Field, type FieldProps } from '@/components/ui/Field';
import { linkOptions } from '@/components/ui/options';
import { Select } from '@/components/ui/Select';
import { Row } from '@/components/ui/Stack';
import { useOwnRecords } from '@/hooks/use-records';
import { useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import { sortedByName, toggled } from '@/utils/lists';

// Both are for a record's owner. Members may change neither.

/** Shows nothing until the coach has a group to share with. */
export function CoachGroupField(props: Omit<FieldProps<string | null>, 'label'>): ReactNode {
  const { uid } = useWorkspace();
  const groups = useWorkspaceState((state) => state.groups).filter(({ ownerId }) => ownerId === uid);
  return (
    groups.length > 0 && <Select label="Coach group" options={linkOptions('Only me', groups)} {...props} />
  );
}

export function RosterGroupsField({
  value,
  onChange,
  error,
}: Omit<FieldProps<string[]>, 'label'>): ReactNode {
  const groups = sortedByName(useOwnRecords('rosterGroups'));
  const hint =
    groups.length > 0
      ? 'These athletes can answer IN or OUT.'
      : 'Group your athletes in Connect to take attendance.';
  return (
    <Field label="Roster groups" hint={hint} error={error}>
      {groups.length > 0 && (
        <Row wrap role="group" aria-label="Roster groups">
          {groups.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              chosen={value.includes(id)}
              onPress={() => onChange(toggled(value, id))}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
