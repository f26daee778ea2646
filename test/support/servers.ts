import { publishContent } from '@/content/publish-content';
import { connectAdmin } from '@/dev/servers/admin';
import { startEmulators } from '@/dev/servers/emulators';
import { isListening } from '@/dev/servers/prerequisites';
import { appSettings, TEST_STACK } from '@/dev/servers/stacks';
import { serveSite } from '@/dev/servers/static-site';
import { buildWeb } from '@/scripts/build-web';

// Each of these leaves alone what `npm run test:serve` already has running.

const leaveRunning = async () => {};

export async function ensureEmulators() {
  if (await isListening(TEST_STACK.ports.functions)) return leaveRunning;
  const stop = await startEmulators(TEST_STACK, 'test/fakes/functions.ts');
  await publishContent((await connectAdmin(TEST_STACK)).db);
  return stop;
}

export async function ensureSite() {
  if (await isListening(TEST_STACK.ports.app)) return leaveRunning;
  await buildWeb(`${TEST_STACK.folder}/web`, appSettings(TEST_STACK));
  return serveSite(`${TEST_STACK.folder}/web`, TEST_STACK, TEST_STACK.ports.app);
}
