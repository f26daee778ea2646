import { once } from 'node:events';
import { createServer, request as forward, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { addressOf, HOST, type Stack } from '@/dev/servers/stacks';

type Condition = 'up' | 'down' | 'hanging';

export interface FaultyNetwork {
  /** For a browser context's `proxy` option. */
  readonly proxy: { server: string };
  /** Also cuts or stalls the connections that are open. */
  set(condition: Condition): void;
  /** Sends requests for the app's files to another local port, as a new deploy would. */
  serveAppFrom(port: number): void;
  /** Everything that Firestore has sent since the last call. */
  takeFirestoreTraffic(): string;
  close(): void;
}

/** A proxy between the browser and a stack. The browser believes that it is online throughout. */
export async function startFaultyNetwork({ ports }: Stack): Promise<FaultyNetwork> {
  let condition: Condition = 'up';
  let appPort = ports.app;
  const firestoreTraffic: Buffer[] = [];
  const open = new Set<ServerResponse>();

  const server = createServer((request, response) => {
    const { hostname, port: asked, pathname, search } = new URL(request.url!);
    const port = Number(asked);
    if (condition === 'down' || hostname !== HOST || !Object.values(ports).includes(port))
      return void response.destroy();
    open.add(response.on('close', () => open.delete(response)));
    if (condition === 'hanging') return;

    const headers = { ...request.headers, 'accept-encoding': 'identity' };
    const target = {
      host: HOST,
      port: port === ports.app ? appPort : port,
      path: pathname + search,
      method: request.method,
      headers,
    };
    const upstream = forward(target, (answer) => {
      response.writeHead(answer.statusCode!, answer.headers);
      answer.on('data', (chunk: Buffer) => {
        if (port === ports.firestore) firestoreTraffic.push(chunk);
        if (condition === 'up') response.write(chunk);
      });
      answer.on('end', () => condition === 'up' && response.end());
    });
    response.on('close', () => upstream.destroy());
    request.pipe(upstream).on('error', () => response.destroy());
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    proxy: { server: addressOf((server.address() as AddressInfo).port) },
    set(next) {
      if (next !== 'hanging' && next !== condition) open.forEach((response) => response.destroy());
      condition = next;
    },
    serveAppFrom: (port) => void (appPort = port),
    takeFirestoreTraffic: () => Buffer.concat(firestoreTraffic.splice(0)).toString(),
    close: () => server.close().closeAllConnections(),
  };
}
