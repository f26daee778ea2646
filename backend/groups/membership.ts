import { FieldPath, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';
import { randomCode, unusedCode } from '@/backend/codes';
import type { CoachContext } from '@/backend/context';
import { deleteAll, drainQuery, nextRevision, readRecord } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import { titleSchema } from '@/types/fields';
import { type CoachGroup, coachGroupSchema } from '@/types/group';
import { SHAREABLE_KINDS } from '@/types/records';
import { INVITE_CODE_LENGTH } from '@/utils/codes';
import { coachName } from '@/utils/coach-name';
import { collectionPath } from '@/utils/edits/records';
import type { Home } from '@/utils/plan/link-drill';

export function groupsOf(db: Firestore, uid: string): Query {
  return db.collection('coachGroups').where('memberIds', 'array-contains', uid);
}

const invitesTo = (db: Firestore, groupId: string): Query =>
  db.collection('invites').where('groupId', '==', groupId);

export async function memberName(db: Firestore, uid: string): Promise<string> {
  const coach = await readRecord(db, uid, 'coaches', uid);
  // An overlong name would make the group fail `coachGroupSchema`, and its owner could no longer manage it.
  return titleSchema.safeParse(coach && coachName(coach)).data ?? 'Coach';
}

export async function refreshMemberName(db: Firestore, uid: string): Promise<void> {
  const name = await memberName(db, uid);
  await db.runTransaction(async (transaction) => {
    const groups = await transaction.get(groupsOf(db, uid));
    groups.forEach(({ ref }) => transaction.update(ref, new FieldPath('memberNames', uid), name));
  });
}

export function requireMember(stored: unknown, uid: string): CoachGroup {
  const group = coachGroupSchema.safeParse(stored).data;
  return group?.memberIds.includes(uid) ? group : refuse('denied', "You're not in this coach group.");
}

/** Whether the caller owns this plan, drill or season, or is in the group that it is shared with. */
export async function mayRead({ db, uid }: CoachContext, record: Home | undefined): Promise<boolean> {
  if (!record?.groupId || record.ownerId === uid) return record?.ownerId === uid;
  const group = coachGroupSchema.safeParse((await db.doc(`coachGroups/${record.groupId}`).get()).data()).data;
  return group?.ownerId === record.ownerId && group.memberIds.includes(uid);
}

/** Gives the group a new invite code and ends any other. It reads, so it comes before other writes. */
export async function replaceInvite(
  db: Firestore,
  transaction: Transaction,
  group: CoachGroup,
): Promise<void> {
  const earlier = await transaction.get(invitesTo(db, group.id));
  const inviteCode = await unusedCode(transaction, db.collection('invites'), () =>
    randomCode(INVITE_CODE_LENGTH),
  );
  earlier.forEach(({ ref }) => transaction.delete(ref));
  transaction.create(db.doc(`invites/${inviteCode}`), {
    inviteCode,
    groupId: group.id,
    ownerId: group.ownerId,
  });
}

/** The invite code changes with it, or the removed coach could walk straight back in. */
export function removeMember(
  db: Firestore,
  actorId: string,
  groupId: string,
  memberId: string,
): Promise<void> {
  const reference = db.doc(`coachGroups/${groupId}`);
  return db.runTransaction(async (transaction) => {
    const group = requireMember((await transaction.get(reference)).data(), actorId);
    if (actorId !== group.ownerId && actorId !== memberId)
      refuse('denied', "Only the group's owner can remove a coach.");
    if (memberId === group.ownerId) refuse('denied', "The owner can't leave a group, only delete it.");
    if (!group.memberIds.includes(memberId)) return;

    await replaceInvite(db, transaction, group);
    const { [memberId]: _removed, ...memberNames } = group.memberNames;
    transaction.update(reference, {
      memberIds: group.memberIds.filter((id) => id !== memberId),
      memberNames,
    });
  });
}

/** Its content stays with the owner. The group goes last, so that an interrupted run can be repeated. */
export async function deleteGroup(
  db: Firestore,
  { id, ownerId }: Pick<CoachGroup, 'id' | 'ownerId'>,
): Promise<void> {
  await deleteAll(invitesTo(db, id));
  await db.doc(`coachGroups/${id}`).update({ memberIds: [ownerId] });
  for (const kind of SHAREABLE_KINDS) {
    await drainQuery(
      db.collection(collectionPath(ownerId, kind)).where('groupId', '==', id),
      (batch, { ref, updateTime }) =>
        batch.update(ref, { groupId: null, ...nextRevision(ownerId) }, { lastUpdateTime: updateTime }),
    );
  }
  await db.doc(`coachGroups/${id}`).delete();
}
