import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { CoachContext } from '@/backend/context';
import { deleteAll, drainQuery, nextRevision, readRecord, readRecords } from '@/backend/records';
import type { RecordChange } from '@/types/edit';
import { type CascadingKind, FIELD_SCHEMAS, SEASON_PART_KINDS } from '@/types/records';
import { cascades } from '@/utils/edits/changes';
import { collectionPath } from '@/utils/edits/records';
import { movesPlanToSeason } from '@/utils/team/practice';

type Cascade = (db: Firestore, ownerId: string, id: string) => Promise<unknown>;

/** A practice and its plan share an id, and its answers are kept while either is. */
const dropUnusedAttendance: Cascade = async (db, ownerId, id) => {
  const holders = await Promise.all([
    readRecord(db, ownerId, 'plans', id),
    readRecord(db, ownerId, 'events', id),
  ]);
  if (holders.some(Boolean)) return;
  await deleteAll(db.collection(collectionPath(ownerId, 'attendance')).where('planId', '==', id));
};

/** An answer names its season, which decides whose totals it counts in. */
const moveAttendance: Cascade = async (db, ownerId, id) => {
  const plan = await readRecord(db, ownerId, 'plans', id);
  if (!plan) return;
  await db.runTransaction(async (transaction) => {
    const answers = await transaction.get(
      db.collection(collectionPath(ownerId, 'attendance')).where('planId', '==', id),
    );
    answers.forEach(({ ref }) => transaction.update(ref, { seasonId: plan.seasonId }));
  });
};

const clearAthlete: Cascade = (db, ownerId, id) =>
  Promise.all([
    deleteAll(db.collection(collectionPath(ownerId, 'attendance')).where('athleteId', '==', id)),
    drainQuery(
      db.collection(collectionPath(ownerId, 'rosterGroups')).where('athleteIds', 'array-contains', id),
      (batch, { ref }) =>
        batch.update(ref, { athleteIds: FieldValue.arrayRemove(id), ...nextRevision(ownerId) }),
    ),
  ]);

const clearSeason: Cascade = async (db, ownerId, seasonId) => {
  const inSeason = (collection: Parameters<typeof collectionPath>[1]) =>
    db.collection(collectionPath(ownerId, collection)).where('seasonId', '==', seasonId);

  await deleteAll(
    db.collection('teamLinks').where('ownerId', '==', ownerId).where('seasonId', '==', seasonId),
  );
  await drainQuery(inSeason('plans'), (batch, { ref, updateTime }) =>
    batch.update(ref, { seasonId: null, ...nextRevision(ownerId) }, { lastUpdateTime: updateTime }),
  );
  for (const kind of SEASON_PART_KINDS) {
    const stripped = Object.fromEntries(
      Object.keys(FIELD_SCHEMAS[kind].shape).map((field) => [field, FieldValue.delete()]),
    );
    await drainQuery(inSeason(kind), (batch, { ref }) =>
      batch.update(ref, { ...stripped, deleted: true, ...nextRevision(ownerId) }),
    );
  }

  const answers = await inSeason('attendance').select('planId').get();
  const plans = await readRecords(
    db,
    ownerId,
    'plans',
    answers.docs.map((answer) => answer.get('planId')),
  );
  const planned = new Set(plans.map((plan) => plan.id));
  await drainQuery(inSeason('attendance'), (batch, answer) =>
    planned.has(answer.get('planId'))
      ? batch.update(answer.ref, { seasonId: null }, { lastUpdateTime: answer.updateTime })
      : batch.delete(answer.ref),
  );
};

const CASCADES: Record<CascadingKind, Cascade> = {
  plans: (db, ownerId, id) => {
    const codes = db.collection('shareCodes').where('createdBy', '==', ownerId).where('planId', '==', id);
    return Promise.all([
      drainQuery(codes.where('active', '==', true), (batch, { ref }) => batch.update(ref, { active: false })),
      dropUnusedAttendance(db, ownerId, id),
    ]);
  },
  athletes: clearAthlete,
  events: dropUnusedAttendance,
  seasons: clearSeason,
};

/** Brings along what depends on an applied change. It is safe to repeat, and spares a record that has been restored. */
export async function cascade(
  { db, uid }: CoachContext,
  ownerId: string,
  change: RecordChange,
): Promise<void> {
  if (movesPlanToSeason(change)) await moveAttendance(db, ownerId, change.id);
  // An edit whose id has a receipt skips authorization, so ownership is checked here.
  if (ownerId !== uid) return;
  if (cascades(change) && !(await readRecord(db, ownerId, change.kind, change.id))) {
    await CASCADES[change.kind](db, ownerId, change.id);
  }
}
