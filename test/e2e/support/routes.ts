import { SHEETS } from '@/test/e2e/support/sheets';
import { button, field, text } from '@/test/e2e/support/test';

export const LONG_TITLE = 'Transition defense and the full-court press break before the regional semifinal';
export const LONG_SEASON_NAME = 'Northgate Community Falcons Under-14 Girls Competitive';

const COURSE_PATH = '/course/planning-a-practice';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true }).first();
const getTab = (page, name) => page.getByRole('tab', { name });

/**
 * - `file`: the route's module, relative to app/. The light viewer's pages have none.
 * - `path`: may hold `:name` parameters, which the `club` fixture supplies.
 * - `getLandmark`: an element that shows only when this screen has loaded.
 * - `parent`: the name of the route that Back leads to. `getOpener` is the control there that opens this one.
 */
const TAB_ROUTES = [
  {
    name: 'Home',
    file: '(coach)/(tabs)/index.tsx',
    path: '/',
    getLandmark: (page) => button(page, 'Open plan'),
  },
  {
    name: 'Plans',
    file: '(coach)/(tabs)/plans.tsx',
    path: '/plans',
    getLandmark: (page) => page.getByTestId('plan-row').first(),
    parent: 'Home',
    getOpener: (page) => getTab(page, 'Plans'),
  },
  {
    name: 'Calendar',
    file: '(coach)/(tabs)/season.tsx',
    path: '/season',
    getLandmark: (page) => button(page, 'Next month'),
    parent: 'Home',
    getOpener: (page) => getTab(page, 'Season'),
  },
  { name: 'Timeline', path: '/season?view=timeline', getLandmark: (page) => button(page, 'Add phase') },
  { name: 'Goals', path: '/season?view=goals', getLandmark: (page) => button(page, 'Add objective') },
  { name: 'Skills', path: '/season?view=skills', getLandmark: (page) => field(page, 'Rate for') },
  {
    name: 'Review',
    path: '/season?view=review',
    getLandmark: (page) => getHeading(page, 'Where the time went'),
  },
  {
    name: 'Roster',
    file: '(coach)/(tabs)/connect.tsx',
    path: '/connect',
    getLandmark: (page) => page.getByTestId('athlete-row').first(),
    parent: 'Home',
    getOpener: (page) => getTab(page, 'Connect'),
  },
  {
    name: 'Practices',
    path: '/connect?view=attendance',
    getLandmark: (page) => page.getByTestId('practice-row').first(),
  },
  {
    name: 'Coach groups',
    path: '/connect?view=coaches',
    getLandmark: (page) => getHeading(page, '1 coach group'),
  },
  {
    name: 'Learn',
    file: '(coach)/(tabs)/learn.tsx',
    path: '/learn',
    getLandmark: (page) => getHeading(page, 'Foundation'),
    parent: 'Home',
    getOpener: (page) => getTab(page, 'Learn'),
  },
];

/** These have the app's own Back button. */
const STACK_ROUTES = [
  {
    name: 'Course',
    file: '(coach)/course/[courseId]/index.tsx',
    path: COURSE_PATH,
    getLandmark: (page) => getHeading(page, 'Lessons'),
    parent: 'Learn',
    getOpener: (page) => button(page, /^Planning a practice/),
  },
  {
    name: 'Lesson',
    file: '(coach)/course/[courseId]/[lessonId].tsx',
    path: `${COURSE_PATH}/pick-one-goal`,
    getLandmark: (page) => getHeading(page, 'Choose from what you saw'),
    parent: 'Course',
    getOpener: (page) => button(page, /Pick one goal/),
  },
  {
    name: 'Plan editor',
    file: '(coach)/plan/[id].tsx',
    path: '/plan/:planId',
    getLandmark: (page) => page.getByTestId('block').first(),
    parent: 'Plans',
    getOpener: (page) => page.getByTestId('plan-row').filter({ hasText: LONG_TITLE }),
  },
  {
    name: 'Wrap-up',
    file: '(coach)/wrap-up/[planId].tsx',
    path: '/wrap-up/:planId',
    getLandmark: (page) => getHeading(page, 'Focus skills'),
    parent: 'Plan editor',
    menu: 'More actions',
    getOpener: (page) => button(page, /^Wrap up/),
  },
  {
    name: 'Run mode',
    file: '(coach)/run/[planId].tsx',
    path: '/run/:planId',
    getLandmark: (page) => page.getByRole('timer'),
    parent: 'Plan editor',
    getOpener: (page) => button(page, /^(Run|Resume)$/),
  },
  {
    name: 'Attendance board',
    file: '(coach)/attendance/[planId].tsx',
    path: '/attendance/:planId',
    getLandmark: (page) => page.getByRole('checkbox', { name: 'Hannah Weiss OUT', checked: true }),
    parent: 'Practices',
    getOpener: (page) => page.getByTestId('practice-row').filter({ hasText: LONG_TITLE }),
  },
  {
    name: 'Drill Library',
    file: '(coach)/drills.tsx',
    path: '/drills',
    getLandmark: (page) => button(page, `More for ${LONG_TITLE}`),
    parent: 'Home',
    getOpener: (page) => button(page, 'Drill Library'),
  },
  {
    name: 'Drill Designer',
    file: '(coach)/drill/[id].tsx',
    path: '/drill/drill',
    getLandmark: (page) => page.getByRole('group', { name: 'Court', exact: true }),
    parent: 'Drill Library',
    getOpener: (page) => button(page, new RegExp(`^${LONG_TITLE}`)),
  },
  {
    name: 'Coach group',
    file: '(coach)/group/[id].tsx',
    path: '/group/:groupId',
    getLandmark: (page) => page.getByTestId('invite-code'),
    parent: 'Coach groups',
    getOpener: (page) => button(page, /^Falcons staff/),
  },
  {
    name: 'Locations',
    file: '(coach)/locations.tsx',
    path: '/locations',
    getLandmark: (page) => text(page, 'Eastside Rec Center'),
    parent: 'Home',
    getOpener: (page) => button(page, 'Locations'),
  },
  {
    name: 'Settings',
    file: '(coach)/settings.tsx',
    path: '/settings',
    getLandmark: (page) => getHeading(page, 'Your data'),
    parent: 'Home',
    getOpener: (page) => button(page, 'Settings'),
  },
  {
    name: 'Unsynced edits',
    file: '(coach)/unsynced.tsx',
    path: '/unsynced',
    getLandmark: (page) => text(page, 'All clear'),
    parent: 'Home',
  },
  {
    name: 'Not found',
    file: '+not-found.tsx',
    path: '/no-such-page',
    getLandmark: (page) => text(page, 'No such page'),
    parent: 'Home',
  },
];

