import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type Environment = Record<string, string | undefined>;

/** Expo needs no account or network for any of our commands. */
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

export const EXPO_CLI = require.resolve('expo/bin/cli');

export async function runExpo(args: string[], environment: Environment): Promise<void> {
  const env = { ...process.env, ...EXPO_ENVIRONMENT, ...environment };
  const [exitCode] = await once(
    spawn(process.execPath, [EXPO_CLI, ...args], { stdio: ['ignore', process.stderr, process.stderr], env }),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`expo ${args[0]} failed.`);
}

/** Ends a command with one line, and no stack, when it fails. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
