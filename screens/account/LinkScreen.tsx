import { openURL } from 'expo-linking';
import { type Href, router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Failure } from '@/components/account/Failure';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { useIsWide } from '@/components/ui/use-is-wide';
import { resetNavigation } from '@/hooks/account/reset-navigation';
import { useLinkSignIn } from '@/hooks/account/use-account-actions';
import { useLinkToken } from '@/hooks/account/use-link-token';
import { useLogin } from '@/hooks/account/use-login';
import { useAccount } from '@/hooks/use-account';
import { EmailLinkPage } from '@/screens/account/EmailLinkPage';
import { useNewPasswordForm } from '@/screens/account/use-new-password-form';
import type { RedeemedLink } from '@/types/account';

/** Mail apps strip links of this kind, so the mail leads to the web page and that leads here. */
const PHONE_APP_LINK = 'drillwright://link';

const destinationOf = ({ purpose }: RedeemedLink): Href =>
  purpose === 'delete' ? '/settings?open=delete' : '/';

function ResetRedirect({ href }: { href: Href }): ReactNode {
  useEffect(() => resetNavigation(href), [href]);
  return null;
}

function ChoosePassword({ link }: { link: RedeemedLink }): ReactNode {
  const { email } = useLogin();
  const openDestination = (): void => resetNavigation(destinationOf(link));
  const { fields, saveButton } = useNewPasswordForm(openDestination);
  return (
    <WelcomePage title="Set a password" message={`You're signed in as ${email}.`}>
      {link.wasPasswordRemoved && (
        <Banner
          tone="accent"
          icon="shield"
          message="Your old password no longer works"
          detail="It was set before this address was confirmed, so we removed it and signed out every other device."
        />
      )}
      {fields}
      <Column gap="snug">
        {saveButton}
        <Button label="Not now" variant="quiet" onPress={openDestination} />
      </Column>
    </WelcomePage>
  );
}

function DeadLink({ reason }: { reason: string }): ReactNode {
  const { email } = useLogin();
  const [isAsking, setIsAsking] = useState(false);
  const leave = (): void => router.dismissTo(email ? '/' : '/sign-in');
  if (isAsking) return <EmailLinkPage purpose="signIn" typedEmail={email} onBack={leave} />;
  return (
    <WelcomePage title="Get a new link" message="This one can't sign you in.">
      <Banner tone="bad" message={reason} />
      <Column gap="snug">
        <Button label="Email me a new link" variant="primary" onPress={() => setIsAsking(true)} />
        <Button label={email ? 'Go to Home' : 'Back to sign-in'} variant="quiet" onPress={leave} />
      </Column>
    </WelcomePage>
  );
}

/** Nothing happens until the button is pressed, since mail scanners open links. */
function RedeemLink({ token }: { token: string }): ReactNode {
  const account = useAccount();
  const { mutate: redeem, data: link, error, isPending, isSuccess } = useLinkSignIn();
  const mayHavePhoneApp = !useIsWide() && Platform.OS === 'web';

  if (account.status === 'failed') throw account.error;
  if (error?.reason === 'ended') return <DeadLink reason={error.message} />;
  if (link && account.status === 'signedIn' && account.workspace.uid === link.uid) {
    const needsPassword = link.purpose === 'password' || link.wasPasswordRemoved;
    return needsPassword ? <ChoosePassword link={link} /> : <ResetRedirect href={destinationOf(link)} />;
  }
  return (
    <WelcomePage title="Almost there" message="Your link works once, on the device where you continue.">
      {account.status === 'signedIn' && (
        <Banner
          message={`You're signed in as ${account.email}`}
          detail="A link for another address switches this device to that account."
        />
      )}
      <Column gap="snug">
        <Failure error={error} />
        <Button
          label="Continue"
          variant="primary"
          busy={isPending || isSuccess}
          onPress={() => redeem(token)}
        />
        {mayHavePhoneApp && (
          <Button
            label="Open in the phone app"
            icon="smartphone"
            onPress={() => void openURL(`${PHONE_APP_LINK}#${token}`)}
          />
        )}
      </Column>
    </WelcomePage>
  );
}

export function LinkScreen(): ReactNode {
  const token = useLinkToken();
  return token ? (
    <RedeemLink key={token} token={token} />
  ) : (
    <DeadLink reason="Part of this link is missing." />
  );
}
