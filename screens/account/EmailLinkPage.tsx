import { type ReactNode, useState } from 'react';
import * as z from 'zod';
import { EmailField } from '@/components/account/CredentialFields';
import { Failure } from '@/components/account/Failure';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useHardwareBack } from '@/hooks/account/use-hardware-back';
import { showNotice } from '@/hooks/notices';
import { useCall } from '@/hooks/use-call';
import { ACCOUNT_LIMITS, emailSchema } from '@/types/account';

const formSchema = z.object({ email: emailSchema });

const WORDING = {
  signIn: {
    title: 'Get a link',
    message: "We'll email you a link that signs you in, or starts your account if you're new.",
  },
  password: {
    title: 'Reset password',
    message: "We'll email you a link that signs you in and lets you choose a new password.",
  },
};

interface Props {
  purpose: keyof typeof WORDING;
  typedEmail: string;
  onBack: (typedEmail: string) => void;
}

export function EmailLinkPage({ purpose, typedEmail, onBack }: Props): ReactNode {
  const form = useFieldsForm(formSchema, { email: typedEmail }, 'onSubmit');
  const request = useCall('requestMagicLink');
  const [sentTo, setSentTo] = useState('');
  const send = form.submit(({ email }) => {
    if (request.isPending) return;
    request.mutate(
      { email, purpose },
      { onSuccess: () => (sentTo ? showNotice('Link sent again') : setSentTo(email)) },
    );
  });
  const leave = (): void => onBack(form.values.email);
  useHardwareBack(leave);
  const back = <Button label="Back to sign-in" variant="quiet" onPress={leave} />;

  if (sentTo) {
    return (
      <WelcomePage
        title="Check your email"
        message={`We sent a link to ${sentTo}. It works once, for ${ACCOUNT_LIMITS.linkMinutes} minutes.`}
      >
        <Column gap="snug">
          <Text variant="small" centered>
            Nothing after a minute? Look in your spam folder.
          </Text>
          <Failure error={request.error} />
          <Button label="Send it again" icon="mail" busy={request.isPending} onPress={send} />
          <Button label="Use another address" onPress={() => setSentTo('')} />
          {back}
        </Column>
      </WelcomePage>
    );
  }
  return (
    <WelcomePage {...WORDING[purpose]}>
      <EmailField autoFocus={!typedEmail} enterKeyHint="send" onSubmit={send} {...form.field('email')} />
      <Column gap="snug">
        <Failure error={request.error} />
        <Button label="Send link" variant="primary" busy={request.isPending} onPress={send} />
        {back}
      </Column>
    </WelcomePage>
  );
}
