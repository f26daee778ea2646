import { expect, test } from 'vitest';
import { deleteAccount } from '@/backend/account/delete-account';
import { requestMagicLink } from '@/backend/account/magic-links';
import { endSignInsBefore, lockForDeletion } from '@/backend/account/sign-in-cutoff';
import { MESSAGES } from '@/constants/messages';
import { idTokenFor } from '@/dev/servers/call';
import { TEST_STACK } from '@/dev/servers/stacks';
import { accountContext, profileStatus } from '@/test/functions/account-context';
import { admin, newCoach, newGroup, newVisitor } from '@/test/support/coaches';
import { make } from '@/test/support/records';
import { RECORD_KINDS } from '@/types/records';

/** A coach with one of everything, who owns one group and assists in another. */
async function establishedCoach() {
  const [coach, colleague] = await Promise.all([newCoach(), newCoach()]);
  const kinds = RECORD_KINDS.filter((kind) => !['coaches', 'plans', 'rosterGroups'].includes(kind));
  await coach.seed(
    kinds.map((kind) => make(kind, 'one')),
    make('rosterGroups', 'one', { athleteIds: ['one'] }),
    make('plans', 'one', { rosterGroupIds: ['one'], groupId: await newGroup(coach, colleague) }),
  );
  const colleaguesGroup = await newGroup(colleague, coach);
  await colleague.seed(make('plans', 'theirs', { groupId: colleaguesGroup }));
  await coach.edit(make('locations', 'two'));
  await coach.call('createGroup', { name: 'With an invite' });
  await coach.call('createTeamLink', { seasonId: 'one' });
  const { code } = await coach.call('createShareCode', { planId: 'one' });
  await newVisitor().call('setAttendance', { code, athleteId: 'one', state: 'in' });
  await requestMagicLink(
    { email: coach.email, purpose: 'signIn' },
    await accountContext({ mailer: { send: async () => {} } }),
  );
  return { coach, colleague, colleaguesGroup, code };
}

/** Searches every top-level collection, so that one added later is covered too. */
async function tracesOf({ uid, email }) {
  const { db } = await admin();
  const collections = [
    ...(await db.listCollections()),
    ...(await db.doc(`coaches/${uid}`).listCollections()),
  ];
  const found = await Promise.all(
    collections
      .filter(({ id }) => !['courses', 'starterDrills'].includes(id))
      .map((collection) => collection.get()),
  );
  return found
    .flatMap(({ docs }) => docs)
    .filter((document) =>
      [uid, email].some((name) => `${document.ref.path} ${JSON.stringify(document.data())}`.includes(name)),
    )
    .map(({ ref }) => ref.path);
}

test('deleting an account leaves only an expiring lock, and ends its codes', async () => {
  const { db, auth } = await admin();
  const { coach, colleague, colleaguesGroup, code } = await establishedCoach();
  expect((await tracesOf(coach)).map((path) => path.split('/').at(-2))).toEqual(
    expect.arrayContaining([
      ...RECORD_KINDS,
      'attendance',
      'receipts',
      'coachGroups',
      'invites',
      'shareCodes',
      'teamLinks',
      'magicLinks',
    ]),
  );

  await coach.call('deleteAccount', { coachId: coach.uid });

  await expect(coach.edit(make('locations', 'late'))).rejects.toMatchObject({ reason: 'signedOut' });
  expect(await profileStatus(coach)).toBe(403);
  expect(await tracesOf(coach)).toEqual([`signInCutoffs/${coach.uid}`]);
  expect((await db.doc(`signInCutoffs/${coach.uid}`).get()).get('expiresAt').toMillis()).toBeGreaterThan(
    Date.now() + 3_600_000,
  );
  await expect(auth.getUser(coach.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  await expect(newVisitor().call('getSharedPlan', { code })).rejects.toThrow(MESSAGES.noLongerShared);
  expect((await db.doc(`coachGroups/${colleaguesGroup}`).get()).get('memberIds')).toEqual([colleague.uid]);
  expect(await colleague.list('plans')).toMatchObject([{ id: 'theirs', groupId: colleaguesGroup }]);

  // The first answer may have been lost on the way.
  await expect(coach.call('deleteAccount', { coachId: coach.uid })).resolves.toBeNull();
});

test('an interrupted deletion shuts out every device, and finishes when repeated', async () => {
  const { coach } = await establishedCoach();
  expect(await coach.call('getAccountStatus', {})).toEqual({ isBeingDeleted: false });
  const db = Object.assign(Object.create((await admin()).db), {
    recursiveDelete: () => Promise.reject(new Error('interrupted')),
  });
  const context = await accountContext({ db, uid: coach.uid, signedInAt: Date.now() });
  await expect(deleteAccount({ coachId: coach.uid }, context)).rejects.toThrow('interrupted');

  await expect(coach.edit(make('locations', 'late'))).rejects.toThrow('This account is being deleted.');
  const laterSignIn = await idTokenFor(TEST_STACK, coach.email, coach.password);
  expect(await profileStatus({ uid: coach.uid, idToken: laterSignIn })).toBe(403);
  expect(await coach.call('getAccountStatus', {})).toEqual({ isBeingDeleted: true });

  await coach.call('deleteAccount', { coachId: coach.uid });
  expect(await tracesOf(coach)).toEqual([`signInCutoffs/${coach.uid}`]);
});

test('nothing is deleted for a visitor, another account, an old sign-in or one that has been ended', async () => {
  const [coach, other] = await Promise.all([newCoach(), newCoach()]);
  const input = { coachId: coach.uid };
  await expect(newVisitor().call('deleteAccount', input)).rejects.toMatchObject({ reason: 'signedOut' });
  await expect(other.call('deleteAccount', input)).rejects.toThrow(/another account/);
  const context = await accountContext({ uid: coach.uid, signedInAt: Date.now() - 301_000 });
  await expect(deleteAccount(input, context)).rejects.toMatchObject({ details: { reason: 'denied' } });
  expect([await profileStatus(coach), await profileStatus(other)]).toEqual([200, 200]);

  await endSignInsBefore(context, coach.uid, Date.now() / 1000 + 1);
  await lockForDeletion(context.db, coach.uid);
  await expect(coach.call('deleteAccount', input)).rejects.toThrow('Sign in again to continue.');
  expect(await coach.read('coaches', coach.uid)).toBeDefined();
});
