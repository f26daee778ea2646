import { expectOnServer, test } from '@/test/e2e/faults/editor';
import { button, expect, field, openTab, sheet, signIn, text, untilInstalled } from '@/test/e2e/support/test';
import { admin, newCoach } from '@/test/support/coaches';
import { make } from '@/test/support/records';

const planRows = (page) => page.getByTestId('plan-row').filter({ visible: true });

test('a tab that is closed mid-edit loses no keystroke', async ({ editor, coach }) => {
  await field(editor, 'Note to families').pressSequentially('Bring water');
  await editor.close();
  const next = await editor.context().newPage();
  await next.goto('/plan/plan');
  await expect(field(next, 'Note to families')).toHaveValue('Bring water');
  await expectOnServer(coach, { teamNote: 'Bring water' });
});

test('two tabs edit offline, see each other, and both get through', async ({ editor, network, coach }) => {
  const second = await editor.context().newPage();
  await second.goto('/plan/plan');
  await expect(field(second, 'Title')).toBeVisible();
  network.set('down');
  await Promise.all([
    field(editor, 'Area').pressSequentially('Far court'),
    field(second, 'Note to families').pressSequentially('Dark shirts'),
  ]);
  for (const tab of [editor, second, editor, second]) await button(tab, 'Game').click();
  await expect(field(editor, 'Note to families')).toHaveValue('Dark shirts');
  await expect(editor.getByTestId('block')).toHaveCount(5);
  await editor.close();

  network.set('up');
  await expectOnServer(coach, { area: 'Far court', teamNote: 'Dark shirts' });
  expect(Object.keys((await coach.read('plans', 'plan')).blocks)).toHaveLength(5);
});

test('with storage full the coach is told, and the edit still reaches the server', async ({
  editor,
  network,
  coach,
}) => {
  network.set('down');
  await editor.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await field(editor, 'Title').fill('Only in memory');
  await expect(text(editor, "This device's storage is full")).toBeVisible();

  network.set('up');
  await expectOnServer(coach, { title: 'Only in memory' });
  await expect(text(editor, 'Saved')).toBeVisible();
  await editor.reload();
  await expect(field(editor, 'Title')).toHaveValue('Only in memory');
});

test('queued edits wait for their own coach while someone else is signed in', async ({
  editor,
  network,
  coach,
}) => {
  const other = await newCoach();
  await untilInstalled(editor);
  network.set('down');
  await field(editor, 'Title').fill('Mine');
  await editor.goto('/settings');
  await button(editor, /^Sign out/).click();
  await expect(sheet(editor, 'Sign out?')).toContainText('1 edit');
  await button(sheet(editor, 'Sign out?'), /^Sign out/).click();
  await expect(field(editor, 'Email')).toBeVisible();

  network.set('up');
  await signIn(editor, other);
  await openTab(editor, 'Plans');
  await expect(text(editor, 'No plans yet')).toBeVisible();
  await button(editor, 'New plan').click();
  await button(editor, /Blank plan/).click();
  await expect.poll(() => other.list('plans')).toMatchObject([{ title: '' }]);
  await expectOnServer(coach, { title: 'Tuesday practice' });

  await editor.goto('/settings');
  await button(editor, /^Sign out/).click();
  await button(sheet(editor, 'Sign out?'), /^Sign out/).click();
  await expect(field(editor, 'Email')).toBeVisible();
  await signIn(editor, coach);
  await expectOnServer(coach, { title: 'Mine', updatedBy: coach.uid });
});

test('a damaged record, in the mirror or in Firestore, does not take its list down', async ({
  editor,
  network,
  coach,
}) => {
  const { db } = await admin();
  const whole = await coach.read('plans', 'plan');
  await db
    .doc(`coaches/${coach.uid}/plans/broken`)
    .set({ ...whole, id: 'broken', blocks: { b1: null }, updatedAt: new Date() });
  await coach.seed(make('plans', 'sound', { title: 'Sound' }));
  await editor.goto('/plans');
  await expect(planRows(editor)).toHaveCount(2);

  await untilInstalled(editor);
  network.set('down');
  await editor.evaluate(async (key) => {
    const opening = indexedDB.open('drillwright');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('entries', 'readwrite');
    writing.objectStore('entries').put('{"id":"plan","blocks":', key);
    await new Promise((resolve) => (writing.oncomplete = resolve));
  }, `${coach.uid}/cache/records/own|plans/plan`);
  await editor.reload();
  await expect(planRows(editor)).toHaveText([/Sound/]);

  network.set('up');
  await expect(planRows(editor)).toHaveCount(2, { timeout: 60_000 });
});
