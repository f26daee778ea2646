import type { ReactNode } from 'react';
import * as z from 'zod';
import { PasswordField } from '@/components/account/CredentialFields';
import { Failure } from '@/components/account/Failure';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useSignInAgain } from '@/hooks/account/use-account-actions';
import { useLogin } from '@/hooks/account/use-login';
import { useCall } from '@/hooks/use-call';
import { ACCOUNT_LIMITS, currentPasswordSchema, type LinkPurpose } from '@/types/account';

const formSchema = z.object({ password: currentPasswordSchema });

interface Props {
  /** Where an emailed link carries on. */
  purpose: LinkPurpose;
  onConfirmed: () => void;
  onClose: () => void;
}

/** Renews a sign-in that is too old for a sensitive change, by password or by link. */
export function ConfirmIdentitySheet({ purpose, onConfirmed, onClose }: Props): ReactNode {
  const { email, hasPassword } = useLogin();
  const form = useFieldsForm(formSchema, { password: '' }, 'onSubmit');
  const signInAgain = useSignInAgain();
  const request = useCall('requestMagicLink');
  const confirm = form.submit(({ password }) =>
    signInAgain.mutate(password, { onSuccess: () => onConfirmed() }),
  );

  function sendLink(): void {
    signInAgain.reset();
    request.mutate({ email, purpose });
  }

  const footer = (
    <>
      {hasPassword && (
        <Button label="Confirm" variant="primary" busy={signInAgain.isPending} onPress={confirm} />
      )}
      <Button
        label="Email me a link"
        icon="mail"
        variant={hasPassword ? 'quiet' : 'primary'}
        busy={request.isPending}
        onPress={sendLink}
      />
    </>
  );
  return (
    <Sheet title="Confirm it's you" onClose={onClose} footer={footer}>
      <Text color="textSoft">{`It's been a while since you signed in as ${email}.`}</Text>
      {hasPassword && (
        <PasswordField label="Current password" autoFocus onSubmit={confirm} {...form.field('password')} />
      )}
      <Failure error={signInAgain.error ?? request.error} />
      {request.isSuccess && (
        <Banner
          tone="good"
          icon="mail"
          message="Check your email"
          detail={`Open the link within ${ACCOUNT_LIMITS.linkMinutes} minutes to carry on from there.`}
        />
      )}
    </Sheet>
  );
}
