import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type KeyValueStore, parseJson } from '@/lib/storage/key-value-store';
import type { Server, ServerDocument, ServerQuery, Stop } from '@/lib/sync/ports';

const savedSchema = z.array(z.looseObject({ id: z.string() }));

export interface QueryResult {
  /** Undefined until the device or the server has answered. */
  readonly documents: readonly ServerDocument[] | undefined;
  /** Whether the server has confirmed them since the query was last opened. */
  readonly isFresh: boolean;
}

export interface SavedQuery {
  readonly result: StoreApi<QueryResult>;
  /** Settles once what the device had saved is in `result`. */
  readonly restored: Promise<void>;
  /** Listens for as long as anyone is watching. */
  watch(): Stop;
}

function createSavedQuery(server: Server, cache: KeyValueStore, key: string, query: ServerQuery): SavedQuery {
  const result = createStore<QueryResult>(() => ({ documents: undefined, isFresh: false }));
  const restored = cache.read(key).then((text) => {
    result.setState(({ documents }) => ({
      documents: documents ?? savedSchema.safeParse(parseJson(text)).data,
    }));
  });
  let watchers = 0;
  let stop: Stop | undefined;

  return {
    result,
    restored,
    watch() {
      watchers += 1;
      stop ??= server.listen(query, ({ ids, changed }) => {
        const known = new Map(
          [...(result.getState().documents ?? []), ...changed].map((entry) => [entry.id, entry]),
        );
        const documents = ids.flatMap((id) => known.get(id) ?? []);
        void cache.write([[key, JSON.stringify(documents)]]);
        result.setState({ documents, isFresh: true });
      });
      return () => {
        watchers -= 1;
        if (watchers > 0) return;
        stop?.();
        stop = undefined;
        result.setState({ isFresh: false });
      };
    },
  };
}

export interface SavedQueries {
  savedQuery(query: ServerQuery): SavedQuery;
  /** Deletes the cached results of each query whose path starts with `pathPrefix`. */
  purgeQueries(pathPrefix: string): void;
}

/** Live queries on documents that only the server writes. The last answer to each is kept for offline use. */
export function createSavedQueries(server: Server, cache: KeyValueStore): SavedQueries {
  const queries = new Map<string, SavedQuery>();
  return {
    savedQuery(query) {
      const key = `${query.path}?${JSON.stringify(query.where ?? [])}`;
      if (!queries.has(key)) queries.set(key, createSavedQuery(server, cache, key, query));
      return queries.get(key)!;
    },
    purgeQueries: (pathPrefix) => void cache.clear(pathPrefix),
  };
}
