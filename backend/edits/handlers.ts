import { FieldValue } from 'firebase-admin/firestore';
import type { Handlers } from '@/backend/context';
import { cascadeDelete } from '@/backend/edits/cascades';
import { refreshMemberName } from '@/backend/groups/membership';
import { refuse } from '@/backend/refuse';
import type { editCallables } from '@/types/callables/edits';
import { cascades, changesProfile } from '@/utils/edits/changes';
import { commitEdits, type Transaction } from '@/utils/edits/commit';

export const editHandlers: Handlers<typeof editCallables> = {
  async commitEdits({ coachId, edits }, { db, uid, clock }) {
    if (coachId !== uid) refuse('signedOut', 'These edits belong to another account.');

    const outcomes = await db.runTransaction((transaction) => {
      const updatedAt = FieldValue.serverTimestamp();
      const adapter: Transaction = {
        getAll: async (paths) =>
          (await transaction.getAll(...paths.map((path) => db.doc(path)))).map((found) => found.data()),
        set: (path, document) => transaction.set(db.doc(path), { ...document, updatedAt }),
        update: (path, fields) => transaction.update(db.doc(path), { ...fields, updatedAt }),
      };
      return commitEdits(adapter, uid, edits, clock());
    });

    // The reply waits for these: if one fails, the app sends the edit again and they run again.
    const applied = edits
      .filter((edit, index) => edit.ownerId === uid && 'revs' in outcomes[index]!)
      .flatMap((edit) => edit.changes);
    await Promise.all(applied.filter(cascades).map(({ kind, id }) => cascadeDelete(db, uid, kind, id)));
    if (applied.some(changesProfile)) await refreshMemberName(db, uid);
    return outcomes;
  },
};
