import { FieldValue } from 'firebase-admin/firestore';
import type { Handlers } from '@/backend/context';
import { cascade } from '@/backend/edits/cascades';
import { createGroupLinkReader } from '@/backend/groups/group-links';
import { refreshMemberName } from '@/backend/groups/membership';
import { refuse } from '@/backend/refuse';
import type { editCallables } from '@/types/callables/edits';
import { changesProfile } from '@/utils/edits/changes';
import { commitEdits, type Transaction } from '@/utils/edits/commit';

export const editHandlers: Handlers<typeof editCallables> = {
  async commitEdits({ coachId, edits }, context) {
    const { db, uid, clock } = context;
    if (coachId !== uid) refuse('signedOut', 'These edits belong to another account.');

    const outcomes = await db.runTransaction((transaction) => {
      const updatedAt = FieldValue.serverTimestamp();
      const adapter: Transaction = {
        getAll: async (paths) =>
          (await transaction.getAll(...paths.map((path) => db.doc(path)))).map((found) => found.data()),
        set: (path, document) => transaction.set(db.doc(path), { ...document, updatedAt }),
        update: (path, fields) => transaction.update(db.doc(path), { ...fields, updatedAt }),
        getGroupLinkKeys: createGroupLinkReader(db, uid),
      };
      return commitEdits(adapter, uid, edits, clock());
    });

    // The reply waits for these: if one fails, the app sends the edit again and they run again.
    const applied = outcomes.flatMap((outcome, index) => ('revs' in outcome ? edits[index]! : []));
    await Promise.all(
      applied.flatMap(({ ownerId, changes }) => changes.map((change) => cascade(context, ownerId, change))),
    );
    if (applied.some(({ changes }) => changes.some(changesProfile))) await refreshMemberName(db, uid);
    return outcomes;
  },
};
