import { startFaultyNetwork } from '@/dev/servers/faulty-network';
import { TEST_STACK } from '@/dev/servers/stacks';
import { test as base, expect, field, signIn } from '@/test/e2e/support/test';
import { blocksOf, make } from '@/test/support/records';

/** `editor` is a page with a plan open, on a wide screen where every field shows, behind `network`. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  network: async ({}, provide) => {
    const network = await startFaultyNetwork(TEST_STACK);
    await provide(network);
    network.close();
  },
  editor: async ({ network, newDevice, coach }, provide) => {
    await coach.seed(make('plans', 'plan', { blocks: blocksOf({ title: 'Layups' }) }));
    const page = await newDevice({
      proxy: network.proxy,
      serviceWorkers: 'allow',
      viewport: { width: 1280, height: 800 },
    });
    await signIn(page, coach, '/plan/plan');
    await expect(field(page, 'Title')).toHaveValue('Tuesday practice');
    await provide(page);
  },
});

export const expectOnServer = (coach, fields) =>
  expect.poll(() => coach.read('plans', 'plan'), { timeout: 60_000 }).toMatchObject(fields);
