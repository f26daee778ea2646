import jsQR from 'jsqr';
import { button, expect, expectAccessible, field, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { newVisitor } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { plan, PRIVATE_WORDS, stepsWith, team } from '@/test/unit/share/team';
import { updateRecord } from '@/utils/edits/changes';

const CODE = /^[A-HJ-NP-Z2-9]{6}$/;
const REVOKED = 'This plan is no longer shared.';

const CODE_FORMS = {
  'the web viewer': (page) => page.goto('/s'),
  "the app's viewer": async (page) => {
    await page.goto('/sign-in');
    await button(page, 'Enter code').click();
  },
};

async function submitCode(page, typed) {
  await field(page, 'Share code').fill(typed);
  await button(page, 'Open plan').click();
}

async function share(coach, ...records) {
  await coach.seed(team());
  await coach.seed(...records);
  return (await coach.call('createShareCode', { planId: 'plan' })).code;
}

const answer = (page, name, state) =>
  page.getByRole('radiogroup', { name }).getByRole('radio', { name: state });
const comeBack = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

/** Reads the QR code from the screen's pixels, as a camera would. */
async function scanQrCode(page) {
  const png = await page.getByRole('img', { name: 'QR code' }).screenshot();
  const { pixels, width, height } = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      return {
        pixels: [...canvas.getImageData(0, 0, image.width, image.height).data],
        width: image.width,
        height: image.height,
      };
    },
    [...png],
  );
  return jsQR(Uint8ClampedArray.from(pixels), width, height).data;
}

test('the Share sheet waits for a connection, sends pending edits first, copies and regenerates', async ({
  page,
  context,
  coach,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(
    () => (navigator.share = async (shared) => void (window.sharedText = shared.text)),
  );
  await coach.seed(team(), plan());
  await signIn(page, coach, '/plan/plan');
  await button(page, /Main gym/).click();
  await context.setOffline(true);
  await field(page, 'Title').fill('Press break');
  await button(page, 'Done').click();
  await button(page, 'Share').click();
  await expect(text(page, /^3 athletes by first name and last initial/)).toBeVisible();
  await button(page, 'Generate code').click();
  await expect(sheet(page, 'Share plan').getByRole('alert')).toContainText("You're offline");

  await context.setOffline(false);
  await button(page, 'Generate code').click();
  const code = await text(page, CODE).textContent();
  expect(await newVisitor().call('getSharedPlan', { code })).toMatchObject({ title: 'Press break' });

  await button(page, 'Copy code').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await button(page, 'Send to families').click();
  expect(await page.evaluate('sharedText')).toMatch(
    new RegExp(`^Press break\n.*Main gym, Court 2\n.*/s/${code}\n`),
  );

  await button(page, 'Regenerate').click();
  await button(page, 'Regenerate code').click();
  await expect(text(page, CODE)).not.toHaveText(code);
  await expect(newVisitor().call('getSharedPlan', { code })).rejects.toThrow(REVOKED);
});

test('the web viewer is unlisted, sends no referrer and stays within 40 kB', async ({ page, coach }) => {
  const code = await share(coach, plan());
  const requests = [];
  page.on('requestfinished', (request) => requests.push(request));
  await page.goto(`/s/${code}`);
  await expect(text(page, 'Tuesday practice')).toBeVisible();

  await expect(page.locator('meta[name=robots]')).toHaveAttribute('content', /noindex/);
  const headers = await Promise.all(requests.map((request) => request.allHeaders()));
  expect(headers.filter(({ referer }) => referer)).toEqual([]);
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  expect(sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0)).toBeLessThan(
    40_000,
  );
});

