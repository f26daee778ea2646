import { existsSync, readFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { publishContent } from '@/content/publish-content';
import { ensureSampleClub, SAMPLE_LOGINS } from '@/dev/sample/club';
import { connectAdmin } from '@/dev/servers/admin';
import { startInBackground, stopOnInterrupt, type StopServer } from '@/dev/servers/background';
import { startEmulators } from '@/dev/servers/emulators';
import { startMailCatcher } from '@/dev/servers/mail-catcher';
import { findFirebase, requireFreePorts } from '@/dev/servers/prerequisites';
import { addressOf, appSettings, DEV_STACK } from '@/dev/servers/stacks';
import { serveSite } from '@/dev/servers/static-site';
import { bundleViewer } from '@/scripts/bundle-viewer';
import { EXPO_CLI, EXPO_ENVIRONMENT, runCommand } from '@/scripts/run';

const { ports, folder } = DEV_STACK;

/** Only the model's settings are taken from the file, so that local mail is never really sent. */
function loadModelSettings(): void {
  if (!existsSync('.env.functions')) return;
  for (const [name, value] of Object.entries(parseEnv(readFileSync('.env.functions', 'utf8')))) {
    if (name.startsWith('MODEL_')) process.env[name] ??= value;
  }
}

function startExpo(): Promise<StopServer> {
  return startInBackground(
    process.execPath,
    [EXPO_CLI, 'start', '--localhost', '--port', String(ports.app)],
    {
      environment: {
        ...EXPO_ENVIRONMENT,
        ...appSettings(DEV_STACK),
        EXPO_UNSTABLE_HEADLESS: '1',
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
      logFile: `${folder}/expo.log`,
      readyLine: /Waiting on/,
    },
  );
}

runCommand(async () => {
  findFirebase();
  await requireFreePorts(ports);
  loadModelSettings();
  console.log('Starting the emulators and Expo. This takes about half a minute.');

  const stops: StopServer[] = [];
  stopOnInterrupt(stops);
  await mkdir(folder, { recursive: true });
  await bundleViewer(`${folder}/viewer`, appSettings(DEV_STACK));
  const starting = [
    startEmulators(DEV_STACK, 'dev/functions/index.ts', true),
    startExpo(),
    serveSite(`${folder}/viewer`, DEV_STACK, ports.viewer),
    startMailCatcher(ports.mail, (mail, [recipient]) =>
      console.log(`Mail to ${recipient}: ${/http\S+/.exec(mail.text ?? '')}`),
    ),
  ];
  await Promise.all(starting.map(async (server) => stops.push(await server)));
  await publishContent((await connectAdmin(DEV_STACK)).db);
  await ensureSampleClub(DEV_STACK);

  console.log(`
Drillwright is running. The first page load compiles the app, which takes a while.

  App           ${addressOf(ports.app)}
  Share viewer  ${addressOf(ports.viewer)}/s

  Head coach    ${SAMPLE_LOGINS.head}
  Assistant     ${SAMPLE_LOGINS.assistant}
  Password      ${SAMPLE_LOGINS.password}

  AI            ${process.env.MODEL_URL ? `the model ${process.env.MODEL_NAME}` : 'a stand-in (set MODEL_URL and MODEL_NAME for a real model)'}
  Mail          caught, with each link printed here
  Data, logs    ${folder}

Ctrl-C saves the data and stops everything.`);
});
