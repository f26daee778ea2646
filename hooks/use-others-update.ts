import { useEffect, useState } from 'react';
import { useWorkspace } from '@/hooks/use-workspace';
import type { RecordKind } from '@/types/records';
import { recordKey } from '@/utils/edits/records';

/** Whether another coach has changed the record since it was opened. */
export function useOthersUpdate(kind: RecordKind, id: string): { isUpdated: boolean; dismiss: () => void } {
  const { uid, state, mirrored } = useWorkspace();
  const [isUpdated, setIsUpdated] = useState(false);
  useEffect(() => {
    const key = recordKey(kind, id);
    let seenRev = mirrored(key)?.rev ?? 0;
    return state.subscribe(() => {
      const record = mirrored(key);
      if (!record || record.rev <= seenRev) return;
      seenRev = record.rev;
      if (record.updatedBy !== uid) setIsUpdated(true);
    });
  }, [kind, id, uid, state, mirrored]);
  return { isUpdated, dismiss: () => setIsUpdated(false) };
}
