import { useServerDocuments } from '@/hooks/use-server-documents';
import { type CoachGroup, inviteSchema } from '@/types/group';

/** For the group's owner. It follows the server, which replaces the code whenever a coach goes. */
export function useInviteCode({ id, ownerId }: CoachGroup): string | undefined {
  const where = [
    ['ownerId', '==', ownerId],
    ['groupId', '==', id],
  ] as const;
  return useServerDocuments({ path: 'invites', where }, inviteSchema).documents?.[0]?.inviteCode;
}
