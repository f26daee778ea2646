import type * as z from 'zod';
import { FORMAT_VERSION } from '@/constants/limits';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import { decodeValidated, encodeValidated } from '@/lib/storage/validated-json';
import type { Server, Stop } from '@/lib/sync/ports';
import { CONTENT_SCHEMAS, type ContentKind } from '@/types/content';
import { parseEach } from '@/utils/validation';

interface CachedContent {
  readonly format: number;
  readonly version: string;
  readonly items: unknown[];
}

/** Keeps the courses or starter drills on the device, and downloads them only when their version changes. */
export async function followContent(
  server: Server,
  cache: KeyValueStore,
  kind: ContentKind,
  onItems: (items: unknown[]) => void,
): Promise<Stop> {
  const schema: z.ZodType = CONTENT_SCHEMAS[kind];
  const cached = decodeValidated<CachedContent>(await cache.read(kind));
  let requestedVersion: string | undefined;
  if (cached?.format === FORMAT_VERSION) {
    requestedVersion = cached.version;
    onItems(cached.items);
  }

  let stopDownload: Stop | undefined;
  const stopVersions = server.listen({ path: `contentVersions/${kind}` }, ({ changed, ids }) => {
    const version = ids.length === 0 ? '' : changed[0]?.version;
    if (typeof version !== 'string' || version === requestedVersion) return;
    requestedVersion = version;
    stopDownload?.();
    stopDownload = server.listen({ path: kind }, (snapshot) => {
      stopDownload?.();
      const items = parseEach(schema, snapshot.changed);
      void cache.write([[kind, encodeValidated({ format: FORMAT_VERSION, version, items })]]);
      onItems(items);
    });
  });
  return () => {
    stopVersions();
    stopDownload?.();
  };
}
