import {
  findHorizontalOverflow,
  findSmallTouchTargets,
  findUnreachableControls,
  resizeViewport,
} from '@/test/e2e/support/layout';
import { test } from '@/test/e2e/support/route-fixtures';
import { expect, expectAccessible } from '@/test/e2e/support/test';

const SMALL_PHONE = { width: 360, height: 740 };
const VIEWPORTS = {
  '360×740': SMALL_PHONE,
  '390×844': { width: 390, height: 844 },
  '1280×800': { width: 1280, height: 800 },
  '1280×800 at 200% zoom': { width: 640, height: 400 },
};

async function expectNoneAtAnyViewport(page, findViolations) {
  for (const [name, viewport] of Object.entries(VIEWPORTS)) {
    await resizeViewport(page, viewport);
    await expect.poll(() => findViolations(page), { message: name }).toEqual([]);
  }
}

/** Call it in the `describe` block of the route or sheet called `name`. */
export function defineLayoutTests(name) {
  // One worker runs a route's tests in order, so that they share a page load.
  test.describe.configure({ mode: 'default' });

  test('has no serious axe finding', async ({ app }) => {
    await expectAccessible(await app.openRouteReadOnly(name));
  });

  test('has no touch target under 44 points', async ({ app }) => {
    const page = await app.openRouteReadOnly(name);
    await resizeViewport(page, SMALL_PHONE);
    expect(await findSmallTouchTargets(page)).toEqual([]);
  });

  test('does not overflow horizontally', async ({ app }) => {
    await expectNoneAtAnyViewport(await app.openRouteReadOnly(name), findHorizontalOverflow);
  });

  test('has no control that is covered or off screen', async ({ app }) => {
    await expectNoneAtAnyViewport(await app.openRoute(name), findUnreachableControls);
  });
}
