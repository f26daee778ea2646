import { existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { startInBackground, type StopServer } from '@/dev/servers/background';
import { findFirebase } from '@/dev/servers/prerequisites';
import { functionSettings, HOST, PROJECT_ID, type Stack } from '@/dev/servers/stacks';
import { bundleFunctions } from '@/scripts/bundle-functions';

function emulatorConfig({ ports }: Stack): object {
  const emulators = (['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const).map((name) => [
    name,
    { host: HOST, port: ports[name] },
  ]);
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(emulators),
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreSocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Auth, Firestore and Functions, run from the stack's own folder so that their logs and data stay there. */
export async function startEmulators(
  stack: Stack,
  functionsEntry: string,
  keepsData: boolean = false,
): Promise<StopServer> {
  const firebase = findFirebase();
  const { folder } = stack;
  await mkdir(`${folder}/tmp`, { recursive: true });
  await bundleFunctions(functionsEntry, `${folder}/functions`);
  const settings = Object.entries(functionSettings(stack)).map(([name, value]) => `${name}="${value}"\n`);
  await writeFile(`${folder}/functions/.env`, settings.join(''));
  await writeFile(`${folder}/firebase.json`, JSON.stringify(emulatorConfig(stack), null, 2));
  await copyFile('firestore.rules', `${folder}/firestore.rules`);

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (keepsData) args.push('--export-on-exit', 'data');
  if (keepsData && existsSync(`${folder}/data`)) args.push('--import', 'data');
  return startInBackground(firebase, args, {
    cwd: folder,
    environment: {
      METADATA_SERVER_DETECTION: 'none',
      npm_config_offline: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '90',
      // The CLI finds its running emulators through a file there, which two stacks must not share.
      TMPDIR: resolve(folder, 'tmp'),
    },
    logFile: `${folder}/emulators.log`,
    readyLine: /All emulators ready/,
  });
}
