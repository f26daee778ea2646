import { practiceRecords } from '@/test/e2e/support/practice';
import { button, expect, expectAccessible, signIn, test } from '@/test/e2e/support/test';
import {
  MARKED_DRILL,
  MARKED_PLAN,
  MARKED_SOURCES,
  MARKUP,
  sixBlockPlans,
  SOURCES,
} from '@/test/unit/print/samples';
import { drillPrintout } from '@/utils/print/drill-printout';
import { PAPER_SIZES, PAPERS } from '@/utils/print/paper';
import { planPrintout } from '@/utils/print/plan-printout';

/** Stands in for the print dialog, and keeps what it would have been given. */
function catchPrints() {
  window.printed = [];
  const onLoad = ({ target: { contentWindow: frame } }) => {
    if (!frame) return;
    const [pageRule] = frame.document.styleSheets[0].cssRules;
    frame.print = () =>
      window.printed.push({ paper: pageRule.style.size, text: frame.document.body.textContent });
  };
  document.addEventListener('load', onLoad, true);
}

test('a plan and a drill print from the app under a strict script policy @print', async ({ page, coach }) => {
  async function printed(index) {
    const read = () => page.evaluate(() => window.printed);
    await expect.poll(read).toHaveLength(index + 1);
    return (await read())[index];
  }
  async function openPrintSheet(path, menuLabel) {
    await page.goto(path);
    await page.evaluate(catchPrints);
    await page.evaluate(() => {
      const policy = { httpEquiv: 'Content-Security-Policy', content: "script-src 'self'; frame-src 'none'" };
      document.head.append(Object.assign(document.createElement('meta'), policy));
    });
    await button(page, menuLabel).click();
    await button(page, /^Print/).click();
  }
  await coach.seed(practiceRecords({ title: MARKUP, wrapUpNote: 'Ben was limping' }));
  await signIn(page, coach);
  await openPrintSheet('/plan/plan', 'More actions');
  await expect(page.getByRole('switch', { name: 'Roll call' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Print').click();
  const plain = await printed(0);
  expect(plain.paper).toBe('letter');
  for (const words of [MARKUP, '10:08', 'Change pace at every cone.', '4 cones', 'Dana · Far basket'])
    expect(plain.text).toContain(words);
  expect(plain.text).not.toContain('Ben');

  await page.getByRole('radio', { name: 'A4' }).click();
  await page.getByRole('switch', { name: 'Roll call' }).click();
  await button(page, 'Print').click();
  expect(await printed(1)).toEqual({ paper: 'a4', text: expect.stringContaining('Roll callAvaBen') });

  await openPrintSheet('/drill/zigzag', 'More');
  expect((await printed(0)).text).toMatch(/^Zigzag relay.*Step 1.*Eyes up/);
});

for (const paper of PAPERS) {
  test(`six blocks of any starter drills fit one ${paper} page with a roll call @print`, async ({ page }) => {
    for (const plan of sixBlockPlans()) {
      await page.setContent(planPrintout(plan, SOURCES, paper).html);
      const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
      const pageHeights = [...pdf.matchAll(/\/MediaBox \[0 0 [\d.]+ ([\d.]+)\]/g)].map((box) =>
        Math.round(box[1]),
      );
      expect(pageHeights, plan.blocks.b1.title).toEqual([PAPER_SIZES[paper].height]);
    }
  });
}

test('markup in any field prints as text @print', async ({ page }) => {
  for (const { html } of [
    planPrintout(MARKED_PLAN, MARKED_SOURCES, 'A4'),
    drillPrintout(MARKED_DRILL, 'A4'),
  ]) {
    await page.setContent(html);
    await expect(page).toHaveTitle(MARKUP);
    await expect(page.locator('h1')).toHaveText(MARKUP);
    await expect(page.locator('svg text').first()).toHaveText(MARKUP);
    await expect(page.locator('img')).toHaveCount(0);
  }
});
