import { type ReactNode, useState } from 'react';
import { Failure } from '@/components/account/Failure';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDeleteAccount } from '@/hooks/account/use-account-actions';
import { useLogin } from '@/hooks/account/use-login';
import { useWorkspace } from '@/hooks/use-workspace';
import { ConfirmIdentitySheet } from '@/screens/account/ConfirmIdentitySheet';

const CONFIRMATION = 'DELETE';

const CONSEQUENCES = [
  { icon: 'clipboard', words: 'Your plans, drills, seasons, roster and attendance are erased.' },
  { icon: 'link', words: 'Your share codes and team links stop working.' },
  { icon: 'users', words: 'You leave your coach groups. Those you own close, with everything in them.' },
] as const;

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { uid } = useWorkspace();
  const { email } = useLogin();
  const [typed, setTyped] = useState('');
  const deletion = useDeleteAccount();
  const start = (): void => deletion.mutate(uid);
  const needsSignIn = deletion.error?.reason === 'denied';

  const footer = (
    <>
      {!needsSignIn && (
        <Failure
          error={deletion.error}
          detail="The deletion may not have finished. Repeating it does the rest."
        />
      )}
      <Button
        label="Delete my account"
        icon="trash-2"
        variant="danger"
        disabled={typed.trim().toUpperCase() !== CONFIRMATION}
        busy={deletion.isPending || deletion.isSuccess}
        onPress={start}
      />
    </>
  );
  return (
    <Sheet title="Delete account" onClose={() => !deletion.isPending && onClose()} footer={footer}>
      <Text color="textSoft">{`This deletes ${email} for good. It can't be undone.`}</Text>
      <Column gap="snug">
        {CONSEQUENCES.map(({ icon, words }) => (
          <Row key={icon} gap="snug">
            <Icon name={icon} color="bad" />
            <Column fill>
              <Text>{words}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <TextField
        label={`Type “${CONFIRMATION}” to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
      {needsSignIn && <ConfirmIdentitySheet purpose="delete" onConfirmed={start} onClose={deletion.reset} />}
    </Sheet>
  );
}
