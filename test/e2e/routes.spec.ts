import { readdirSync } from 'node:fs';
import { tabToControl } from '@/test/e2e/support/layout';
import { defineLayoutTests } from '@/test/e2e/support/layout-tests';
import { test } from '@/test/e2e/support/route-fixtures';
import { getRoute, ROUTES } from '@/test/e2e/support/routes';
import { button, expect, field, sheet, text } from '@/test/e2e/support/test';

async function pressControl(page, control, key = 'Enter') {
  await tabToControl(page, control);
  await page.keyboard.press(key);
}

test.describe.configure({ mode: 'parallel' });

test('ROUTES lists every route module in app/', () => {
  const routeFiles = readdirSync('app', { recursive: true }).filter(
    (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
  );
  expect(ROUTES.flatMap(({ file }) => file ?? []).sort()).toEqual(routeFiles.sort());
});

for (const { name, parent, menu, getOpener, hasBackButton } of ROUTES) {
  test.describe(name, () => {
    defineLayoutTests(name);

    test('shows again after a reload', async ({ app }) => {
      const page = await app.openRoute(name);
      await page.reload();
      await app.expectRoute(name);
    });

    if (hasBackButton) {
      test(`its Back button leads to ${parent} after a deep link`, async ({ app }) => {
        await button(await app.openRoute(name), 'Back').click();
        await app.expectRoute(parent);
      });
    }

    if (getOpener) {
      test(`the browser's Back returns to ${parent}`, async ({ app }) => {
        const page = await app.openRoute(parent);
        if (menu) await button(page, menu).click();
        await getOpener(page).click();
        await app.expectRoute(name);
        await page.goBack();
        await app.expectRoute(parent);
      });
    }
  });
}

for (const [entryName, planName] of [
  ['Code entry in the app', 'Shared plan in the app'],
  ['Viewer code entry', 'Viewer plan'],
]) {
  async function openPlanByKeyboard({ app, club }) {
    const page = await app.openRoute(entryName);
    await tabToControl(page, field(page, 'Share code'));
    await page.keyboard.type(`${club.params.code}\n`);
    return page;
  }

  test(`${entryName} opens a plan by keyboard`, async ({ app, club }) => {
    await openPlanByKeyboard({ app, club });
    await app.expectRoute(planName);
  });

  test(`${planName}: the browser's Back returns to the code entry`, async ({ app, club }) => {
    const page = await openPlanByKeyboard({ app, club });
    await app.expectRoute(planName);
    await page.goBack();
    await app.expectRoute(entryName);
  });
}

test.describe('by keyboard, with a visible focus', () => {
  for (const name of [
    'Settings',
    'Plan editor',
    'Attendance board',
    'Coach group',
    'Drill Designer',
    'Course',
    'Lesson',
    'Team plan',
  ]) {
    const { parent, getOpener } = getRoute(name);
    test(`${parent} opens ${name}`, async ({ app }) => {
      const page = await app.openRoute(parent);
      await pressControl(page, getOpener(page));
      await app.expectRoute(name);
    });
  }

  for (const [name, label, sheetTitle] of [
    ['Home', 'Generate practice', 'Generate practice'],
    ['Calendar', 'Add event', 'New event'],
    ['Timeline', 'Add phase', 'New phase'],
    ['Roster', /Zoë Laurent/, /athlete|Zoë/i],
    ['Coach group', /^Plans/, 'Share plans'],
    ['Settings', /^Change password/, /password/i],
    ['Empty Home', 'Create season', 'New season'],
    ['Empty roster', 'Import a roster', 'Import a roster'],
  ]) {
    test(`${name} opens its sheet`, async ({ app }) => {
      const page = await app.openRoute(name);
      await pressControl(page, button(page, label));
      await expect(sheet(page, sheetTitle)).toBeVisible();
    });
  }

  for (const [name, action, getControl] of [
    ['Goals', 'marks an objective achieved', (page) => field(page, 'Achieved: Box out on every shot')],
    ['Skills', 'rates a skill', (page) => field(page, 'Rate Dribbling').getByRole('radio').first()],
    ['Wrap-up', 'rates a focus skill', (page) => page.getByRole('radio').nth(3)],
    ['Review', 'switches to another view', (page) => page.getByRole('radio', { name: 'Goals' })],
    ['Attendance board', 'marks an athlete IN', (page) => field(page, 'Ruby Walsh IN')],
  ]) {
    test(`${name} ${action} with Space`, async ({ app }) => {
      const page = await app.openRoute(name);
      await expect(getControl(page)).not.toBeChecked();
      await pressControl(page, getControl(page), 'Space');
      await expect(getControl(page)).toBeChecked();
    });
  }

  for (const [name, firstName] of [
    ['Shared plan in the app', 'Grace'],
    ['Viewer plan', 'Leila'],
    ['Team schedule', 'Nora'],
    ['Team plan', 'Tess'],
  ]) {
    test(`${name} takes a family's answer`, async ({ app }) => {
      const page = await app.openRoute(name);
      await tabToControl(page, page.getByRole('combobox').first());
      await page.keyboard.type(firstName);
      const answer = page.getByRole('radiogroup', { name: firstName }).first().getByRole('radio').first();
      await pressControl(page, answer, 'Space');
      await expect(answer).toBeChecked();
    });
  }

  for (const [name, label] of [
    ['Unsynced edits', 'Done'],
    ['Not found', 'Go back'],
  ]) {
    test(`${name} leads to Home`, async ({ app }) => {
      const page = await app.openRoute(name);
      await pressControl(page, button(page, label));
      await app.expectRoute('Home');
    });
  }

  test('the tab bar switches tabs', async ({ app }) => {
    const page = await app.openRoute('Home');
    await pressControl(page, page.getByRole('tab', { name: 'Learn' }));
    await app.expectRoute('Learn');
  });

  test('Plan editor adds a block', async ({ app }) => {
    const page = await app.openRoute('Plan editor');
    await pressControl(page, button(page, 'Cooldown'));
    await expect(field(page, 'Minutes for Cooldown')).toBeVisible();
  });

  test('Run mode skips to the next block', async ({ app }) => {
    const page = await app.openRoute('Run mode');
    const position = await text(page, /^Block \d+ of/).textContent();
    await pressControl(page, button(page, 'Skip'));
    await expect(text(page, /^Block \d+ of/)).not.toHaveText(position);
  });

  test('Drill Designer places a player', async ({ app }) => {
    const page = await app.openRoute('Drill Designer');
    await pressControl(page, page.getByRole('radio', { name: 'Player B', exact: true }));
    await page.keyboard.press('a');
    await expect(button(page, /^Player B 1/)).toBeAttached();
  });

  test('Locations saves a new location', async ({ app }) => {
    const page = await app.openRoute('Locations');
    await pressControl(page, button(page, 'Add location'));
    await tabToControl(page, field(page, 'Name'));
    await page.keyboard.type('Harbor Rink');
    await pressControl(page, button(page, 'Save'));
    await expect(text(page, 'Harbor Rink')).toBeVisible();
  });

  test('Escape closes a sheet and returns the focus to its button', async ({ app }) => {
    const page = await app.openRoute('Calendar');
    await pressControl(page, button(page, 'Season menu'));
    await tabToControl(page, button(page, 'Import schedule'));
    await page.keyboard.press('Escape');
    await expect(button(page, 'Season menu')).toBeFocused();
  });

  test('Magic link offers a new link', async ({ app }) => {
    const page = await app.openRoute('Magic link');
    await pressControl(page, button(page, 'Email me a new link'));
    await expect(field(page, 'Email')).toBeVisible();
  });

  // Uses a page of its own, since the shared visitor page must stay signed out.
  test('Sign-in signs a coach in', async ({ page, club: { coach } }) => {
    await page.goto('/sign-in');
    await tabToControl(page, field(page, 'Email'));
    await page.keyboard.type(coach.email);
    await tabToControl(page, field(page, 'Password'));
    await page.keyboard.type(`${coach.password}\n`);
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
