import { connectAdmin, seedRecords } from '@/dev/servers/admin';
import { callFunction, idTokenFor } from '@/dev/servers/call';
import { TEST_STACK } from '@/dev/servers/stacks';
import { createRecord } from '@/utils/edits/changes';
import { collectionPath, recordPath } from '@/utils/edits/records';
import { newId } from '@/utils/ids';

let connection;

/** The Admin SDK on the test emulators: `{ db, auth }`. */
export const admin = () => (connection ??= connectAdmin(TEST_STACK));

/** Someone with no account, at a network address of their own. */
export function newVisitor() {
  const address = `visitor-${newId()}`;
  return { address, call: (name, input) => callFunction(TEST_STACK, name, input, { address }) };
}

/** A fresh account that has finished onboarding, so that tests share nothing. */
export async function newCoach(profile = {}) {
  const { db, auth } = await admin();
  const [uid, password] = [newId(), newId()];
  const email = `${uid.toLowerCase()}@example.test`;
  await auth.createUser({ uid, email, password });
  const fields = {
    email,
    displayName: 'Sam Rivera',
    sport: 'Basketball',
    defaultAgeGroup: 'U14',
    createdAt: Date.now(),
    ...profile,
  };
  await seedRecords(db, uid, [createRecord('coaches', uid, fields)]);
  const idToken = await idTokenFor(TEST_STACK, email, password);
  const call = (name, input) => callFunction(TEST_STACK, name, input, { idToken, address: uid });

  return {
    uid,
    email,
    password,
    idToken,
    call,
    /** Takes `createRecord` changes, and writes them straight to Firestore. */
    seed: (...creations) => seedRecords(db, uid, creations.flat()),
    /** Sends one edit through the server, and resolves to its outcome. */
    edit: async (changes, ownerId = uid) =>
      (
        await call('commitEdits', {
          coachId: uid,
          edits: [{ id: newId(), ownerId, changes: [changes].flat() }],
        })
      )[0],
    read: async (collection, id) => (await db.doc(recordPath(uid, collection, id)).get()).data(),
    list: async (collection) =>
      (await db.collection(collectionPath(uid, collection)).get()).docs
        .map((found) => found.data())
        .filter(({ deleted }) => !deleted),
  };
}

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
