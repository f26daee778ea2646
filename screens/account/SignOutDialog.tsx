import { type ReactNode, useEffect } from 'react';
import { Failure } from '@/components/account/Failure';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Banner } from '@/components/ui/Status';
import { useSignOut } from '@/hooks/account/use-account-actions';
import { useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import { countOf } from '@/utils/format';

export function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { sendNow } = useWorkspace();
  const unsynced = useWorkspaceState(({ unsentCount, refused }) => unsentCount + refused.length);
  const isStorageFull = useWorkspaceState((state) => state.isStorageFull);
  const signOut = useSignOut();
  useEffect(() => void sendNow(), [sendNow]);

  return (
    <ConfirmDialog
      title="Sign out?"
      message="Your plans and roster leave this device. You'll need a connection to sign in again."
      confirmLabel={unsynced > 0 ? 'Sign out anyway' : 'Sign out'}
      safe={unsynced === 0}
      busy={signOut.isPending || signOut.isSuccess}
      onConfirm={signOut.mutate}
      onCancel={onCancel}
    >
      {unsynced > 0 && (
        <Banner
          tone={isStorageFull ? 'bad' : 'caution'}
          message={`${countOf(unsynced, "edit hasn't", "edits haven't")} synced`}
          detail={
            isStorageFull
              ? "This device's storage is full, so signing out now loses that work."
              : "That work waits on this device until you sign in here again. Your other devices won't have it."
          }
        />
      )}
      <Failure error={signOut.error} />
    </ConfirmDialog>
  );
}
