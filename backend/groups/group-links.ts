import type { Firestore, Query } from 'firebase-admin/firestore';
import { groupsOf } from '@/backend/groups/membership';
import { queryRecords, readRecords } from '@/backend/records';
import { type CoachGroup, coachGroupSchema } from '@/types/group';
import type { AnyRecord, KindedRecord, RecordKind } from '@/types/records';
import { recordKey } from '@/utils/edits/records';
import { linkedDrillIds } from '@/utils/plan/blocks';
import { parseEach } from '@/utils/validation';

const kinded = (kind: RecordKind, records: AnyRecord[]): KindedRecord[] =>
  records.map((record) => ({ kind, record }));

/** What the group's plans and seasons link to that its members can't read for themselves. */
export async function readGroupLinks(db: Firestore, { id, ownerId }: CoachGroup): Promise<KindedRecord[]> {
  const shared = (query: Query): Query => query.where('groupId', '==', id);
  const [plans, seasons] = await Promise.all([
    queryRecords(db, ownerId, 'plans', shared),
    queryRecords(db, ownerId, 'seasons', shared),
  ]);
  const events = await Promise.all(
    seasons.map((season) =>
      queryRecords(db, ownerId, 'events', (query) => query.where('seasonId', '==', season.id)),
    ),
  );
  const [locations, rosterGroups, drills] = await Promise.all([
    readRecords(
      db,
      ownerId,
      'locations',
      [...plans, ...events.flat()].map(({ locationId }) => locationId),
    ),
    readRecords(
      db,
      ownerId,
      'rosterGroups',
      [...plans, ...seasons].flatMap(({ rosterGroupIds }) => rosterGroupIds),
    ),
    readRecords(db, ownerId, 'drills', plans.flatMap(linkedDrillIds)),
  ]);
  const athletes = await readRecords(
    db,
    ownerId,
    'athletes',
    rosterGroups.flatMap(({ athleteIds }) => athleteIds),
  );
  return [
    ...kinded('locations', locations),
    ...kinded('rosterGroups', rosterGroups),
    ...kinded('athletes', athletes),
    ...kinded(
      'drills',
      drills.filter((drill) => drill.groupId !== id),
    ),
  ];
}

async function readGroupLinkKeys(db: Firestore, memberId: string, ownerId: string): Promise<Set<string>> {
  const { docs } = await groupsOf(db, memberId).get();
  const groups = parseEach(
    coachGroupSchema,
    docs.map((snapshot) => snapshot.data()),
  );
  const links = await Promise.all(
    groups.filter((group) => group.ownerId === ownerId).map((group) => readGroupLinks(db, group)),
  );
  return new Set(links.flat().map(({ kind, record }) => recordKey(kind, record.id)));
}

/** The returned function queries each owner's groups at most once. */
export function createGroupLinkReader(
  db: Firestore,
  memberId: string,
): (ownerId: string) => Promise<Set<string>> {
  const keysByOwner = new Map<string, Promise<Set<string>>>();
  return (ownerId) => {
    if (!keysByOwner.has(ownerId)) keysByOwner.set(ownerId, readGroupLinkKeys(db, memberId, ownerId));
    return keysByOwner.get(ownerId)!;
  };
}
