import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import type { StopServer } from '@/dev/servers/background';
import { HOST } from '@/dev/servers/stacks';
import { VIEWER_PATHS } from '@/scripts/build-web';

/** Serves a built site with the two rewrites that a production web server needs. */
export async function serveSite(site: string, port: number): Promise<StopServer> {
  const app = sirv(site, { dev: true, etag: true, gzip: true, single: true });
  const viewer = sirv(site, { dev: true, etag: true, gzip: true, single: 's/index.html' });
  const server = createServer((request, response) =>
    (VIEWER_PATHS.test(request.url ?? '') ? viewer : app)(request, response),
  );
  await once(server.listen(port, HOST), 'listening');
  return async () => server.close().closeAllConnections();
}