const EMPTY_ACCOUNT_ROUTES = [
  { name: 'Empty Home', path: '/', getLandmark: (page) => text(page, "Let's get started") },
  { name: 'Empty Plans', path: '/plans', getLandmark: (page) => text(page, 'No plans yet') },
  { name: 'Empty Season', path: '/season', getLandmark: (page) => text(page, 'No season yet') },
  { name: 'Empty roster', path: '/connect', getLandmark: (page) => text(page, 'No athletes yet') },
  {
    name: 'Empty practices',
    path: '/connect?view=attendance',
    getLandmark: (page) => text(page, 'Nothing coming up'),
  },
  {
    name: 'Empty coach groups',
    path: '/connect?view=coaches',
    getLandmark: (page) => text(page, 'Coach together'),
  },
  { name: 'Empty Locations', path: '/locations', getLandmark: (page) => text(page, 'No locations yet') },
  {
    name: 'Starter drills',
    path: '/drills',
    getLandmark: (page) => button(page, / · \d+ min$/).first(),
  },
];

async function openCodeEntry(page) {
  await page.goto('/sign-in');
  await button(page, 'Enter code').click();
}

/** The web server gives /s to the light viewer, so `open` reaches the app's own two screens from sign-in. */
const VISITOR_ROUTES = [
  { name: 'Sign-in', file: 'sign-in.tsx', path: '/sign-in', getLandmark: (page) => button(page, 'Sign in') },
  {
    name: 'Magic link',
    file: 'link.tsx',
    path: '/link',
    getLandmark: (page) => getHeading(page, 'Get a new link'),
  },
  {
    name: 'Code entry in the app',
    file: 's/index.tsx',
    path: '/s',
    open: openCodeEntry,
    getLandmark: (page) => getHeading(page, 'Enter code'),
  },
  {
    name: 'Shared plan in the app',
    file: 's/[code].tsx',
    path: '/s/:code',
    async open(page, { code }) {
      await openCodeEntry(page);
      await field(page, 'Share code').fill(code);
      await button(page, 'Open plan').click();
    },
    getLandmark: (page) => getHeading(page, 'From the coach'),
  },
  { name: 'Viewer code entry', path: '/s', getLandmark: (page) => getHeading(page, 'Enter code') },
  { name: 'Viewer plan', path: '/s/:code', getLandmark: (page) => getHeading(page, 'From the coach') },
  { name: 'Team schedule', path: '/t/:token', getLandmark: (page) => getHeading(page, LONG_SEASON_NAME) },
  {
    name: 'Team plan',
    path: '/t/:token/:planId',
    getLandmark: (page) => getHeading(page, 'From the coach'),
    parent: 'Team schedule',
    getOpener: (page) => page.getByRole('link', { name: 'See the plan' }).first(),
  },
];

export const ROUTES = [
  ...TAB_ROUTES.map((route) => ({ ...route, account: 'club' })),
  ...STACK_ROUTES.map((route) => ({ ...route, account: 'club', hasBackButton: true })),
  ...EMPTY_ACCOUNT_ROUTES.map((route) => ({ ...route, account: 'empty' })),
  ...VISITOR_ROUTES.map((route) => ({ ...route, account: 'visitor' })),
];

export const getRoute = (name) => [...ROUTES, ...SHEETS].find((route) => route.name === name);
