import { commitEdits } from '@/utils/edits/commit';

function matches({ path, where = [], updatedAfter = 0 }, documentPath, document) {
  const isInPlace = documentPath === path || documentPath.slice(0, documentPath.lastIndexOf('/')) === path;
  return (
    isInPlace &&
    (!updatedAfter || document.updatedAt > updatedAfter) &&
    where.every(([field, operator, value]) =>
      operator === '==' ? document[field] === value : document[field]?.includes(value),
    )
  );
}

/** Documents in memory behind the real `commitEdits`, reached over connections that can fail. */
export function memoryServer() {
  const documents = new Map();
  const listeners = new Set();
  /** Every edit in the order in which it took effect. */
  const applied = [];
  let turn = Promise.resolve();

  const notify = () => setTimeout(() => listeners.forEach((deliver) => deliver()), 5);

  function put(path, document) {
    documents.set(path, { ...structuredClone(document), updatedAt: Date.now() });
    notify();
  }

  function commit(uid, edits) {
    const transaction = {
      getAll: async (paths) => paths.map((path) => documents.get(path)),
      update: (path, fields) => put(path, { ...documents.get(path), ...fields }),
      set(path, document) {
        applied.push(...edits.filter(({ id }) => path.endsWith(`/receipts/${id}`)));
        put(path, document);
      },
    };
    return (turn = turn.then(() => commitEdits(transaction, uid, edits, Date.now())));
  }

  /** `network.mode` is 'up', 'down', 'loses-answers' or 'delays-requests'. */
  function connect(uid, network) {
    return {
      async commit(edits) {
        const { mode } = network;
        if (mode === 'up') return commit(uid, edits);
        if (mode === 'loses-answers') await commit(uid, edits);
        if (mode === 'delays-requests') setTimeout(() => commit(uid, edits), 20_000);
        throw new Error('unavailable');
      },
      listen(query, onSnapshot) {
        let seen;
        const deliver = () => {
          if (network.mode === 'down' || !listeners.has(deliver)) return;
          const found = [...documents]
            .filter(([path, document]) => matches(query, path, document))
            .map(([, document]) => document);
          const changed = found.filter((document) => !seen?.includes(document));
          if (changed.length === 0 && found.length === seen?.length) return;
          seen = found;
          network.reads = (network.reads ?? 0) + changed.length;
          onSnapshot({ ids: found.map(({ id }) => id), changed });
        };
        listeners.add(deliver);
        setTimeout(deliver, 5);
        return () => listeners.delete(deliver);
      },
      groupLinks: async () => [],
      reconnect: notify,
    };
  }

  return { documents, applied, put, commit, connect, notify };
}
