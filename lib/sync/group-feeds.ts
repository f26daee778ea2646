import { type Mirror, OWN_FEED, wholeRecords } from '@/lib/sync/mirror';
import type { Server, ServerQuery, Stop } from '@/lib/sync/ports';
import type { CoachGroup } from '@/types/group';
import { type Plan, type RecordKind, SEASON_PART_KINDS, SHAREABLE_KINDS } from '@/types/records';
import { backoffMs } from '@/utils/async';
import { collectionPath, recordKey } from '@/utils/edits/records';
import { linkedDrillIds } from '@/utils/plan/blocks';

const SETTLE_MS = 150;

interface Feed {
  readonly name: string;
  readonly group: CoachGroup;
  readonly kind: RecordKind;
  readonly where: ServerQuery['where'];
}

const linksFeed = (groupId: string): string => `${groupId}:links`;

/** Follows what other coaches share with this one, and purges it from the mirror when they stop. */
export class GroupFeeds {
  private groups: readonly CoachGroup[] = [];
  private readonly listeners = new Map<string, Stop>();
  private readonly linkTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly fetchedLinks = new Map<string, string>();

  constructor(
    private readonly server: Server,
    private readonly mirror: Mirror,
  ) {}

  follow(groups: readonly CoachGroup[]): void {
    this.groups = groups;
    const feeds = groups.flatMap((group) => this.feedsOf(group));
    const wanted = new Set([
      OWN_FEED,
      ...groups.map(({ id }) => linksFeed(id)),
      ...feeds.map(({ name }) => name),
    ]);
    for (const name of new Set([
      ...this.listeners.keys(),
      ...this.fetchedLinks.keys(),
      ...this.mirror.feedNames(),
    ])) {
      if (wanted.has(name)) continue;
      this.listeners.get(name)?.();
      this.listeners.delete(name);
      this.fetchedLinks.delete(name);
      this.mirror.retain(name, []);
    }
    for (const feed of feeds) {
      if (!this.listeners.has(feed.name)) this.listeners.set(feed.name, this.listen(feed));
    }
  }

  /** Nothing tells a member when the owner edits a linked roster or location, so screens ask on opening. */
  refreshLinks(groupId: string, failures: number = 0): void {
    const isFollowed = (): boolean => this.groups.some(({ id }) => id === groupId);
    if (!isFollowed()) return;
    const fetchLinks = async (): Promise<void> => {
      const links = await this.server
        .groupLinks(groupId)
        .catch(() => this.refreshLinks(groupId, failures + 1));
      // A slow answer must not purge what a later one has brought.
      if (!links || !isFollowed() || this.linkTimers.get(groupId) !== timer) return;
      this.mirror.accept(linksFeed(groupId), links);
      this.mirror.retain(
        linksFeed(groupId),
        links.map(({ kind, record }) => recordKey(kind, record.id)),
      );
    };
    clearTimeout(this.linkTimers.get(groupId));
    const timer = setTimeout(fetchLinks, failures > 0 ? backoffMs(failures) : SETTLE_MS);
    this.linkTimers.set(groupId, timer);
  }

  stop(): void {
    this.groups = [];
    this.listeners.forEach((stop) => stop());
    this.linkTimers.forEach((timer) => clearTimeout(timer));
  }

  /** One query per group and per season, since the rules look membership up through each. */
  private feedsOf(group: CoachGroup): Feed[] {
    const feed = (kind: RecordKind, field: string, id: string): Feed => ({
      name: `${group.id}:${kind}:${id}`,
      group,
      kind,
      where: [[field, '==', id]],
    });
    const seasons = this.mirror.records(feed('seasons', 'groupId', group.id).name, 'seasons');
    return [
      ...SHAREABLE_KINDS.map((kind) => feed(kind, 'groupId', group.id)),
      ...seasons.flatMap((season) => SEASON_PART_KINDS.map((kind) => feed(kind, 'seasonId', season.id))),
    ];
  }

  private listen({ name, group, kind, where }: Feed): Stop {
    return this.server.listen({ path: collectionPath(group.ownerId, kind), where }, ({ changed, ids }) => {
      this.mirror.accept(name, wholeRecords(kind, changed));
      this.mirror.retain(
        name,
        ids.map((id) => recordKey(kind, id)),
      );
      if (kind === 'seasons') this.follow(this.groups);

      const links = this.linkedIds(group);
      if (links !== this.fetchedLinks.get(linksFeed(group.id))) this.refreshLinks(group.id);
      this.fetchedLinks.set(linksFeed(group.id), links);
    });
  }

  /** What the group's records link to, apart from the drills that arrive by themselves. */
  private linkedIds(group: CoachGroup): string {
    const shared = this.feedsOf(group).flatMap(({ name, kind }) => this.mirror.records(name, kind));
    const ids = new Set(
      shared.flatMap((record) => [
        record.locationId,
        ...((record.rosterGroupIds ?? []) as string[]),
        ...('blocks' in record ? linkedDrillIds(record as Plan) : []),
      ]),
    );
    shared.forEach(({ id }) => ids.delete(id));
    return [...ids].filter(Boolean).sort().join();
  }
}
