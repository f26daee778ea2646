import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Environment } from '@/scripts/run';

export type StopServer = () => Promise<unknown>;

interface Options {
  readonly cwd?: string;
  readonly environment: Environment;
  readonly logFile: string;
  /** The line that the program prints once it serves. */
  readonly readyLine: RegExp;
}

/** Starts a program, logs it to a file and waits until it is ready. It never outlives this process. */
export async function startInBackground(
  program: string,
  args: string[],
  options: Options,
): Promise<StopServer> {
  const env = { ...process.env, ...options.environment };
  // In its own process group, Ctrl-C reaches it once, from here. A second would skip the emulators' export.
  const child = spawn(program, args, {
    cwd: options.cwd,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  const stop = (): Promise<unknown> => {
    if (!child.killed) child.kill('SIGINT');
    return exited;
  };
  process.once('exit', stop);

  const log = createWriteStream(options.logFile);
  await new Promise<void>((resolve, reject) => {
    for (const output of [child.stdout, child.stderr]) {
      createInterface(output).on('line', (line) => {
        log.write(`${line}\n`);
        if (options.readyLine.test(line)) resolve();
      });
    }
    void exited.then(
      () => reject(new Error(`A server stopped while starting. See ${options.logFile}.`)),
      reject,
    );
  });
  return stop;
}

/** Keeps servers running until Ctrl-C, then stops them and waits for each. */
export function stopOnInterrupt(stops: StopServer[]): void {
  const stopAll = (): void =>
    void Promise.allSettled(stops.map((stop) => stop())).then(() => process.exit(0));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopAll);
}
