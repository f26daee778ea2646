import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { PHONE, renderApp, TABLET } from './support/app';
import { seedClub, seedEmptyAccount, SHARE_CODE } from './support/seed';

/** Route file, URL, text expected with the club's data, text expected in an empty account. */
const ROUTES = [
  ['(coach)/(tabs)/index', '/', 'Tuesday practice', "Let's get started"],
  ['(coach)/(tabs)/plans', '/plans', 'Tuesday practice', 'No plans yet'],
  ['(coach)/(tabs)/season', '/season', 'Tuesday practice', 'No season yet'],
  ['(coach)/(tabs)/season', '/season?view=timeline', 'Home game', 'No season yet'],
  ['(coach)/(tabs)/season', '/season?view=goals', 'Break the press', 'No season yet'],
  ['(coach)/(tabs)/season', '/season?view=skills', 'Passing', 'No season yet'],
  ['(coach)/(tabs)/season', '/season?view=review', 'Weekly load', 'No season yet'],
  ['(coach)/(tabs)/connect', '/connect', 'Zoë Laurent', 'No athletes yet'],
  ['(coach)/(tabs)/connect', '/connect?view=attendance', 'Tuesday practice', 'Nothing coming up'],
  ['(coach)/(tabs)/connect', '/connect?view=coaches', 'Varsity staff', 'Coach together'],
  ['(coach)/(tabs)/learn', '/learn', 'Practice basics', 'No courses yet'],
  ['(coach)/attendance/[planId]', '/attendance/plan', 'Maya Chen', 'No such practice'],
  ['(coach)/course/[courseId]/index', '/course/basics', 'Pick one goal', 'No such course'],
  ['(coach)/course/[courseId]/[lessonId]', '/course/basics/goal', 'Start small', 'No such course'],
  ['(coach)/drill/[id]', '/drill/drill', 'Give and go', 'No such drill'],
  ['(coach)/drills', '/drills', 'Give and go', 'No starter drills'],
  ['(coach)/group/[id]', '/group/staff', 'ABCD2345', 'No such coach group'],
  ['(coach)/locations', '/locations', 'Main gym', 'No locations yet'],
  ['(coach)/plan/[id]', '/plan/plan', 'Layup lines', 'No such plan'],
  ['(coach)/run/[planId]', '/run/plan', 'Block 1 of 2', 'No such plan'],
  ['(coach)/settings', '/settings', '1 location', 'Add your gyms, rinks and fields'],
  ['(coach)/unsynced', '/unsynced', 'All clear', 'All clear'],
  ['(coach)/wrap-up/[planId]', '/wrap-up/plan', 'Planned 20 min', 'No such plan'],
  ['+not-found', '/unknown', 'No such page', 'No such page'],
  ['link', '/link#token', 'Almost there', 'Almost there'],
  ['s/index', '/s', 'Open a shared plan', 'Open a shared plan'],
  ['s/[code]', `/s/${SHARE_CODE}`, 'Layup lines', "You're offline"],
].map(([file, url, clubText, emptyText]) => ({ file, url, clubText, emptyText }));

const SIGNED_OUT_ROUTES = [{ file: 'sign-in', url: '/sign-in', text: 'Forgot password' }];

const getSegments = (file) => file.split('/').filter((segment) => segment !== 'index');

test('every route file has a test case', () => {
  const routeFiles = readdirSync('app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace(/\.tsx$/, ''));
  const testedFiles = new Set([...ROUTES, ...SIGNED_OUT_ROUTES].map(({ file }) => file));

  expect([...testedFiles].sort()).toEqual(routeFiles.sort());
});

describe.each(ROUTES)('$url', ({ file, url, clubText, emptyText }) => {
  test.each([
    ['phone', PHONE],
    ['tablet', TABLET],
  ])('renders the club on a %s', async (_device, windowSize) => {
    seedClub();
    const app = await renderApp(url, windowSize);

    expect(app.getSegments()).toEqual(getSegments(file));
    expect(screen.getAllByText(clubText)[0]).toBeOnTheScreen();
  });

  test('renders an empty account', async () => {
    seedEmptyAccount();
    await renderApp(url);

    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });
});

test.each(SIGNED_OUT_ROUTES)('$url renders when signed out', async ({ url, text }) => {
  await renderApp(url);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a coach route redirects to sign-in when signed out', async () => {
  const app = await renderApp('/plans');

  expect(app.getPathname()).toBe('/sign-in');
});
