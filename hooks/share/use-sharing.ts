import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServerDocuments } from '@/hooks/use-server-documents';
import { useWorkspace } from '@/hooks/use-workspace';
import { call, withCallTimeout } from '@/lib/firebase/call';
import { MESSAGES } from '@/constants/messages';
import { type ShareCode, shareCodeSchema, type TeamLink, teamLinkSchema } from '@/types/sharing';
import { CallError } from '@/utils/call-error';

export type SharingAction = 'create' | 'replace' | 'revoke';

export interface Sharing<Grant> {
  /** Null when nothing is shared, and undefined until that is known. */
  readonly grant: Grant | null | undefined;
  readonly busyWith: SharingAction | null;
  readonly error: CallError | null;
  run(action: SharingAction): void;
}

function useSharing<Grant>(
  stored: readonly Grant[] | undefined,
  create: (replace: boolean) => Promise<Grant>,
  revoke: (grant: Grant) => Promise<null>,
): Sharing<Grant> {
  const { sendNow } = useWorkspace();
  // Families read what the server holds, and an existing link may be sent on the moment the sheet opens.
  useEffect(() => void sendNow(), [sendNow]);

  type Request = { action: SharingAction; shown: Grant | null | undefined; storedThen: typeof stored };
  const { mutate, data, error, variables, isPending } = useMutation<Grant | null, CallError, Request>({
    async mutationFn({ action, shown }) {
      if (action === 'revoke') return shown ? revoke(shown) : null;
      if (!(await withCallTimeout(sendNow()))) throw new CallError('offline', MESSAGES.offline);
      return create(action === 'replace');
    },
  });

  // The reply can come before the listener hears of it, and stands until the listener next reports.
  const isListenerBehind = variables !== undefined && variables.storedThen === stored;
  const replied = data === undefined ? variables?.shown : data;
  const grant = isListenerBehind ? replied : stored && (stored[0] ?? null);
  return {
    grant,
    error,
    busyWith: isPending ? variables.action : null,
    run: (action) => mutate({ action, shown: grant, storedThen: stored }),
  };
}

export function useShareCode(planId: string): Sharing<ShareCode> {
  const { uid } = useWorkspace();
  const where = [
    ['createdBy', '==', uid],
    ['planId', '==', planId],
    ['active', '==', true],
  ] as const;
  return useSharing(
    useServerDocuments({ path: 'shareCodes', where }, shareCodeSchema).documents,
    (replace) => call('createShareCode', { planId, replace }),
    ({ code }) => call('revokeShareCode', { code }),
  );
}

export function useTeamLink(seasonId: string): Sharing<TeamLink> {
  const { uid } = useWorkspace();
  const where = [
    ['ownerId', '==', uid],
    ['seasonId', '==', seasonId],
  ] as const;
  return useSharing(
    useServerDocuments({ path: 'teamLinks', where }, teamLinkSchema).documents,
    (replace) => call('createTeamLink', { seasonId, replace }),
    () => call('revokeTeamLink', { seasonId }),
  );
}
