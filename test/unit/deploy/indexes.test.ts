import { expect, test } from 'vitest';
import { readMaterial } from '@/backend/ai/read-material';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';
import { asRecord, make } from '@/test/support/records';
import { briefOf } from '@/test/unit/ai/fixtures';

// The emulator needs no index. Only `readMaterial` has queries that need a composite one in production:
// every other query has equality filters only, or one field.

const DOCUMENTS = {
  'coachGroups/staff': {
    id: 'staff',
    name: 'Staff',
    ownerId: 'owner',
    memberIds: ['owner', 'member'],
    memberNames: {},
  },
  'coaches/owner/seasons/season': asRecord(make('seasons', 'season', { groupId: 'staff' }), 'owner'),
};

/** A query with no results that passes its filters and sort orders to `onGet`. */
function createRecordingQuery(onGet, clauses = []) {
  return {
    where: (fieldPath, operator) => createRecordingQuery(onGet, [...clauses, { fieldPath, operator }]),
    orderBy: (fieldPath, operator = 'asc') =>
      createRecordingQuery(onGet, [...clauses, { fieldPath, operator }]),
    limit: () => createRecordingQuery(onGet, clauses),
    async get() {
      onGet(clauses);
      return { docs: [] };
    },
  };
}

function toIndexField({ fieldPath, operator }) {
  if (operator.startsWith('array-contains')) return { fieldPath, arrayConfig: 'CONTAINS' };
  return { fieldPath, order: operator === 'desc' ? 'DESCENDING' : 'ASCENDING' };
}

/** Null if Firestore's single-field indexes serve the query. */
function getCompositeIndex(collectionGroup, clauses) {
  const fields = [...new Map(clauses.map((clause) => [clause.fieldPath, toIndexField(clause)])).values()];
  if (fields.length === 1 || clauses.every(({ operator }) => operator === '==')) return null;
  return { collectionGroup, queryScope: 'COLLECTION', fields };
}

async function listRequiredIndexes(uid) {
  const requiredIndexes = [];
  const db = {
    collection: (path) =>
      createRecordingQuery((clauses) =>
        requiredIndexes.push(getCompositeIndex(path.split('/').at(-1), clauses)),
      ),
    doc: (path) => ({ get: async () => ({ data: () => DOCUMENTS[path] }) }),
    getAll: (...references) => Promise.all(references.map((reference) => reference.get())),
  };
  const occasion = { ownerId: 'owner', groupId: 'staff', seasonId: 'season', date: '2027-03-11' };
  await readMaterial({ db, uid }, occasion, briefOf({ tags: ['passing'] }));
  return requiredIndexes.filter((index) => index !== null);
}

test("the composite indexes are exactly those that an owner's and a member's queries need", async () => {
  const requiredIndexes = [...(await listRequiredIndexes('owner')), ...(await listRequiredIndexes('member'))];
  expect(indexes).toEqual(expect.arrayContaining(requiredIndexes));
  expect(requiredIndexes).toEqual(expect.arrayContaining(indexes));
});

test.each(['receipts', 'rateLimits', 'aiUsage', 'magicLinks', 'signInCutoffs', 'calendarFeeds'])(
  '%s has a TTL policy',
  (collectionGroup) => {
    expect(fieldOverrides).toContainEqual(
      expect.objectContaining({ collectionGroup, fieldPath: 'expiresAt', ttl: true }),
    );
  },
);
