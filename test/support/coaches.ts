import { connectAdmin } from '@/dev/servers/admin';
import { createCoach, createVisitor } from '@/dev/servers/coaches';
import { TEST_STACK } from '@/dev/servers/stacks';
import { newId } from '@/utils/ids';

/** The Admin SDK on the test emulators: `{ db, auth }`. */
export const admin = () => connectAdmin(TEST_STACK);

export const newVisitor = () => createVisitor(TEST_STACK);

/** Each test makes its own, so that tests share nothing. */
export const newCoach = (profile) => createCoach(TEST_STACK, profile);

/** Resolves to the group's id. */
export async function newGroup(owner, ...members) {
  const id = newId();
  const memberIds = [owner, ...members].map(({ uid }) => uid);
  const profiles = await Promise.all([owner, ...members].map((coach) => coach.read('coaches', coach.uid)));
  const memberNames = Object.fromEntries(profiles.map((profile) => [profile.id, profile.displayName]));
  await (
    await admin()
  ).db
    .doc(`coachGroups/${id}`)
    .set({ id, name: 'Varsity staff', ownerId: owner.uid, memberIds, memberNames });
  return id;
}
