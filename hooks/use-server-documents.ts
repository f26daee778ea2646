import { useEffect, useMemo } from 'react';
import type * as z from 'zod';
import { createStore, useStore } from 'zustand';
import { useWorkspace } from '@/hooks/use-workspace';
import type { ServerQuery } from '@/lib/sync/ports';
import type { QueryResult } from '@/lib/sync/saved-queries';
import { parseEach } from '@/utils/validation';

const NO_QUERY = createStore<QueryResult>(() => ({ documents: [], isFresh: true }));

/**
 * Follows documents that only the server writes. Offline they are as last seen, and undefined if never seen.
 * A null query matches nothing.
 */
export function useServerDocuments<Document>(
  query: ServerQuery | null,
  schema: z.ZodType<Document>,
): { documents: readonly Document[] | undefined; isFresh: boolean } {
  const workspace = useWorkspace();
  const saved = query && workspace.savedQuery(query);
  useEffect(() => saved?.watch(), [saved]);
  const { documents, isFresh } = useStore(saved?.result ?? NO_QUERY);
  return {
    documents: useMemo(() => documents && parseEach(schema, documents), [documents, schema]),
    isFresh,
  };
}
