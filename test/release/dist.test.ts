import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { SAMPLE_LOGINS } from '@/dev/sample/club';
import { appSettings, BENCH_STACK, DEV_STACK, PROJECT_ID, TEST_STACK } from '@/dev/servers/stacks';
import { CALLABLES } from '@/types/callables';

// These read what `npm run build` has written.
const files = readdirSync('dist', { recursive: true })
  .map((name) => `dist/${name}`)
  .filter((path) => statSync(path).isFile());

test.each([
  /^dist\/web\/index.html$/,
  /^dist\/web\/s\/index.html$/,
  /^dist\/ios\/.*\.(hbc|js)$/,
  /^dist\/android\/.*\.(hbc|js)$/,
])('the build has %s', (pattern) => expect(files).toContainEqual(expect.stringMatching(pattern)));

test('no file holds a sample account or an address of the local servers', () => {
  const addresses = [DEV_STACK, TEST_STACK, BENCH_STACK]
    .flatMap((stack) => Object.values(appSettings(stack)))
    .filter((value) => value.startsWith('http'));
  const traces = [...addresses, ...Object.values(SAMPLE_LOGINS), PROJECT_ID, 'emulator-key'];
  const found = files.flatMap((path) => {
    const content = readFileSync(path);
    return traces.filter((trace) => content.includes(trace)).map((trace) => `${path}: ${trace}`);
  });
  expect(found).toEqual([]);
});

test('the functions bundle has every callable, and nothing from dev/ or test/', () => {
  const folders = new Set(
    readFileSync('dist/functions/index.js', 'utf8').match(/(?<=^\/\/ )\w+(?=\/\S+\.ts$)/gm),
  );
  expect([...folders].sort()).toEqual(['backend', 'constants', 'types', 'utils']);
  const functions = createRequire(import.meta.url)('../../dist/functions/index.js');
  expect(Object.keys(functions)).toEqual(expect.arrayContaining(Object.keys(CALLABLES)));
});
