import { stopOnInterrupt } from '@/dev/servers/background';
import { runCommand } from '@/scripts/run';
import { ensureEmulators, ensureSite } from '@/test/support/servers';

runCommand(async () => {
  const stops = [];
  stopOnInterrupt(stops);
  stops.push(await ensureEmulators());
  stops.push(await ensureSite());
  console.log('The test servers are up, and test runs will use them. Ctrl-C stops them.');
});
