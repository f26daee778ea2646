import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveFile } from '@/hooks/files';
import { showError } from '@/hooks/notices';
import { useWorkspace } from '@/hooks/use-workspace';
import { fetchAttendance } from '@/lib/account/fetch-attendance';
import { connectServer } from '@/lib/firebase/server';
import type { Workspace } from '@/lib/sync/workspace';
import { buildExport } from '@/utils/account/build-export';
import { localDate } from '@/utils/wall-clock';

type Scope = 'everything' | 'thisDevice';

/** Only 'saved' writes a file. */
type Outcome = 'saved' | 'recordsMissing' | 'serverUnreachable';

async function exportAccount({ uid, state }: Workspace, scope: Scope): Promise<Outcome> {
  const isOnline = (): boolean => state.getState().isOnline;
  const attendance = scope === 'everything' ? await fetchAttendance(connectServer(uid), uid, isOnline) : null;
  // Read after the wait, so that what has synced meanwhile is included.
  const { hasEveryRecord, tables, groups, refused } = state.getState();
  if (!hasEveryRecord) return 'recordsMissing';
  if (scope === 'everything' && !attendance) return 'serverUnreachable';

  const data = buildExport(
    uid,
    tables,
    { attendance, coachGroups: groups, refusedEdits: refused },
    new Date(),
  );
  await saveFile(`drillwright-${localDate()}`, 'json', 'application/json', JSON.stringify(data));
  return 'saved';
}

export function useExport(): UseMutationResult<Outcome, Error, Scope> {
  const workspace = useWorkspace();
  return useMutation({
    mutationFn: (scope: Scope) => exportAccount(workspace, scope),
    onError: ({ message }) => showError(`Couldn't save the file: ${message}`),
  });
}
