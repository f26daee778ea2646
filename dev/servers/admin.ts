import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@/constants/limits';
import { HOST, PROJECT_ID, type Stack } from '@/dev/servers/stacks';
import type { RecordChange } from '@/types/edit';
import { FIELD_SCHEMAS } from '@/types/records';
import { inEdits } from '@/utils/edits/changes';
import { recordPath } from '@/utils/edits/records';

export interface Admin {
  readonly db: Firestore;
  readonly auth: Auth;
}

/** The Admin SDK, pointed at a stack's emulators. */
export async function connectAdmin({ ports, folder }: Stack): Promise<Admin> {
  // Set before the SDK loads, or Google's auth library probes a metadata address.
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  const { getApps, initializeApp } = await import('firebase-admin/app');
  const { getAuth } = await import('firebase-admin/auth');
  const { getFirestore } = await import('firebase-admin/firestore');
  const app =
    getApps().find(({ name }) => name === folder) ?? initializeApp({ projectId: PROJECT_ID }, folder);
  return { db: getFirestore(app), auth: getAuth(app) };
}

/** Writes `createRecord` changes straight to Firestore, as their owner would have. */
export async function seedRecords(
  db: Firestore,
  ownerId: string,
  creations: readonly RecordChange[],
  updatedAtOf: (creation: RecordChange) => Date = () => new Date(),
): Promise<void> {
  for (const changes of inEdits(creations)) {
    const batch = db.batch();
    for (const change of changes) {
      const fields = FIELD_SCHEMAS[change.kind].parse(change.action === 'create' && change.fields);
      const envelope = {
        id: change.id,
        format: FORMAT_VERSION,
        ownerId,
        rev: 1,
        updatedBy: ownerId,
        deleted: false,
      };
      batch.set(db.doc(recordPath(ownerId, change.kind, change.id)), {
        ...fields,
        ...envelope,
        updatedAt: updatedAtOf(change),
      });
    }
    await batch.commit();
  }
}