for (const [viewer, openCodeForm] of Object.entries(CODE_FORMS)) {
  async function enterCode(page, typed) {
    await openCodeForm(page);
    await submitCode(page, typed);
  }

  test(
    `a code opens the plan in ${viewer} until it is revoked`,
    { tag: ['@check-5', '@check-7'] },
    async ({ page, coach, newDevice }) => {
      await coach.seed(team(), plan());
      await signIn(page, coach, '/plan/plan');
      await button(page, 'Share').click();
      await button(page, 'Generate code').click();
      const code = await text(page, CODE).textContent();
      await expectAccessible(page);

      const phone = await newDevice();
      await phone.goto(await scanQrCode(page));
      await expect(phone).toHaveURL(`/s/${code}`);
      await expect(text(phone, 'Tuesday practice')).toBeVisible();

      await enterCode(phone, code.toLowerCase());
      const shown = phone.getByRole('main').filter({ hasText: 'Tuesday practice' });
      await expect(shown).toContainText(
        /6:00\sPM – 7:00\sPM.*Main gym, Court 2.*12 School Road.*Bring a dark shirt.*Choose a name.*Two easy laps.*6:15\sPM.*6:35\sPM.*Station 1 · Left basket.*Layups.*Station 2.*Footwork/,
      );
      await expect(shown).not.toContainText(PRIVATE_WORDS);
      await expect(shown.getByRole('textbox')).toHaveCount(0);
      await button(phone, 'Next step').first().click();
      await expect(phone.getByRole('img', { name: 'Step 2 of 2' })).toBeVisible();
      await text(phone, 'How it works').first().click();
      await expect(text(phone, 'Show your hands')).toBeVisible();
      await expectAccessible(phone);

      await button(page, 'Revoke').click();
      await button(page, 'Revoke code').click();
      await expect(button(page, 'Generate code')).toBeVisible();
      await comeBack(phone);
      await expect(shown).toHaveCount(0);
      await enterCode(phone, code);
      await expect(text(phone, REVOKED)).toBeVisible();
    },
  );

  test(
    `IN in ${viewer} shows on the board, and the family is remembered`,
    { tag: '@check-6' },
    async ({ page, coach, newDevice }) => {
      const code = await share(coach, plan());
      await signIn(page, coach, '/attendance/plan');
      await expect(page.getByRole('status', { name: '0 in, 0 out, 3 unknown' })).toBeVisible();

      const phone = await newDevice();
      await enterCode(phone, code);
      await expect(field(phone, 'Athlete').locator('option')).toHaveText([
        'Choose a name',
        'Ada O.',
        'Leo C.',
        'Maya C.',
      ]);
      await field(phone, 'Athlete').selectOption('Maya C.');
      await answer(phone, 'Maya C.', 'IN').tap();
      await expect(page.getByRole('checkbox', { name: 'Maya Chen IN' })).toBeChecked();
      await expect(page.getByRole('status', { name: '1 in, 0 out, 2 unknown' })).toBeVisible();

      await button(phone, 'Add a sibling').click();
      await field(phone, 'Sibling').selectOption('Leo C.');
      await answer(phone, 'Leo C.', 'OUT').tap();
      await expect(page.getByRole('status', { name: '1 in, 1 out, 1 unknown' })).toBeVisible();
      await expect(text(phone, 'You told the coach that Leo C. is OUT.')).toBeVisible();

      await enterCode(phone, code);
      await expect(answer(phone, 'Maya C.', 'IN')).toBeChecked();
      await expect(answer(phone, 'Leo C.', 'OUT')).toBeChecked();
      await expectAccessible(phone);
    },
  );

  test(`${viewer} says what is wrong, and what has changed`, async ({ page, context, coach }) => {
    const code = await share(coach, plan());
    await enterCode(page, 'ABC10');
    await expect(text(page, 'A code has 6 letters and digits, and never 0, O, 1 or I.')).toBeVisible();
    await expectAccessible(page);

    await context.setOffline(true);
    await submitCode(page, code);
    await expect(text(page, "You're offline")).toBeVisible();
    await context.setOffline(false);
    await field(page, 'Athlete').selectOption('Maya C.');

    await context.setOffline(true);
    await answer(page, 'Maya C.', 'IN').tap();
    await expect(page.getByRole('alert')).toContainText("You're offline");
    await expect(answer(page, 'Maya C.', 'IN')).not.toBeChecked();

    await coach.edit(updateRecord('plans', 'plan', { startTime: '17:00', rosterGroupIds: [] }));
    await context.setOffline(false);
    await expect(text(page, 'Attendance not enabled')).toBeVisible();
    await expect(text(page, 'Time changed')).toBeVisible();

    await coach.edit(updateRecord('plans', 'plan', { cancelled: true }));
    await comeBack(page);
    await expect(page.getByRole('main').last()).toContainText(/This practice is canceled.*Tuesday practice/);
  });

  test(`markup shows as text in ${viewer}`, async ({ page, coach }) => {
    const tag = (place) => `<img src=x class="injected">${place}`;
    const station = { id: 's1', title: tag('station'), area: tag('corner'), drillId: null, coach: '' };
    const code = await share(
      coach,
      make('athletes', 'maya', { name: '<i>Maya</i> Chen' }),
      make('locations', 'gym', { name: tag('gym'), addressText: tag('road') }),
      make('drills', 'give', {
        name: tag('drill'),
        description: tag('how'),
        coachingPoints: [tag('point')],
        equipment: [tag('kit')],
        steps: stepsWith(tag('caption'), tag('label')),
      }),
      plan({
        title: tag('title'),
        sport: tag('sport'),
        area: tag('area'),
        teamNote: tag('note'),
        blocks: blocksOf(
          { title: tag('block'), notes: tag('memo'), drillId: 'give' },
          { stations: [station, { ...station, id: 's2' }] },
        ),
      }),
    );
    await enterCode(page, code);
    await text(page, 'How it works').click();

    const places =
      'title sport area note gym road block memo station corner drill how point kit caption label';
    for (const words of [...places.split(' ').map(tag), '<i>Maya</i> C.'])
      await expect(page.locator('body')).toContainText(words);
    await expect(page.locator('.injected, i')).toHaveCount(0);
  });
}
