import { type ReactNode, useState } from 'react';
import type { FieldProps } from '@/components/ui/Field';
import { optionsOf } from '@/components/ui/options';
import { Select } from '@/components/ui/Select';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { AGE_GROUPS, type AgeGroup, ANY_SPORT, SPORTS } from '@/constants/sports';
import { sportSchema } from '@/types/fields';
import { sportName } from '@/utils/sport';

type Props<Value> = Omit<FieldProps<Value>, 'label'> & { label?: string };

/** A listed sport, or any typed one. `onChange` only ever gets a valid name. */
export function SportField({
  label = 'Sport',
  value,
  onChange,
  allowAny,
}: Props<string> & { allowAny?: boolean }): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const names = new Set([...SPORTS.map(({ name }) => name), ...(allowAny ? [ANY_SPORT] : [])]);
  if (typed === null) names.add(value);
  return (
    <Column gap="sm">
      <Select<string | null>
        label={label}
        value={typed === null ? value : null}
        options={[...optionsOf([...names]), { value: null, label: 'Another sport…' }]}
        onChange={(name) => {
          setTyped(name === null ? '' : null);
          if (name !== null) onChange(name);
        }}
      />
      {typed !== null && (
        <TextField
          label="Sport name"
          hideLabel
          autoFocus
          placeholder="Name your sport"
          value={typed}
          onChange={(text) => {
            setTyped(text);
            if (sportSchema.safeParse(text).success) onChange(sportName(text));
          }}
          error={typed ? sportSchema.safeParse(typed).error?.issues[0]?.message : undefined}
        />
      )}
    </Column>
  );
}

export function AgeGroupField({ label = 'Age group', ...props }: Props<AgeGroup>): ReactNode {
  return <Select label={label} options={optionsOf(AGE_GROUPS)} {...props} />;
}
