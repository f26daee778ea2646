import * as z from 'zod';
import { type KeyValueStore, parseJson } from '@/lib/storage/key-value-store';
import type { Server, Stop } from '@/lib/sync/ports';
import { CONTENT_SCHEMAS, type ContentKind } from '@/types/content';
import { parseEach } from '@/utils/validation';

/** Keeps the courses or starter drills on the device, and downloads them only when their version changes. */
export async function followContent(
  server: Server,
  cache: KeyValueStore,
  kind: ContentKind,
  onItems: (items: unknown[]) => void,
): Promise<Stop> {
  const schema: z.ZodType = CONTENT_SCHEMAS[kind];
  const savedSchema = z.object({ version: z.string(), items: z.array(schema) });
  const saved = savedSchema.safeParse(parseJson(await cache.read(kind))).data;
  if (saved) onItems(saved.items);

  let wanted = saved?.version;
  let stopDownload: Stop | undefined;
  const stopVersions = server.listen({ path: `contentVersions/${kind}` }, ({ changed, ids }) => {
    const version = ids.length === 0 ? '' : changed[0]?.version;
    if (typeof version !== 'string' || version === wanted) return;
    wanted = version;
    stopDownload?.();
    stopDownload = server.listen({ path: kind }, (snapshot) => {
      stopDownload?.();
      const items = parseEach(schema, snapshot.changed);
      void cache.write([[kind, JSON.stringify({ version, items })]]);
      onItems(items);
    });
  });
  return () => {
    stopVersions();
    stopDownload?.();
  };
}
