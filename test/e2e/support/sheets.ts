import { getTopLayer } from '@/test/e2e/support/layout';
import { button, field, sheet } from '@/test/e2e/support/test';
import { localDate } from '@/utils/wall-clock';

const PLAN = '/plan/:planId';
const STATIONS_PLAN = '/plan/stations';
const DRILL = '/drill/drill';
const OPEN_SCHEDULE_IMPORT = ['Season menu', /^Import schedule/];

const fillField = (label, value) => (layer) => field(layer, label).fill(value);
const pasteSchedule = (date) => fillField('Or paste a table', `Date,Time,Opponent\n${date},18:00,Herons`);
const waitForButton = (name) => (layer) => button(layer.page(), name).waitFor();
const clickFirstBlock = (layer) => layer.getByTestId('block').getByRole('button').first().click();

/** The sheet's title, the path that it opens from, and the steps: a control's name, or a function of the top layer. */
const SHEET_STEPS = [
  ['Generate practice', '/', ['Generate practice']],
  ['Build from library', '/', ['Build from library', 'Build', waitForButton('Accept')]],
  ['Swap warmup', '/', ['Build from library', 'Build', /^Swap /]],
  ['New plan', '/plans', ['New plan']],
  ['Copy a plan', '/plans', ['New plan', /^Copy a plan/]],
  ['Details', PLAN, [/^Details:/]],
  ['Block 1 of', PLAN, [clickFirstBlock]],
  ['Block 1 of', STATIONS_PLAN, [clickFirstBlock]],
  ['Choose a drill', PLAN, ['From library']],
  ['Analysis', PLAN, ['Analyze']],
  ['Share plan', PLAN, ['Share']],
  ['Revoke the code?', PLAN, ['Share', /^Revoke/]],
  ['This plan', PLAN, ['More actions']],
  ['Refit', PLAN, ['More actions', /^Refit/]],
  ['Print', PLAN, ['More actions', /^Print or PDF/]],
  ['Delete this plan?', PLAN, ['More actions', /^Delete/]],
  ['This practice', '/run/:planId', ['More actions']],
  ['Kind', '/drills', ['Kind']],
  ['Transition defense', '/drills', [/^More for Transition/]],
  ['Add to plan', '/drills', [/^More for Transition/, /^Add to plan/]],
  [
    'Three-player weave',
    '/drills',
    ['Starter drills', fillField('Search drills', 'weave'), /^Three-player weave/],
  ],
  ['Details', DRILL, ['Details']],
  ['Step 1 of', DRILL, ['Edit step']],
  ['AI feedback', DRILL, ['AI feedback']],
  ['Delete this drill?', DRILL, ['More', /^Delete drill/]],
  ['Seasons', '/season', ['Switch season']],
  ['New season', '/season', ['Switch season', 'Create season']],
  ['Northgate', '/season', ['Season menu']],
  ['Weekly practices', '/season', ['Season menu', /^Add weekly practices/]],
  ['Import schedule', '/season', OPEN_SCHEDULE_IMPORT],
  ['Which date is it?', '/season', [...OPEN_SCHEDULE_IMPORT, pasteSchedule('03/04/2027'), 'Preview']],
  [
    'Import schedule',
    '/season?view=timeline',
    [...OPEN_SCHEDULE_IMPORT, pasteSchedule(localDate()), 'Preview', waitForButton('Import 1 event')],
  ],
  ['Team link', '/season', ['Season menu', /^Team link/]],
  ['Edit season', '/season', ['Season menu', /^Edit season/]],
  ['Delete this season?', '/season', ['Season menu', /^Delete season/]],
  ['New event', '/season', ['Add event']],
  ['Transition defense', '/season', [/Transition defense/]],
  ['Edit event', '/season', [/Transition defense/, /^Edit event/]],
  ['New phase', '/season?view=timeline', ['Add phase']],
  ['Edit objective', '/season?view=goals', [/^Edit Break a full-court press/]],
  ['Dribbling', '/season?view=skills', [/^History of Dribbling/]],
  ['Edit skill', '/season?view=skills', [/^History of Dribbling/, 'Rename or delete']],
  ['Add athletes', '/connect', ['Add athletes']],
  ['Import a roster', '/connect', ['Import']],
  ['Anastasia', '/connect', [/Anastasia/]],
  ['Delete Anastasia', '/connect', [/Anastasia/, 'Delete']],
  ['Season attendance', '/connect', [/Season attendance/]],
  ['New coach group', '/connect?view=coaches', ['New coach group']],
  ['Join a coach group', '/connect?view=coaches', ['Join with a code']],
  ['Roster groups', '/attendance/:planId', ['Roster groups']],
  ['New roster group', '/attendance/:planId', ['Roster groups', 'New roster group']],
  ['Share plans', '/group/:groupId', [/^Plans/]],
  ['Remove', '/group/:groupId', [/^Remove /]],
  ['Delete Falcons staff?', '/group/:groupId', ['Delete group']],
  ['Edit location', '/locations', [/Abraham Lincoln/]],
  ['Edit profile', '/settings', [/^Name/]],
  ['Change password', '/settings', [/^Change password/]],
  ['Sign out?', '/settings', [/^Sign out/]],
  ['Delete account', '/settings', [/^Delete account/]],
];

async function runStep(page, step) {
  const layer = await getTopLayer(page);
  if (typeof step === 'function') return step(layer);
  const options = { name: step, exact: true };
  await button(layer, step)
    .or(layer.getByRole('radio', options))
    .or(layer.getByRole('checkbox', options))
    .first()
    .click();
}

/** In the shape of `ROUTES`, so that the `app` fixture opens a sheet by name too. */
export const SHEETS = SHEET_STEPS.map(([title, path, steps]) => ({
  name: `The "${title}" sheet on ${path}`,
  account: 'club',
  path,
  async open(page, _params, url) {
    await page.goto(url);
    for (const step of steps) await runStep(page, step);
  },
  getLandmark: (page) => sheet(page, title).last(),
}));
