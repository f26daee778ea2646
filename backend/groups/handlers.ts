import type { Transaction } from 'firebase-admin/firestore';
import { findByCode } from '@/backend/codes';
import type { CoachContext, Handlers } from '@/backend/context';
import { readGroupLinks } from '@/backend/groups/group-links';
import {
  deleteGroup,
  groupsOf,
  memberName,
  removeMember,
  replaceInvite,
  requireMember,
} from '@/backend/groups/membership';
import { refuse } from '@/backend/refuse';
import { LIMITS } from '@/constants/limits';
import type { groupCallables } from '@/types/callables/groups';
import { type CoachGroup, coachGroupSchema } from '@/types/group';
import { INVITE_CODE_LENGTH } from '@/utils/codes';

async function callersGroup({ db, uid }: CoachContext, groupId: string): Promise<CoachGroup> {
  return requireMember((await db.doc(`coachGroups/${groupId}`).get()).data(), uid);
}

async function requireRoomForGroup({ db, uid }: CoachContext, transaction: Transaction): Promise<void> {
  const { size: groupCount } = await transaction.get(groupsOf(db, uid).select());
  if (groupCount >= LIMITS.groupsPerCoach)
    refuse('limit', `A coach can be in at most ${LIMITS.groupsPerCoach} groups.`);
}

export const groupHandlers: Handlers<typeof groupCallables> = {
  async createGroup({ name }, context) {
    const { db, uid } = context;
    const reference = db.collection('coachGroups').doc();
    const memberNames = { [uid]: await memberName(db, uid) };
    const group: CoachGroup = {
      id: reference.id,
      name: name.trim(),
      ownerId: uid,
      memberIds: [uid],
      memberNames,
    };
    await db.runTransaction(async (transaction) => {
      await requireRoomForGroup(context, transaction);
      await replaceInvite(db, transaction, group);
      transaction.create(reference, group);
    });
    return { groupId: group.id };
  },

  async joinGroup({ inviteCode }, context) {
    const { db, uid } = context;
    const invite = await findByCode(context, db.collection('invites'), inviteCode, INVITE_CODE_LENGTH);
    const reference = db.doc(`coachGroups/${invite.get('groupId')}`);
    const name = await memberName(db, uid);
    await db.runTransaction(async (transaction) => {
      const [currentInvite, stored] = await transaction.getAll(invite.ref, reference);
      const group = coachGroupSchema.safeParse(stored?.data()).data;
      if (!currentInvite?.exists || !group)
        refuse('ended', 'That code has just been replaced. Ask for the new one.');
      if (group.memberIds.includes(uid)) return;
      await requireRoomForGroup(context, transaction);
      if (group.memberIds.length >= LIMITS.coachesPerGroup) {
        refuse('limit', `A group holds at most ${LIMITS.coachesPerGroup} coaches.`);
      }
      transaction.update(reference, {
        memberIds: [...group.memberIds, uid],
        memberNames: { ...group.memberNames, [uid]: name },
      });
    });
    return { groupId: reference.id };
  },

  async removeMember({ groupId, memberId }, { db, uid }) {
    await removeMember(db, uid, groupId, memberId);
    return null;
  },

  async deleteGroup({ groupId }, context) {
    const group = await callersGroup(context, groupId);
    if (group.ownerId !== context.uid) refuse('denied', "Only the group's owner can delete it.");
    await deleteGroup(context.db, group);
    return null;
  },

  async getGroupLinks({ groupId }, context) {
    return readGroupLinks(context.db, await callersGroup(context, groupId));
  },
};
