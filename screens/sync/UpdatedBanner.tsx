import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Banner } from '@/components/ui/Status';
import { MESSAGES } from '@/constants/messages';
import { useOthersUpdate } from '@/hooks/use-others-update';

/** Appears when another coach changes the open plan or drill. Their change is already merged in. */
export function UpdatedBanner({ kind, id }: { kind: 'plans' | 'drills'; id: string }): ReactNode {
  const { isUpdated, dismiss } = useOthersUpdate(kind, id);
  if (!isUpdated) return null;
  return (
    <Banner
      tone="accent"
      icon="users"
      message={MESSAGES.updatedByAnother}
      action={<IconButton label="Dismiss" icon="x" variant="quiet" onPress={dismiss} />}
    />
  );
}
