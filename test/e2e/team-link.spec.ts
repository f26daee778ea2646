import { button, expect, expectAccessible, field, signIn, test, text } from '@/test/e2e/support/test';
import { inDays, plan, practice, PRIVATE_WORDS, season, team } from '@/test/unit/share/team';
import { updateRecord } from '@/utils/edits/changes';

const TITLES = ['Passing', 'Defense', 'Rebounding'];
const practices = () => TITLES.map((title, index) => practice(title, inDays(index + 2), { title }));
const card = (page, title) => page.getByRole('article', { name: title });
const answer = (scope, state) => scope.getByRole('radio', { name: state });

async function openTeamPage(page, coach, ...records) {
  await coach.seed(team(), season(), ...records);
  await page.goto(`/t/${(await coach.call('createTeamLink', { seasonId: 'season' })).token}`);
}

test.describe('the team link', { tag: '@team-link' }, () => {
  test('a family marks three dates OUT in five taps, and a revoked link shows nothing', async ({
    page,
    coach,
    newDevice,
    request,
  }) => {
    await coach.seed(team(), season(), practices());
    await signIn(page, coach);
    async function openSheet() {
      await page.goto('/season');
      await button(page, 'Season menu').click();
      await button(page, /^Team link/).click();
    }
    await openSheet();
    await button(page, 'Generate link').click();
    const address = await text(page, /\/t\/\w{26}$/).textContent();
    await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
    await expectAccessible(page);

    const phone = await newDevice();
    await phone.goto(address);
    // Two taps on a phone: one opens the picker, one picks.
    await field(phone, 'Athlete').selectOption('Maya C.');
    const mayaOut = page.getByRole('checkbox', { name: 'Maya Chen OUT' });
    for (const title of TITLES) {
      await page.goto(`/attendance/${title}`);
      await expect(page.getByRole('status', { name: '0 in, 0 out, 3 unknown' })).toBeVisible();
      await answer(card(phone, title), 'OUT').tap();
      await expect(mayaOut).toBeChecked();
    }

    await coach.edit(plan({ seasonId: 'season', date: inDays(4), title: 'Box out' }, 'Rebounding'));
    await expect(text(page, 'Box out')).toBeVisible();
    await expect(mayaOut).toBeChecked();

    await text(phone, 'Add to your calendar').tap();
    const feed = await text(phone, /\.ics$/).textContent();
    expect(await (await request.get(feed)).text()).toContain('SUMMARY:Box out');

    await openSheet();
    await button(page, 'Revoke').click();
    await button(page, 'Revoke link').click();
    await expect(button(page, 'Generate link')).toBeVisible();
    await answer(card(phone, 'Passing'), 'IN').tap();
    await expect(phone.getByRole('heading')).toHaveText(['This team link is no longer shared.']);
    await expect(phone.getByRole('main')).not.toContainText(/Maya|Spring|Main gym/);
    expect((await request.get(feed)).status()).toBe(410);
  });

  test("it shows notes, changes, cancellations and ready plans, and hides a draft's blocks", async ({
    page,
    coach,
  }) => {
    await openTeamPage(
      page,
      coach,
      practices(),
      practice('game', inDays(6), { type: 'competition', title: 'vs Hawks', teamNote: 'Wear white' }),
      plan({ seasonId: 'season', date: inDays(7), title: 'Sketch' }, 'draft'),
      plan({ seasonId: 'season', date: inDays(8), title: 'Press break', status: 'ready' }),
    );
    await field(page, 'Athlete').selectOption('Maya C.');
    await coach.edit([
      updateRecord('events', 'Passing', { start: `${inDays(2)}T17:00` }),
      updateRecord('events', 'Defense', { cancelled: true }),
    ]);
    await page.reload();

    await expect(card(page, 'Passing')).toContainText(/5:00\sPM.*Time changed.*Was .*6:00\sPM/);
    await expect(card(page, 'Defense')).toContainText('Canceled');
    await expect(card(page, 'vs Hawks')).toContainText(/Competition.*Wear white/);
    await expect(answer(page, 'IN')).toHaveCount(4);
    await expect(page.getByRole('main')).not.toContainText(PRIVATE_WORDS);
    await expect(card(page, 'Sketch').getByRole('link')).toHaveCount(0);
    await expectAccessible(page);

    await card(page, 'Press break').getByRole('link', { name: 'See the plan' }).tap();
    await expect(text(page, 'Two easy laps')).toBeVisible();
    await answer(page, 'IN').tap();
    await expect(text(page, 'You told the coach that Maya C. is IN.')).toBeVisible();
    await page.goBack();
    await expect(answer(card(page, 'Press break'), 'IN')).toBeChecked();
  });

  test('a full season loads within 40 kB, and one tap answers for a run of dates', async ({
    page,
    coach,
  }) => {
    const sizes = [];
    page.on('requestfinished', (request) => sizes.push(request.sizes()));
    await openTeamPage(
      page,
      coach,
      Array.from({ length: 100 }, (_, day) => practice(`p${day}`, inDays(day + 2))),
    );
    await field(page, 'Athlete').selectOption('Leo C.');
    const sent = (await Promise.all(sizes)).reduce(
      (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
      0,
    );
    expect(sent).toBeLessThan(40_000);

    await text(page, 'Answer many dates at once').tap();
    await field(page, 'From').selectOption({ index: 1 });
    await field(page, 'Through').selectOption({ index: 3 });
    await answer(page.getByRole('radiogroup', { name: 'Leo C., 4 practices' }), 'OUT').tap();
    await expect
      .poll(() => coach.list('attendance'))
      .toMatchObject(['p1', 'p2', 'p3', 'p4'].map((planId) => ({ planId, athleteId: 'leo', state: 'out' })));
    await expect(page.getByRole('article').getByRole('radio', { checked: true })).toHaveCount(4);
  });
});
