import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';
import { HOST, TEST_STACK } from '@/dev/servers/stacks';
import { asRecord, make } from '@/test/support/records';
import { RECORD_KINDS, SHAREABLE_KINDS } from '@/types/records';
import { recordPath } from '@/utils/edits/records';

export const ROLES = ['owner', 'member', 'removed', 'stranger', 'signedOut'];

const IDS = { coaches: 'owner', seasons: 'season', courseProgress: 'course' };

const idOf = (kind) => IDS[kind] ?? 'one';
export const pathOf = (kind, id = idOf(kind)) => recordPath('owner', kind, id);

/** A valid document of the owner's, shared with the group where its kind can be. */
export function documentOf(kind, id = idOf(kind), fields = {}) {
  const usual =
    kind === 'courseProgress'
      ? { coachId: 'owner', courseId: id }
      : SHAREABLE_KINDS.includes(kind) && { groupId: 'staff' };
  return { ...asRecord(make(kind, id, { ...usual }), 'owner'), updatedAt: serverTimestamp(), ...fields };
}

export const receipt = () => ({ revs: {}, expiresAt: new Date(), updatedAt: serverTimestamp() });

export const SERVER_WRITTEN = {
  'coachGroups/staff': {
    id: 'staff',
    name: 'Staff',
    memberNames: {},
    ownerId: 'owner',
    memberIds: ['owner', 'member', 'removed'],
  },
  'coachGroups/rivals': { id: 'rivals', ownerId: 'stranger', memberIds: ['stranger', 'owner'] },
  'coaches/owner/attendance/answer': {
    ownerId: 'owner',
    planId: 'one',
    seasonId: null,
    athleteId: 'one',
    state: 'in',
  },
  'coaches/owner/attendance/early': {
    ownerId: 'owner',
    planId: 'unplanned',
    seasonId: 'season',
    athleteId: 'one',
    state: 'out',
  },
  'coaches/owner/attendance/private': {
    ownerId: 'owner',
    planId: 'private',
    seasonId: 'private',
    athleteId: 'one',
    state: 'in',
  },
  'coaches/owner/attendance/privateInSharedSeason': {
    ownerId: 'owner',
    planId: 'privateInSharedSeason',
    seasonId: 'season',
    athleteId: 'one',
    state: 'in',
  },
  'coaches/owner/aiUsage/2027-03-12': { count: 30 },
  'coaches/owner/calendarFeeds/season': { sourceVersion: '1' },
  'invites/ABCDEFGH': { inviteCode: 'ABCDEFGH', groupId: 'staff', ownerId: 'owner' },
  'shareCodes/ABCDEF': { code: 'ABCDEF', planId: 'one', createdBy: 'owner', active: true },
  'teamLinks/token': { ownerId: 'owner', seasonId: 'season' },
  'magicLinks/hash': { email: 'owner@example.test' },
  'rateLimits/hash': { count: 1 },
  'signInCutoffs/owner': { authTime: 1000 },
  'courses/course': { title: 'Planning' },
  'starterDrills/drill': { name: 'Give and go' },
  'contentVersions/courses': { version: 'a' },
};

export async function openClub() {
  // Every expected denial would be logged.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: 'demo-drillwright-rules',
    firestore: {
      rules: readFileSync('firestore.rules', 'utf8'),
      host: HOST,
      port: TEST_STACK.ports.firestore,
    },
  });
  const seed = (documents) =>
    environment.withSecurityRulesDisabled((context) => {
      const db = context.firestore();
      return Object.entries(documents)
        .reduce((batch, [path, data]) => batch.set(doc(db, path), data), writeBatch(db))
        .commit();
    });
  const signedInAs = (uid, authTime = 2000) =>
    environment.authenticatedContext(uid, { auth_time: authTime }).firestore();

  await environment.clearFirestore();
  await seed({
    ...SERVER_WRITTEN,
    ...Object.fromEntries(RECORD_KINDS.map((kind) => [pathOf(kind), documentOf(kind)])),
    ...Object.fromEntries(
      SHAREABLE_KINDS.map((kind) => [
        pathOf(kind, 'private'),
        documentOf(kind, 'private', { groupId: null }),
      ]),
    ),
    [pathOf('events', 'private')]: documentOf('events', 'private', { seasonId: 'private' }),
    [pathOf('events', 'unplanned')]: documentOf('events', 'unplanned'),
    [pathOf('plans', 'privateInSharedSeason')]: documentOf('plans', 'privateInSharedSeason', {
      groupId: null,
      seasonId: 'season',
    }),
    [pathOf('receipts')]: receipt(),
  });

  return {
    seed,
    signedInAs,
    as: Object.fromEntries(
      ROLES.map((role) => [
        role,
        role === 'signedOut' ? environment.unauthenticatedContext().firestore() : signedInAs(role),
      ]),
    ),
    removeMember: () =>
      seed({
        'coachGroups/staff': { ...SERVER_WRITTEN['coachGroups/staff'], memberIds: ['owner', 'member'] },
      }),
    close: () => environment.cleanup(),
  };
}

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
