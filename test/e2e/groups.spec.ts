import { answer, checkbox, headcount, varsity } from '@/test/e2e/support/team';
import {
  button,
  expect,
  expectAccessible,
  field,
  openTab,
  signIn,
  test,
  text,
  untilInstalled,
} from '@/test/e2e/support/test';
import { newCoach, newGroup } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { updateRecord } from '@/utils/edits/changes';
import { updateBlock } from '@/utils/plan/plan-changes';

const MINUTES = 'Minutes for Layups';

const newAssistant = () => newCoach({ displayName: 'Alex Kim' });
const planIn = (groupId, fields = {}) =>
  make('plans', 'plan', { groupId, blocks: blocksOf({ title: 'Layups', drillId: 'drill' }), ...fields });

test(
  "the owner sees an assistant's change of minutes, and a banner",
  { tag: '@check-10' },
  async ({ page, coach, newDevice }) => {
    await coach.seed(planIn(null), make('drills', 'drill'));
    await signIn(page, coach, '/connect?view=coaches');
    await button(page, 'New coach group').click();
    await field(page, 'Name').fill('Varsity staff');
    await button(page, 'Create group').click();
    const code = await page.getByTestId('invite-code').innerText();
    await button(page, /Plans.*None shared/).click();
    await checkbox(page, 'Tuesday practice').click();
    await expectAccessible(page);
    await button(page, 'Done').click();
    await expect(button(page, /Drills.*1 shared/)).toBeVisible();

    const assistant = await newDevice();
    await signIn(assistant, await newAssistant(), '/connect?view=coaches');
    await button(assistant, 'Join with a code').click();
    await field(assistant, 'Invite code').fill(code.slice(1));
    await button(assistant, 'Join group').click();
    await expect(text(assistant, /A code has 8 letters and digits/)).toBeVisible();
    await field(assistant, 'Invite code').fill(code.toLowerCase());
    await button(assistant, 'Join group').click();
    await expect(button(assistant, 'Leave group')).toBeVisible();
    await expect(button(assistant, /Delete group|Remove|Send invite/)).toHaveCount(0);
    await expect(text(page, 'Alex Kim')).toBeVisible();
    await expectAccessible(page);

    await button(assistant, /Plans.*1 shared/).click();
    await button(assistant, /Tuesday practice/).click();
    await page.goto('/plan/plan');
    await expect(field(page, MINUTES)).toHaveValue('10');
    await field(assistant, MINUTES).fill('25');
    await expect(field(page, MINUTES)).toHaveValue('25');
    await expect(text(page, 'Updated by another coach')).toBeVisible();
    await expect(text(assistant, 'Updated by another coach')).toHaveCount(0);

    await button(assistant, 'More actions').click();
    await expect(button(assistant, /Duplicate/)).toBeVisible();
    await expect(button(assistant, /^(Delete|Share)/)).toHaveCount(0);
  },
);

test('offline, an assistant sees the location, names and attendance, and edits the plan', async ({
  coach,
  newDevice,
}) => {
  const alex = await newAssistant();
  const plan = planIn(await newGroup(coach, alex), { locationId: 'gym', rosterGroupIds: ['varsity'] });
  await coach.seed(varsity(), make('locations', 'gym'), plan);
  await answer(coach, 'plan', 'maya', 'in');

  const page = await newDevice({ serviceWorkers: 'allow' });
  await signIn(page, alex, '/attendance/plan');
  await expect(headcount(page, '1 in, 0 out, 2 unknown')).toBeVisible();
  await untilInstalled(page);
  await page.context().setOffline(true);

  await page.goto('/plan/plan');
  await expect(text(page, /Main gym/)).toBeVisible();
  await field(page, MINUTES).fill('25');
  await expect(text(page, 'Saved offline')).toBeVisible();
  await button(page, 'Attendance: 1 in, 0 out, 2 unknown').click();
  await expect(checkbox(page, 'Maya Chen IN')).toBeChecked();
  await expect(text(page, 'Noor Haddad')).toHaveCount(0);
  await expect(button(page, 'Roster groups')).toHaveCount(0);
  await checkbox(page, 'Zoe Okafor OUT').click();
  await expect(text(page, '1 answer not saved yet')).toBeVisible();

  await coach.edit(updateBlock('plan', 'b1', { notes: 'Weak hand only' }));
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await coach.read('plans', 'plan')).blocks.b1)
    .toMatchObject({ minutes: 25, notes: 'Weak hand only' });
  await expect.poll(() => coach.read('attendance', 'plan.zoe')).toMatchObject({ state: 'out' });
});

