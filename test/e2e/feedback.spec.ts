import { holdCall } from '@/test/e2e/support/ai';
import { button, expect, expectAccessible, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { make } from '@/test/support/records';

test('feedback is saved on the drill unless canceled, and one tap makes a coaching point', async ({
  page,
  context,
  coach,
}) => {
  await coach.seed(make('drills', 'd', { coachingPoints: ['Cut hard.'] }));
  await signIn(page, coach, '/drill/d');
  const call = await holdCall(page, 'drillFeedback');
  await button(page, 'AI feedback').click();
  await call.asked;
  await button(page, 'Cancel').click();
  await call.release();

  // Had the late answer been kept, this would show it without asking again.
  await button(page, 'AI feedback').click();
  await expect(text(page, /^28 of 30/)).toBeVisible();
  const suggestions = page.getByTestId('suggestion');
  await button(suggestions.nth(1), 'Make a coaching point').click();
  await expect(button(page, 'Make a coaching point')).toHaveCount(3);
  await expectAccessible(page);
  await expect.poll(async () => (await coach.read('drills', 'd')).coachingPoints).toHaveLength(2);
  const { feedback, coachingPoints } = await coach.read('drills', 'd');
  expect(coachingPoints).toEqual(['Cut hard.', feedback[1]]);

  await context.setOffline(true);
  await button(page, 'Ask again').click();
  await expect(text(sheet(page, 'AI feedback'), "You're offline")).toBeVisible();
  await expect(suggestions).toContainText(feedback);
});
