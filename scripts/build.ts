import { existsSync } from 'node:fs';
import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { readSettings } from '@/backend/settings';
import { buildWeb } from '@/scripts/build-web';
import { bundleFunctions } from '@/scripts/bundle-functions';
import { runCommand, runExpo } from '@/scripts/run';
import { nginxConfig } from '@/scripts/web-server';
import { appSettingsSchema } from '@/types/app-settings';
import { parseSettings } from '@/utils/validation';

const APP_SETTINGS = '.env';
const FUNCTION_SETTINGS = '.env.functions';

runCommand(async () => {
  if (existsSync(APP_SETTINGS)) process.loadEnvFile(APP_SETTINGS);
  const hasSettings = Object.keys(appSettingsSchema.shape).some((name) => process.env[name]);
  if (hasSettings) parseSettings(appSettingsSchema, process.env);
  // `firebase deploy` doesn't validate these, and an invalid one fails every call.
  if (existsSync(FUNCTION_SETTINGS)) readSettings(parseEnv(await readFile(FUNCTION_SETTINGS, 'utf8')));

  await rm('dist', { recursive: true, force: true });
  await bundleFunctions('backend/index.ts', 'dist/functions');
  if (existsSync(FUNCTION_SETTINGS)) await copyFile(FUNCTION_SETTINGS, 'dist/functions/.env');
  await buildWeb('dist/web', process.env, ['--clear']);
  await writeFile('dist/nginx.conf', nginxConfig(process.env));
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  for (const platform of ['ios', 'android']) {
    await runExpo(
      ['export', '--platform', platform, '--output-dir', `dist/${platform}`, ...bytecode],
      process.env,
    );
  }

  console.log('Built dist/web, dist/ios, dist/android and dist/functions.');
  if (!hasSettings)
    console.log(
      `There is no ${APP_SETTINGS}, so these bundles name no Firebase project. See docs/going-live.md.`,
    );
});
