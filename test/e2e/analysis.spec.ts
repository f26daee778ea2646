import { setRequestsUsed } from '@/test/e2e/support/ai';
import { button, expect, expectAccessible, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { blocksOf, make } from '@/test/support/records';
import { inOrder } from '@/utils/edits/ordered-items';

const HARD_BLOCKS = blocksOf(
  ...['Sprints', 'Press', 'Scrimmage'].map((title) => ({ title, intensity: 3, minutes: 20 })),
);

const score = (page, name) => page.getByRole('img', { name });
const savedAnalysis = (coach) => expect.poll(async () => (await coach.read('plans', 'p')).analysis);

test('offline, the heuristic finds the missing warmup and the hard run, and cures both @check-2', async ({
  page,
  context,
  coach,
}) => {
  await coach.seed(make('plans', 'p', { blocks: HARD_BLOCKS }));
  await signIn(page, coach, '/plan/p');
  await button(page, 'Analyze').waitFor();
  await context.setOffline(true);
  await button(page, 'Analyze').click();

  await expect(text(page, /^This plan has no warmup/)).toBeVisible();
  await expect(text(page, /^3 high-intensity blocks run back to back/)).toBeVisible();
  await expect(score(page, 'Workload: 100 of 100')).toBeVisible();
  await expect(text(page, 'Needs a connection')).toHaveCount(2);
  await expect(text(sheet(page, 'Analysis'), "You're offline")).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add a warmup').click();
  await expect(text(page, /no warmup/)).toHaveCount(0);
  await button(sheet(page, 'Analysis'), 'Undo').click();
  await button(page, 'Add a water break').click();
  await expect(text(page, /back to back/)).toHaveCount(0);
  await expect(text(page, /no warmup/)).toBeVisible();

  await context.setOffline(false);
  await savedAnalysis(coach).toMatchObject({ source: 'heuristic', fallbackReason: 'offline', workload: 97 });
  const { blocks } = await coach.read('plans', 'p');
  expect(inOrder(blocks).map(({ title }) => title)).toEqual(['Sprints', 'Press', 'Water break', 'Scrimmage']);
});

test('an AI review sees unsent edits, is saved, jumps to a block and goes out of date', async ({
  page,
  coach,
}) => {
  await coach.seed(make('plans', 'p', { blocks: HARD_BLOCKS }));
  await signIn(page, coach, '/plan/p');
  await button(page, 'Increase Minutes for Press').click();
  await button(page, 'Analyze').click();
  await expect(score(page, /^Flow: \d+ of 100/)).toBeVisible();
  await expect(score(page, /^Engagement: \d+ of 100/)).toBeVisible();
  await expect(text(page, 'Out of date')).toHaveCount(0);
  await savedAnalysis(coach).toMatchObject({ source: 'ai', workload: 100 });

  await button(
    page.getByTestId('finding').filter({ hasText: '21 minutes of one drill' }),
    'Go to block',
  ).click();
  await button(sheet(page, 'Block 2 of 3'), 'Close').click();
  await button(page, 'Increase Minutes for Press').click();
  await button(page, 'Analyze').click();
  await expect(text(page, 'Out of date')).toBeVisible();
  await expect(text(page, /^29 of 30/)).toBeVisible();

  await setRequestsUsed(coach, 30);
  await button(page, 'Analyze again').click();
  await expect(text(page, 'Daily AI limit reached')).toBeVisible();
  await savedAnalysis(coach).toMatchObject({ source: 'heuristic', fallbackReason: 'limit' });
});

test('when the model refuses, the heuristic stands in and says why', async ({ page, coach }) => {
  await coach.seed(make('plans', 'p', { title: 'fake:refuse', blocks: HARD_BLOCKS }));
  await signIn(page, coach, '/plan/p');
  await button(page, 'Analyze').click();
  await expect(text(page, /because it gave no usable answer/)).toBeVisible();
  await savedAnalysis(coach).toMatchObject({ fallbackReason: 'failed', flow: null, workload: 100 });
});
