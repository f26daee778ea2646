import {
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { collectionQuery } from '@/lib/firebase/listen';
import { documentOf, isAllowed, openClub, pathOf, receipt, ROLES, SERVER_WRITTEN } from '@/test/rules/club';
import { RECORD_KINDS, SEASON_PART_KINDS, SHAREABLE_KINDS } from '@/types/records';
import { collectionPath } from '@/utils/edits/records';

const NOBODY = [];
const OWNER = ['owner'];
const GROUP = ['owner', 'member'];
const ANY_COACH = ['owner', 'member', 'removed', 'stranger'];

let club;
beforeAll(async () => {
  club = await openClub();
  await club.removeMember();
});
afterAll(() => club.close());

/** Tries one request as each of the five roles. */
async function whoMay(request) {
  const allowed = await Promise.all(ROLES.map((role) => isAllowed(request(club.as[role], role))));
  return ROLES.filter((_, index) => allowed[index]);
}

const whoGets = (path) => whoMay((db) => getDocFromServer(doc(db, path)));
const whoLists = (query) => whoMay((db) => getDocsFromServer(collectionQuery(db, query)));
const whoDeletes = (path) => whoMay((db) => deleteDoc(doc(db, path)));
const where = (filters) => Object.entries(filters).map(([field, value]) => [field, '==', value]);

describe.each(RECORD_KINDS.filter((kind) => kind !== 'coaches'))('%s', (kind) => {
  const path = collectionPath('owner', kind);
  const readers = [...SHAREABLE_KINDS, ...SEASON_PART_KINDS].includes(kind) ? GROUP : OWNER;

  test('get', async () => {
    expect(await whoGets(pathOf(kind))).toEqual(readers);
    expect(await whoGets(pathOf(kind, 'missing'))).toEqual(OWNER);
  });

  test('list', async () => {
    const shared = SEASON_PART_KINDS.includes(kind) ? { seasonId: 'season' } : { groupId: 'staff' };
    expect(await whoLists({ path, where: where(shared) })).toEqual(readers);
    expect(await whoLists({ path, updatedAfter: 1 })).toEqual(OWNER);
    expect(await whoLists({ path })).toEqual(OWNER);
  });

  test('create', async () => {
    const create = (db, id, fields) => setDoc(doc(db, pathOf(kind, id)), documentOf(kind, id, fields));
    expect(await whoMay((db, role) => create(db, `as-owner-${role}`))).toEqual(OWNER);
    expect(
      await whoMay((db, role) => create(db, `as-self-${role}`, { ownerId: role, updatedBy: role })),
    ).toEqual(OWNER);
  });

  test('update', async () => {
    const update = (db, updatedBy) =>
      updateDoc(doc(db, pathOf(kind)), { rev: 2, updatedBy, updatedAt: serverTimestamp() });
    expect(await whoMay((db) => update(db, 'owner'))).toEqual(OWNER);
    expect(await whoMay(update)).toEqual(OWNER);
  });

  test('delete', async () => expect(await whoDeletes(pathOf(kind))).toEqual(NOBODY));
});

test.each([...SHAREABLE_KINDS, 'events', 'attendance'])('%s outside the group stay private', async (kind) => {
  expect(await whoGets(pathOf(kind, 'private'))).toEqual(OWNER);
});

test("a profile is its coach's alone", async () => {
  expect(await whoGets('coaches/owner')).toEqual(OWNER);
  expect(await whoLists({ path: 'coaches' })).toEqual(NOBODY);
  expect(await whoMay((db) => setDoc(doc(db, 'coaches/owner'), documentOf('coaches')))).toEqual(OWNER);
  const newProfile = documentOf('coaches', 'member', { ownerId: 'member', updatedBy: 'member' });
  expect(await whoMay((db) => setDoc(doc(db, 'coaches/member'), newProfile))).toEqual(['member']);
  expect(await whoDeletes('coaches/owner')).toEqual(NOBODY);
});

test('a receipt is made once by its coach, and never changed', async () => {
  expect(await whoGets(pathOf('receipts'))).toEqual(OWNER);
  expect(await whoMay((db, role) => setDoc(doc(db, pathOf('receipts', role)), receipt()))).toEqual(OWNER);
  expect(await whoMay((db) => setDoc(doc(db, pathOf('receipts')), receipt()))).toEqual(NOBODY);
  expect(await whoDeletes(pathOf('receipts'))).toEqual(NOBODY);
});

describe.each([
  ['coachGroups/staff', GROUP, [['memberIds', 'array-contains', 'member']], ['member']],
  ['coaches/owner/attendance/answer', GROUP, where({ planId: 'one' }), GROUP],
  ['coaches/owner/attendance/early', GROUP, where({ planId: 'unplanned' }), GROUP],
  ['coaches/owner/attendance/privateInSharedSeason', OWNER, where({ seasonId: 'season' }), OWNER],
  ['coaches/owner/attendance/private', OWNER, where({ planId: 'private' }), OWNER],
  ['coaches/owner/aiUsage/2027-03-12', OWNER, [], OWNER],
  ['coaches/owner/calendarFeeds/season', OWNER, [], OWNER],
  ['invites/ABCDEFGH', OWNER, where({ ownerId: 'owner', groupId: 'staff' }), OWNER],
  ['shareCodes/ABCDEF', OWNER, where({ createdBy: 'owner', planId: 'one', active: true }), OWNER],
  ['teamLinks/token', OWNER, where({ ownerId: 'owner', seasonId: 'season' }), OWNER],
  ['magicLinks/hash', NOBODY, [], NOBODY],
  ['rateLimits/hash', NOBODY, [], NOBODY],
  ['signInCutoffs/owner', NOBODY, [], NOBODY],
  ['courses/course', ANY_COACH, [], ANY_COACH],
  ['starterDrills/drill', ANY_COACH, [], ANY_COACH],
  ['contentVersions/courses', ANY_COACH, [], ANY_COACH],
])('%s', (path, getters, filters, listers) => {
  const collection = path.slice(0, path.lastIndexOf('/'));

  test('get and list', async () => {
    expect(await whoGets(path)).toEqual(getters);
    expect(await whoLists({ path: collection, where: filters })).toEqual(listers);
  });

  test('only the server writes it', async () => {
    expect(await whoMay((db) => setDoc(doc(db, collection, 'new'), SERVER_WRITTEN[path]))).toEqual(NOBODY);
    expect(await whoMay((db) => updateDoc(doc(db, path), SERVER_WRITTEN[path]))).toEqual(NOBODY);
    expect(await whoDeletes(path)).toEqual(NOBODY);
  });
});

test.each([
  ['unplanned', GROUP],
  ['privateInSharedSeason', OWNER],
])(
  "a filter on a shared seasonId doesn't change who lists the attendance of %s",
  async (planId, expected) => {
    const path = collectionPath('owner', 'attendance');
    expect(await whoLists({ path, where: where({ planId, seasonId: 'season' }) })).toEqual(expected);
  },
);

test('only the owner lists every answer, as the export does', async () => {
  expect(await whoLists({ path: collectionPath('owner', 'attendance') })).toEqual(OWNER);
});

test.each(['coachGroups', 'invites', 'shareCodes', 'teamLinks'])('nobody lists all %s', async (path) => {
  expect(await whoLists({ path })).toEqual(NOBODY);
});
