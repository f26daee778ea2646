import {
  button,
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
  text,
  untilInstalled,
} from '@/test/e2e/support/test';

const LESSONS = [
  'Pick one goal',
  'Give the hour a shape',
  'Cut the waiting',
  'Draw it before you run it',
  'When the plan breaks',
];

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a Foundation course shows as completed after a restart, offline and online @check-12', async ({
    page,
    context,
    coach,
  }) => {
    await signIn(page, coach);
    await openTab(page, 'Learn');
    await expect(button(page, /lessons · \d+ min$/)).toHaveCount(9);
    await expectAccessible(page);
    await untilInstalled(page);
    await context.setOffline(true);
    await page.reload();

    await button(page, /^Planning a practice/).click();
    await button(page, 'Start course').click();
    for (const title of LESSONS) {
      await expect(heading(page, title)).toBeInViewport();
      await heading(page, 'Try this').scrollIntoViewIfNeeded();
      await button(page, title === LESSONS.at(-1) ? 'Complete course' : 'Complete lesson').click();
    }
    await expect(button(page, 'Next: Safety and safeguarding')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
    const completed = button(page, 'Planning a practice, Completed');
    await expect(completed).toBeVisible();

    await page.reload();
    await expect(completed).toBeVisible();
    expect(await coach.list('courseProgress')).toEqual([]);

    await context.setOffline(false);
    await expect
      .poll(
        async () => (await coach.read('courseProgress', 'planning-a-practice'))?.completedLessonIds.length,
      )
      .toBe(5);
    await page.reload();
    await expect(completed).toBeVisible();
  });
});

test('the reader turns pages, opens the tool that a lesson teaches, and Continue comes back to it', async ({
  page,
  coach,
}) => {
  await signIn(page, coach);
  await openTab(page, 'Learn');
  await button(page, 'Start learning').click();
  await expect(button(page, 'Previous lesson')).toBeDisabled();
  await button(page, 'Complete lesson').click();
  await expect(heading(page, LESSONS[1])).toBeVisible();
  await button(page, 'Previous lesson').click();
  await expect(heading(page, 'Worked example')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mark as unread').click();
  await expect(button(page, 'Complete lesson')).toBeVisible();

  await button(page, 'Next lesson').click();
  await button(page, /^Open Plans/).click();
  await expect(page.getByRole('tab', { name: 'Plans', selected: true })).toBeVisible();
  await openTab(page, 'Learn');
  await button(page, 'Continue').click();
  await expect(heading(page, LESSONS[1])).toBeVisible();

  await page.route('**/LessonMarkdown-*.js', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^You don't need a new design.*Try this/s)).toBeVisible();

  await page.goto('/course/planning-a-practice/withdrawn');
  await expect(text(page, 'No such lesson')).toBeVisible();
});
