import type { ReactNode } from 'react';
import * as z from 'zod';
import { PasswordField } from '@/components/account/CredentialFields';
import { Failure } from '@/components/account/Failure';
import { Button } from '@/components/ui/Button';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useChangePassword } from '@/hooks/account/use-account-actions';
import { ConfirmIdentitySheet } from '@/screens/account/ConfirmIdentitySheet';
import { newPasswordSchema } from '@/types/account';

const formSchema = z.object({ password: newPasswordSchema });

/** In two parts, since a sheet pins the button and a page doesn't. */
export function useNewPasswordForm(onSaved: () => void): {
  fields: ReactNode;
  saveButton: ReactNode;
  isDirty: boolean;
} {
  const form = useFieldsForm(formSchema, { password: '' }, 'onSubmit');
  const change = useChangePassword();
  const save = form.submit(({ password }) => change.mutate(password, { onSuccess: () => onSaved() }));
  return {
    isDirty: form.isDirty,
    saveButton: <Button label="Save password" variant="primary" busy={change.isPending} onPress={save} />,
    fields: (
      <>
        <PasswordField label="New password" isNew autoFocus onSubmit={save} {...form.field('password')} />
        {change.error?.reason === 'denied' ? (
          <ConfirmIdentitySheet purpose="password" onConfirmed={save} onClose={change.reset} />
        ) : (
          <Failure error={change.error} />
        )}
      </>
    ),
  };
}
