import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { delimiter, join } from 'node:path';
import { HOST } from '@/dev/servers/stacks';

/** The full path of the first of these programs that is on PATH. */
function requireProgram(names: string[], advice: string): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!found) throw new Error(`${names[0]} is not on PATH. ${advice}`);
  return found;
}

export function findFirebase(): string {
  requireProgram(['java'], 'The Firestore emulator needs Java 17 or later.');
  return requireProgram(['firebase'], 'Install the Firebase CLI: npm install --global firebase-tools@14');
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ||
    requireProgram(
      ['chromium', 'chromium-browser', 'google-chrome'],
      'Install Chromium, or set CHROMIUM_PATH.',
    )
  );
}

export function isListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, HOST, () => {
      socket.destroy();
      resolve(true);
    }).on('error', () => resolve(false));
  });
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [server, port] of Object.entries(ports)) {
    if (await isListening(port))
      throw new Error(`Port ${port} (${server}) is busy. Stop what is using it and try again.`);
  }
}
