import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name, options = {}) => ({
  extends: true,
  test: { name, include: [`test/${name}/**/*.test.ts`], ...options },
});
const onEmulators = {
  testTimeout: 90_000,
  hookTimeout: 90_000,
  fileParallelism: false,
  globalSetup: 'test/support/emulator-setup.ts',
};

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    env: { METADATA_SERVER_DETECTION: 'none' },
    projects: [
      project('unit', { testTimeout: 60_000 }),
      project('rules', onEmulators),
      project('functions', onEmulators),
      project('release', { testTimeout: 60_000 }),
    ],
  },
});
