import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/ui/FormSheet';
import { Banner } from '@/components/ui/Status';
import { TextField } from '@/components/ui/TextField';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useEnterGroup } from '@/hooks/team/use-group-call';
import { groupCallables } from '@/types/callables/groups';
import { INVITE_CODE_LENGTH } from '@/utils/codes';

interface Props {
  onClose: () => void;
}

const thenOpenGroup = (onClose: () => void): { onSuccess(groupId: string | null): void } => ({
  onSuccess(groupId) {
    onClose();
    if (groupId) router.push(`/group/${groupId}`);
  },
});

export function NewCoachGroupSheet({ onClose }: Props): ReactNode {
  const { mutate, isPending, error } = useEnterGroup('createGroup');
  const form = useFieldsForm(groupCallables.createGroup.input, { name: '' });

  function create(values: { name: string }): boolean {
    if (!isPending) mutate(values, thenOpenGroup(onClose));
    return false;
  }

  return (
    <FormSheet
      title="New coach group"
      saveLabel="Create group"
      form={form}
      busy={isPending}
      onSave={create}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Name"
        placeholder="Varsity staff"
        hint="Next you get a code to invite your assistants with."
        onSubmit={form.submit(create)}
        {...form.field('name')}
      />
      {error && <Banner tone="bad" message={error.message} />}
    </FormSheet>
  );
}

export function JoinCoachGroupSheet({
  initialCode = '',
  onClose,
}: Props & { initialCode?: string }): ReactNode {
  const { mutate, isPending, error, variables } = useEnterGroup('joinGroup');
  const form = useFieldsForm(groupCallables.joinGroup.input, { inviteCode: initialCode });
  const code = form.field('inviteCode');

  function join(values: { inviteCode: string }): boolean {
    if (!isPending) mutate(values, thenOpenGroup(onClose));
    return false;
  }

  return (
    <FormSheet
      title="Join a coach group"
      saveLabel="Join group"
      form={form}
      busy={isPending}
      onSave={join}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Invite code"
        hint={`${INVITE_CODE_LENGTH} letters and digits, from the coach who owns the group.`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmit={form.submit(join)}
        {...code}
        error={variables?.inviteCode === code.value ? error?.message : code.error}
      />
    </FormSheet>
  );
}
