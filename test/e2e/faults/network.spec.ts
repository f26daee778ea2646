import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { TEST_STACK } from '@/dev/servers/stacks';
import { serveSite } from '@/dev/servers/static-site';
import { writeServiceWorker } from '@/scripts/build-web';
import { expectOnServer, test } from '@/test/e2e/faults/editor';
import { button, expect, field, text, untilInstalled } from '@/test/e2e/support/test';
import { updateRecord } from '@/utils/edits/changes';

test('the server goes for a while and comes back', async ({ editor, network, coach }) => {
  network.set('down');
  await field(editor, 'Title').fill('While it was gone');
  await expect(text(editor, 'Saved offline')).toBeVisible();
  await coach.edit(updateRecord('plans', 'plan', { area: 'Court 2' }));

  network.set('up');
  await expectOnServer(coach, { title: 'While it was gone', area: 'Court 2' });
  await expect(field(editor, 'Area')).toHaveValue('Court 2');
  await expect(text(editor, 'Saved')).toBeVisible();
});

test('on a hanging network the app restarts, takes edits and sends them later', async ({
  editor,
  network,
  coach,
}) => {
  await untilInstalled(editor);
  network.set('hanging');
  await field(editor, 'Title').fill('Before the restart');
  await editor.reload();
  await expect(field(editor, 'Title')).toHaveValue('Before the restart');
  await field(editor, 'Minutes for Layups').fill('25');
  await expect(text(editor, 'Saved offline')).toBeVisible({ timeout: 45_000 });

  network.set('up');
  await expectOnServer(coach, { title: 'Before the restart', blocks: { b1: { minutes: 25 } } });
});

test('a token that expires offline is renewed, and no edit is refused', async ({
  editor,
  network,
  coach,
}) => {
  network.set('down');
  await editor.clock.setSystemTime(Date.now() + 2 * 3_600_000);
  await field(editor, 'Title').fill('Two hours later');
  await expect(text(editor, 'Saved offline')).toBeVisible();

  const renewal = editor.waitForResponse(/securetoken/, { timeout: 60_000 });
  network.set('up');
  await renewal;
  await expectOnServer(coach, { title: 'Two hours later' });
  await expect(text(editor, /couldn't sync/)).toBeHidden();
});

test('the installed app picks up a new release with edits still queued', async ({
  editor,
  network,
  coach,
}) => {
  const release = await mkdtemp(`${tmpdir()}/release-`);
  await cp(`${TEST_STACK.folder}/web`, release, { recursive: true });
  const page = await readFile(`${release}/index.html`, 'utf8');
  await writeFile(`${release}/index.html`, page.replace('<body>', '<body data-release="next">'));
  await writeServiceWorker(release);
  const releasePort = TEST_STACK.ports.app + 1;
  const stopServing = await serveSite(release, TEST_STACK, releasePort);

  await untilInstalled(editor);
  await editor.context().route(/:commit|commitEdits/, (route) => route.abort());
  await field(editor, 'Title').fill('Queued across releases');
  network.serveAppFrom(releasePort);
  await editor.reload();
  await button(editor, 'Reload').click();
  await expect(editor.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(field(editor, 'Title')).toHaveValue('Queued across releases');
  await expectOnServer(coach, { title: 'Tuesday practice' });

  await editor.context().unrouteAll();
  await expectOnServer(coach, { title: 'Queued across releases' });
  await stopServing();
  await rm(release, { recursive: true });
});
