import { doc, type Firestore, runTransaction, serverTimestamp } from 'firebase/firestore';
import type { Edit, EditOutcome } from '@/types/edit';
import { commitEdits, type Transaction } from '@/utils/edits/commit';

/** Writes a coach's edits to their own records, as the security rules allow. */
export function commitDirectly(db: Firestore, uid: string, edits: readonly Edit[]): Promise<EditOutcome[]> {
  return runTransaction(
    db,
    (transaction) => {
      const updatedAt = serverTimestamp();
      const adapter: Transaction = {
        getAll: (paths) =>
          Promise.all(paths.map(async (path) => (await transaction.get(doc(db, path))).data())),
        set: (path, document) => transaction.set(doc(db, path), { ...document, updatedAt }),
        update: (path, fields) => transaction.update(doc(db, path), { ...fields, updatedAt }),
      };
      return commitEdits(adapter, uid, edits, Date.now());
    },
    // The outbox does the retrying.
    { maxAttempts: 1 },
  );
}
