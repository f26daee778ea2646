/** The last task queued under each key, while any task of that key is pending. */
const lastTasks = new Map<string, Promise<unknown>>();

/** Starts `task` once every earlier task with the same `key` in this instance has settled. */
export async function runSerially<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
  const queuedTask = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
  lastTasks.set(key, queuedTask);
  try {
    return await queuedTask;
  } finally {
    if (lastTasks.get(key) === queuedTask) lastTasks.delete(key);
  }
}
