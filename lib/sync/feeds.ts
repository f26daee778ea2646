import { type KeyValueStore, within } from '@/lib/storage/key-value-store';
import { followContent } from '@/lib/sync/content-feed';
import type { GroupFeeds } from '@/lib/sync/group-feeds';
import { type Mirror, OWN_FEED, wholeRecords } from '@/lib/sync/mirror';
import { followOwnRecords } from '@/lib/sync/own-feeds';
import type { Server, Stop } from '@/lib/sync/ports';
import type { SavedQueries } from '@/lib/sync/saved-queries';
import type { WorkspaceState } from '@/lib/sync/workspace-state';
import { CONTENT_SCHEMAS, type ContentKind } from '@/types/content';
import { coachGroupSchema } from '@/types/group';
import { RECORD_KINDS } from '@/types/records';
import { recordPath } from '@/utils/edits/records';
import { parseEach } from '@/utils/validation';

interface Needs extends SavedQueries {
  readonly uid: string;
  readonly server: Server;
  readonly cache: KeyValueStore;
  readonly mirror: Mirror;
  readonly groupFeeds: GroupFeeds;
  publish(state: Partial<WorkspaceState>): void;
  onReach(isReached: boolean): void;
}

async function followGroups(
  { uid, groupFeeds, savedQuery, purgeQueries, publish }: Needs,
  onWhole: () => void,
): Promise<Stop[]> {
  const query = savedQuery({ path: 'coachGroups', where: [['memberIds', 'array-contains', uid]] });
  let previousOwnerIds: string[] = [];
  const onGroups = (): void => {
    const { documents } = query.result.getState();
    const groups = parseEach(coachGroupSchema, documents ?? []);
    publish({ groups });
    if (documents) onWhole();
    const joinedGroups = groups.filter(({ ownerId }) => ownerId !== uid);
    groupFeeds.follow(joinedGroups);

    const ownerIds = joinedGroups.map(({ ownerId }) => ownerId);
    for (const ownerId of previousOwnerIds) {
      if (!ownerIds.includes(ownerId)) purgeQueries(`${recordPath(ownerId, 'coaches', ownerId)}/`);
    }
    previousOwnerIds = ownerIds;
  };
  await query.restored;
  onGroups();
  return [query.result.subscribe(onGroups), query.watch(), () => groupFeeds.stop()];
}

/** Starts everything that the server pushes to this device. */
export async function startFeeds(needs: Needs): Promise<Stop[]> {
  const { uid, server, cache, mirror, publish, onReach } = needs;
  const stopProfile = server.listen(
    { path: recordPath(uid, 'coaches', uid) },
    ({ changed }) => {
      mirror.accept(OWN_FEED, wholeRecords('coaches', changed));
      publish({ hasServerAnswered: true });
      onReach(true);
    },
    () => onReach(false),
  );
  const kinds = RECORD_KINDS.filter((kind) => kind !== 'coaches');
  const awaited = new Set<string>(['groups', ...kinds]);
  const onWhole = (feed: string) => (): void => {
    if (awaited.delete(feed) && awaited.size === 0) publish({ hasEveryRecord: true });
  };
  const others = await Promise.all([
    followGroups(needs, onWhole('groups')),
    ...kinds.map((kind) =>
      followOwnRecords(server, mirror, within(cache, 'cursors'), uid, kind, onWhole(kind)),
    ),
    ...(Object.keys(CONTENT_SCHEMAS) as ContentKind[]).map((kind) =>
      followContent(server, within(cache, 'content'), kind, (items) => publish({ [kind]: items })),
    ),
  ]);
  return [stopProfile, ...others.flat()];
}