test('a removed member loses the plan, and saves their unsent edits as a copy', async ({
  page,
  coach,
  newDevice,
}) => {
  const alex = await newAssistant();
  const { groupId } = await coach.call('createGroup', { name: 'Varsity staff' });
  await coach.seed(varsity(), planIn(groupId, { rosterGroupIds: ['varsity'] }));
  await signIn(page, coach, `/group/${groupId}`);
  const inviteCode = await page.getByTestId('invite-code').innerText();
  await alex.call('joinGroup', { inviteCode });

  const assistant = await newDevice();
  await signIn(assistant, alex, '/plan/plan');
  await expect(field(assistant, MINUTES)).toHaveValue('10');
  await assistant.context().setOffline(true);
  await field(assistant, MINUTES).fill('25');

  await button(page, 'Remove Alex Kim').click();
  await button(page, 'Remove').click();
  await expect(text(page, '1 coach')).toBeVisible();
  await expect(page.getByTestId('invite-code')).not.toHaveText(inviteCode);

  await assistant.context().setOffline(false);
  await expect(text(assistant, 'No such plan')).toBeVisible();
  await button(assistant, 'Go back').click();
  await button(assistant, 'Review').click();
  await button(assistant, 'Save as my copy').click();
  await expect
    .poll(() => alex.list('plans'))
    .toMatchObject([{ groupId: null, rosterGroupIds: [], blocks: { b1: { minutes: 25 } } }]);
  expect((await coach.read('plans', 'plan')).blocks.b1.minutes).toBe(10);
  await assistant.goto('/attendance/plan');
  await expect(text(assistant, 'No such practice')).toBeVisible();
});

test("a coach leaves another's group, and deletes their own but keeps its plan", async ({ page, coach }) => {
  const head = await newCoach({ displayName: 'Jo Park' });
  await head.seed(planIn(await newGroup(head, coach)));
  await coach.seed(make('plans', 'mine', { title: 'My own practice', groupId: await newGroup(coach) }));
  await signIn(page, coach, '/plans');
  await expect(page.getByTestId('plan-row')).toHaveCount(2);
  await openTab(page, 'Connect');
  await page.getByRole('radio', { name: 'Coaches' }).click();

  await button(page, /Owned by Jo Park/).click();
  await button(page, 'Leave group').click();
  await button(page, 'Leave').click();
  await button(page, /Owned by you/).click();
  await button(page, 'Delete group').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Coach together')).toBeVisible();
  await openTab(page, 'Plans');
  await expect(page.getByTestId('plan-row')).toHaveText([/My own practice/]);

  await page.context().setOffline(true);
  await openTab(page, 'Connect');
  await page.getByRole('radio', { name: 'Coaches' }).click();
  await button(page, 'New coach group').click();
  await field(page, 'Name').fill('Juniors staff');
  await button(page, 'Create group').click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Juniors staff');
});

test("an assistant follows a shared season's unplanned practice, and a shared drill", async ({
  page,
  coach,
}) => {
  const alex = await newAssistant();
  const groupId = await newGroup(coach, alex);
  await coach.seed(
    varsity(),
    make('seasons', 'season', { groupId, rosterGroupIds: ['varsity'] }),
    make('events', 'practice', { type: 'practice', planId: 'practice' }),
    make('drills', 'drill', { groupId }),
  );
  await signIn(page, alex, '/attendance/practice');
  await checkbox(page, 'Zoe Okafor IN').click();
  await answer(coach, 'practice', 'maya', 'out');
  await expect(headcount(page, '1 in, 1 out, 1 unknown')).toBeVisible();
  await expect.poll(() => coach.read('attendance', 'practice.zoe')).toMatchObject({ state: 'in' });

  await page.goto('/drill/drill');
  await expect(text(page, 'Give and go')).toBeVisible();
  await coach.edit(updateRecord('drills', 'drill', { name: 'Backdoor cut' }));
  await expect(text(page, 'Updated by another coach')).toBeVisible();
  await expect(text(page, 'Backdoor cut')).toBeVisible();
});
