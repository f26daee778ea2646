import { useCallback, useMemo } from 'react';
import { useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import type { Coach, RecordKind, RecordOf, Tables } from '@/types/records';

/** By id: the coach's own records and those of their groups. */
export function useTable<Kind extends RecordKind>(kind: Kind): Tables[Kind] {
  return useWorkspaceState((state) => state.tables[kind]);
}

/** A link to a missing record reads as no link. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
): RecordOf<Kind> | undefined {
  return useWorkspaceState((state) => (id ? state.tables[kind].get(id) : undefined));
}

export function useRecords<Kind extends RecordKind>(kind: Kind): readonly RecordOf<Kind>[] {
  const table = useTable(kind);
  return useMemo(() => [...table.values()], [table]);
}

/** The signed-in coach's, unless another owner is named. */
export function useOwnRecords<Kind extends RecordKind>(
  kind: Kind,
  ownerId?: string,
): readonly RecordOf<Kind>[] {
  const { uid } = useWorkspace();
  const records = useRecords(kind);
  return useMemo(
    () => records.filter((record) => record.ownerId === (ownerId ?? uid)),
    [records, ownerId, uid],
  );
}

export function useCoach(): Coach {
  const coach = useRecord('coaches', useWorkspace().uid);
  if (!coach) throw new Error('This screen needs a coach who has finished onboarding.');
  return coach;
}

/** For event handlers, which need today's records but no re-render when they change. */
export function useReadTables(): () => Tables {
  const { state } = useWorkspace();
  return useCallback(() => state.getState().tables, [state]);
}
