import { useCallback } from 'react';
import { showError } from '@/hooks/notices';
import { useWorkspace } from '@/hooks/use-workspace';
import type { RecordChange } from '@/types/edit';

/** One atomic edit. False, with the reason on screen, if it can't be made. */
export type Save = (changes: RecordChange | RecordChange[], ownerId?: string) => boolean;

export function useSave(): Save {
  const workspace = useWorkspace();
  return useCallback(
    (changes, ownerId) => {
      const refusal = workspace.save([changes].flat(), ownerId);
      if (refusal) showError(refusal.message);
      return !refusal;
    },
    [workspace],
  );
}
