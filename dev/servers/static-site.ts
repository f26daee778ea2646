import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import type { StopServer } from '@/dev/servers/background';
import { appSettings, HOST, type Stack } from '@/dev/servers/stacks';
import { securityHeaders, VIEWER_PATHS, VIEWER_POLICY_HEADER } from '@/scripts/web-server';

/** Serves a built site with the rewrites and headers that a production web server needs. */
export async function serveSite(site: string, stack: Stack, port: number): Promise<StopServer> {
  const app = sirv(site, { dev: true, etag: true, gzip: true, single: true });
  const viewer = sirv(site, { dev: true, etag: true, gzip: true, single: 's/index.html' });
  const headers = new Headers(securityHeaders(appSettings(stack)));
  const server = createServer((request, response) => {
    response.setHeaders(headers);
    if (!VIEWER_PATHS.test(request.url ?? '')) return app(request, response);
    response.setHeader('Content-Security-Policy', VIEWER_POLICY_HEADER);
    viewer(request, response);
  });
  await once(server.listen(port, HOST), 'listening');
  return async () => server.close().closeAllConnections();
}
