import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MESSAGES } from '@/constants/messages';
import { useSignOut } from '@/hooks/account/use-account-actions';
import { useIsBeingDeleted } from '@/hooks/account/use-is-being-deleted';
import { DeleteAccountSheet } from '@/screens/account/DeleteAccountSheet';

/** For a signed-in coach whose profile is neither on this device nor to be had from the server. */
export function ProfileUnreachable(): ReactNode {
  const [isFinishing, setIsFinishing] = useState(false);
  const signOut = <Button label="Sign out" variant="quiet" onPress={useSignOut().mutate} />;
  if (!useIsBeingDeleted()) {
    return (
      <EmptyState
        icon="wifi-off"
        title={MESSAGES.offline}
        message="This device hasn't got your plans yet. They'll load as soon as you're connected."
      >
        {signOut}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="trash-2"
      title="Deletion unfinished"
      message="You began deleting this account. Finish to erase the rest and free its email address."
    >
      <Button label="Finish deleting" variant="primary" onPress={() => setIsFinishing(true)} />
      {signOut}
      {isFinishing && <DeleteAccountSheet onClose={() => setIsFinishing(false)} />}
    </EmptyState>
  );
}
