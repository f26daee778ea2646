import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import { Chip } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Pair, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { FieldsForm } from '@/components/ui/use-fields-form';
import type { RosterGroup } from '@/types/records';
import { sortedByName, toggled } from '@/utils/lists';
import type { AthleteForm } from '@/utils/team/athlete-form';

interface Props {
  form: FieldsForm<AthleteForm>;
  groups: readonly RosterGroup[];
  /** The name takes the focus when this is given. */
  nameRef?: Ref<TextInput>;
  nameHint?: string;
  /** The keyboard's Enter, in any field. The keyboard stays open. */
  onSubmit: () => void;
}

export function AthleteFields({ form, groups, nameRef, nameHint, onSubmit }: Props): ReactNode {
  const typing = { onSubmit, blurOnSubmit: false, autoCorrect: false, autoComplete: 'off' } as const;
  const { value: groupIds, onChange: setGroupIds, error } = form.field('groupIds');
  return (
    <>
      <TextField
        ref={nameRef}
        label="Name"
        placeholder="First and last name"
        hint={nameHint}
        autoFocus={nameRef !== undefined}
        autoCapitalize="words"
        {...typing}
        {...form.field('name')}
      />
      <Pair>
        <TextField label="Jersey" placeholder="Optional" {...typing} {...form.field('jersey')} />
        <TextField label="Position" placeholder="Optional" {...typing} {...form.field('position')} />
      </Pair>
      {groups.length > 0 && (
        <Field label="Groups" error={error}>
          <Row wrap role="group" aria-label="Groups">
            {sortedByName(groups).map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                chosen={groupIds.includes(id)}
                onPress={() => setGroupIds(toggled(groupIds, id))}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}
