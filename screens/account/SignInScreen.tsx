import { Redirect, router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import * as z from 'zod';
import { EmailField, PasswordField } from '@/components/account/CredentialFields';
import { Failure } from '@/components/account/Failure';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { colors, space } from '@/constants/theme';
import { usePasswordSignIn } from '@/hooks/account/use-account-actions';
import { useHardwareBack } from '@/hooks/account/use-hardware-back';
import { useAccount } from '@/hooks/use-account';
import { EmailLinkPage } from '@/screens/account/EmailLinkPage';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from '@/types/account';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

type Page = 'signIn' | 'signUp' | 'link' | 'forgot';

interface PasswordPageProps {
  isNew: boolean;
  typedEmail: string;
  onTurn: (page: Page, typedEmail: string) => void;
}

function PasswordPage({ isNew, typedEmail, onTurn }: PasswordPageProps): ReactNode {
  const form = useFieldsForm(
    isNew ? signUpSchema : signInSchema,
    { email: typedEmail, password: '' },
    'onSubmit',
  );
  const entry = usePasswordSignIn(isNew);
  const passwordInput = useRef<TextInput>(null);
  // After Auth has answered, the coach's data still has to be opened.
  const isBusy = entry.isPending || entry.isSuccess;
  const submit = form.submit((credentials) => !isBusy && entry.mutate(credentials));
  const turnTo = (page: Page) => (): void => onTurn(page, form.values.email);
  useHardwareBack(isNew ? turnTo('signIn') : undefined);

  return (
    <WelcomePage
      title={isNew ? 'Welcome, Coach' : 'Drillwright'}
      message={
        isNew
          ? 'Create an account and plan your first practice.'
          : "Plan practices, draw drills, see who's coming."
      }
    >
      <Column>
        <EmailField
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmit={() => passwordInput.current?.focus()}
          {...form.field('email')}
        />
        <PasswordField
          ref={passwordInput}
          label="Password"
          isNew={isNew}
          onSubmit={submit}
          {...form.field('password')}
        />
        <Failure error={entry.error} />
      </Column>
      <Column gap="snug">
        <Button
          label={isNew ? 'Create account' : 'Sign in'}
          variant="primary"
          busy={isBusy}
          onPress={submit}
        />
        <Button label="Email me a link" icon="mail" onPress={turnTo('link')} />
        <Row wrap style={styles.links}>
          {isNew ? (
            <Button label="I already have an account" variant="quiet" onPress={turnTo('signIn')} />
          ) : (
            <>
              <Button label="Create account" variant="quiet" onPress={turnTo('signUp')} />
              <Button label="Forgot password" variant="quiet" onPress={turnTo('forgot')} />
            </>
          )}
        </Row>
        <Row wrap gap="none" style={styles.families}>
          <Text color="textSoft">Athlete or parent?</Text>
          <Button label="Enter code" variant="quiet" onPress={() => router.push('/s')} />
        </Row>
      </Column>
    </WelcomePage>
  );
}

export function SignInScreen(): ReactNode {
  const account = useAccount();
  const [{ page, typedEmail }, setPlace] = useState<{ page: Page; typedEmail: string }>({
    page: 'signIn',
    typedEmail: '',
  });
  const turn = (to: Page, email: string): void => setPlace({ page: to, typedEmail: email });

  if (account.status === 'failed') throw account.error;
  if (account.status === 'signedIn') return <Redirect href="/" />;
  if (page === 'signIn' || page === 'signUp') {
    return <PasswordPage key={page} isNew={page === 'signUp'} typedEmail={typedEmail} onTurn={turn} />;
  }
  return (
    <EmailLinkPage
      purpose={page === 'forgot' ? 'password' : 'signIn'}
      typedEmail={typedEmail}
      onBack={(email) => turn('signIn', email)}
    />
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-around' },
  families: {
    justifyContent: 'center',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.accentOutline,
  },
});
