import { doc, getDocFromServer, onSnapshot, setDoc } from 'firebase/firestore';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { LIMITS } from '@/constants/limits';
import { commitDirectly } from '@/lib/firebase/commit-directly';
import { collectionQuery } from '@/lib/firebase/listen';
import { documentOf, isAllowed, openClub, pathOf } from '@/test/rules/club';
import { blocksOf, make } from '@/test/support/records';
import { envelopeSchema } from '@/types/records';
import { updateRecord } from '@/utils/edits/changes';

let club;
beforeAll(async () => {
  club = await openClub();
});
afterAll(() => club.close());

const ownerWrites = (path, data) => isAllowed(setDoc(doc(club.as.owner, path), data));
const blocks = (count) => blocksOf(...Array(count).fill({}));

function tombstone(id) {
  const whole = documentOf('drills', id, { deleted: true });
  return Object.fromEntries(Object.keys(envelopeSchema.shape).map((field) => [field, whole[field]]));
}

test.each([
  ['ownerId', 'owner', 'stranger'],
  ['updatedBy', 'owner', 'member'],
  ['id', 'one', 'two'],
  ['groupId', 'staff', 'rivals'],
  ['groupId', null, 'missing'],
  ['seasonId', 'season', 'missing'],
  ['title', 'é'.repeat(LIMITS.titleLength), 'é'.repeat(LIMITS.titleLength + 1)],
  ['teamNote', 'x'.repeat(LIMITS.noteLength), 'x'.repeat(LIMITS.noteLength + 1)],
  ['blocks', blocks(LIMITS.blocksPerPlan), blocks(LIMITS.blocksPerPlan + 1)],
  ['status', 'ready', 'paid'],
])("a plan's %s is pinned", async (field, allowed, denied) => {
  expect(await ownerWrites(pathOf('plans'), documentOf('plans', 'one', { [field]: denied }))).toBe(false);
  expect(await ownerWrites(pathOf('plans'), documentOf('plans', 'one', { [field]: allowed }))).toBe(true);
});

test.each([{ updatedAt: new Date(2100, 0) }, { aiRequestsLeft: 1000 }, { role: 'admin' }])(
  'a profile refuses %o',
  async (fields) => {
    expect(await ownerWrites('coaches/owner', documentOf('coaches', 'owner', fields))).toBe(false);
    expect(await ownerWrites('coaches/owner', documentOf('coaches'))).toBe(true);
  },
);

test("a coach can't reset their own AI counter, even with a valid envelope", async () => {
  expect(await ownerWrites(pathOf('aiUsage', '2027-03-12'), { count: 0 })).toBe(false);
  expect(await ownerWrites(pathOf('aiUsage', '2027-03-12'), tombstone('2027-03-12'))).toBe(false);
  expect(await ownerWrites(pathOf('drills', '2027-03-12'), tombstone('2027-03-12'))).toBe(true);
});

test('a tombstone is stripped, and a plan gets one only from the server', async () => {
  expect(await ownerWrites(pathOf('drills'), documentOf('drills', 'one', { deleted: true }))).toBe(false);
  expect(await ownerWrites(pathOf('plans'), tombstone('one'))).toBe(false);
  expect(await ownerWrites(pathOf('drills'), tombstone('one'))).toBe(true);
});

test("the app's own commit passes, with a season and its event in one edit", async () => {
  const changes = [
    make('seasons', 'fall', { groupId: 'staff' }),
    make('events', 'opener', { seasonId: 'fall' }),
  ];
  const edits = [
    { id: 'edit1', ownerId: 'owner', changes },
    { id: 'edit2', ownerId: 'owner', changes: [updateRecord('events', 'opener', { cancelled: true })] },
  ];
  expect(await commitDirectly(club.as.owner, 'owner', edits)).toEqual([
    { editId: 'edit1', revs: { 'seasons/fall': 1, 'events/opener': 1 } },
    { editId: 'edit2', revs: { 'events/opener': 2 } },
  ]);
});

test('a sign-in from before the cutoff reads and writes nothing', async () => {
  for (const [authTime, expected] of [
    [999, false],
    [1000, true],
  ]) {
    const location = doc(club.signedInAs('owner', authTime), pathOf('locations'));
    expect(await isAllowed(getDocFromServer(location))).toBe(expected);
    expect(await isAllowed(setDoc(location, documentOf('locations')))).toBe(expected);
  }
});

test("a removed member's open listener gets nothing more", async () => {
  await club.seed({ [pathOf('plans')]: documentOf('plans', 'one', { title: 'Before' }) });
  const titles = new Set();
  const onError = vi.fn();
  const shared = collectionQuery(club.as.removed, {
    path: 'coaches/owner/plans',
    where: [['groupId', '==', 'staff']],
  });
  onSnapshot(shared, ({ docs }) => docs.forEach((plan) => titles.add(plan.get('title'))), onError);
  await vi.waitFor(() => expect([...titles]).toEqual(['Before']), 20_000);

  await club.removeMember();
  await club.seed({ [pathOf('plans')]: documentOf('plans', 'one', { title: 'After' }) });
  await vi.waitFor(
    () => expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'permission-denied' })),
    20_000,
  );
  expect([...titles]).toEqual(['Before']);
});
