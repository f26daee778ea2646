export type TaskRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs each task after the one before has settled. */
export function oneAtATime(): TaskRunner {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => (last = last.then(task, task));
}

/** Doubles from one second to fifteen. */
export function backoffMs(failures: number): number {
  return Math.min(1000 * 2 ** (failures - 1), 15_000);
}
