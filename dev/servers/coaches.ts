import type { DocumentData } from 'firebase-admin/firestore';
import { connectAdmin, seedRecords } from '@/dev/servers/admin';
import { callFunction, idTokenFor } from '@/dev/servers/call';
import type { Stack } from '@/dev/servers/stacks';
import type { CallableName, InputOf, OutputOf } from '@/types/callables';
import type { EditOutcome, RecordChange } from '@/types/edit';
import type { FieldsOf } from '@/types/records';
import { createRecord } from '@/utils/edits/changes';
import { collectionPath, recordPath } from '@/utils/edits/records';
import { newId } from '@/utils/ids';

type Collection = Parameters<typeof collectionPath>[1];

export interface Caller {
  call<Name extends CallableName>(name: Name, input: InputOf<Name>): Promise<OutputOf<Name>>;
}

export interface LocalCoach extends Caller {
  readonly uid: string;
  readonly email: string;
  readonly password: string;
  readonly idToken: string;
  /** Takes `createRecord` changes, and writes them straight to Firestore. */
  seed(...creations: (RecordChange | RecordChange[])[]): Promise<void>;
  /** Sends one edit through the server. */
  edit(changes: RecordChange | RecordChange[], ownerId?: string): Promise<EditOutcome | undefined>;
  read(collection: Collection, id: string): Promise<DocumentData | undefined>;
  list(collection: Collection): Promise<DocumentData[]>;
}

/** Someone with no account, at a network address of their own. */
export function createVisitor(stack: Stack): Caller {
  const address = newId();
  return { call: (name, input) => callFunction(stack, name, input, { address }) };
}

/** A fresh account on a stack's emulators that has finished onboarding. */
export async function createCoach(
  stack: Stack,
  profile: Partial<FieldsOf<'coaches'>> = {},
  password: string = newId(),
): Promise<LocalCoach> {
  const { db, auth } = await connectAdmin(stack);
  const uid = newId();
  const email = profile.email ?? `${uid.toLowerCase()}@example.test`;
  const usual = {
    displayName: 'Sam Rivera',
    sport: 'Basketball',
    defaultAgeGroup: 'U14',
    createdAt: Date.now(),
  } as const;
  await auth.createUser({ uid, email, password });
  await seedRecords(db, uid, [createRecord('coaches', uid, { ...usual, ...profile, email })]);
  const idToken = await idTokenFor(stack, email, password);
  const call: Caller['call'] = (name, input) => callFunction(stack, name, input, { idToken, address: uid });

  return {
    uid,
    email,
    password,
    idToken,
    call,
    seed: (...creations) => seedRecords(db, uid, creations.flat()),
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
