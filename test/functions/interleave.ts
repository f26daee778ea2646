/** A `db` that runs `concurrentWrite` just before its first batch commits, to make a race deterministic. */
export function interleaveBeforeFirstBatch(db, concurrentWrite) {
  let pendingWrite;
  return Object.assign(Object.create(db), {
    batch() {
      const batch = db.batch();
      const commit = batch.commit.bind(batch);
      batch.commit = () => (pendingWrite ??= concurrentWrite()).then(commit);
      return batch;
    },
  });
}
