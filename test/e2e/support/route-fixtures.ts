import { test as base, expect } from '@playwright/test';
import { fillClub } from '@/dev/sample/club';
import { TEST_STACK } from '@/dev/servers/stacks';
import { resizeViewport } from '@/test/e2e/support/layout';
import { getRoute, LONG_SEASON_NAME, LONG_TITLE } from '@/test/e2e/support/routes';
import { collectErrors, signIn } from '@/test/e2e/support/test';
import { newCoach } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { updateRecord } from '@/utils/edits/changes';
import { newStation } from '@/utils/practice/stations';
import { localDate } from '@/utils/wall-clock';

/** The sample club, with names long enough to overflow a row. */
async function createClub() {
  const coach = await newCoach({ displayName: 'Maximiliana-Alexandrina Featherstonehaugh' });
  await fillClub(TEST_STACK, coach, await newCoach());
  const planId = `falcons-${localDate()}`;
  await coach.edit([
    updateRecord('plans', planId, { title: LONG_TITLE }),
    updateRecord('seasons', 'falcons', { name: LONG_SEASON_NAME }),
    updateRecord('athletes', 'athlete0', { name: 'Anastasia Wolfeschlegelsteinhausenbergerdorff' }),
    updateRecord('locations', 'gym', { name: 'Abraham Lincoln Middle School and Recreation Center' }),
  ]);
  const stations = [newStation({ title: LONG_TITLE, drillId: 'drill' }), newStation()];
  await coach.seed(
    make('drills', 'drill', { name: LONG_TITLE }),
    make('plans', 'stations', {
      date: '2020-01-06',
      rosterGroupIds: ['falcons'],
      blocks: blocksOf({ stations }),
    }),
  );
  const { groupId } = await coach.read('seasons', 'falcons');
  const { code } = await coach.call('createShareCode', { planId });
  const { token } = await coach.call('createTeamLink', { seasonId: 'falcons' });
  return { coach, params: { planId, groupId, code, token } };
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  club: [async ({}, provide) => provide(await createClub()), { scope: 'worker' }],

  /** One page per account, shared by a worker's tests: a sign-in for each test would take too long. */
  devices: [
    async ({ browser, club }, provide) => {
      async function createDevice(coach) {
        const context = await browser.newContext();
        const device = { page: await context.newPage(), errors: [], reusableRoute: null };
        collectErrors(context, device.errors);
        if (coach) await signIn(device.page, coach);
        return device;
      }
      const devices = {
        club: await createDevice(club.coach),
        empty: await createDevice(await newCoach()),
        visitor: await createDevice(null),
      };
      await provide(devices);
      await Promise.all(Object.values(devices).map(({ page }) => page.context().close()));
    },
    { scope: 'worker' },
  ],

  /** Opens routes by name. A test that uses it also fails on an uncaught error or a console error. */
  app: async ({ devices, club: { params }, viewport }, provide) => {
    const getPath = ({ path }) => path.replace(/:(\w+)/g, (_match, name) => params[name]);

    async function expectRoute(name) {
      const route = getRoute(name);
      const { page } = devices[route.account];
      await expect(route.getLandmark(page)).toBeVisible();
      await expect(page).toHaveURL(getPath(route));
    }

    async function openRoute(name) {
      const route = getRoute(name);
      const device = devices[route.account];
      const isLoaded = device.reusableRoute === route;
      device.reusableRoute = null;
      await resizeViewport(device.page, viewport);
      if (!isLoaded)
        await (route.open
          ? route.open(device.page, params, getPath(route))
          : device.page.goto(getPath(route)));
      await expectRoute(name);
      return device.page;
    }

    /** For a test that changes no state, so that the next test can reuse the loaded page. */
    async function openRouteReadOnly(name) {
      const page = await openRoute(name);
      const route = getRoute(name);
      devices[route.account].reusableRoute = route;
      return page;
    }

    await provide({ expectRoute, openRoute, openRouteReadOnly });
    expect(Object.values(devices).flatMap(({ errors }) => errors.splice(0))).toEqual([]);
  },
});
