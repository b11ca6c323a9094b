const lastTasksByKey = new Map<string, Promise<unknown>>();

/** Runs the tasks that share `key` one at a time, in call order. */
export function runSerially<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
  const result = (lastTasksByKey.get(key) ?? Promise.resolve()).then(task);
  lastTasksByKey.set(
    key,
    result.catch(() => undefined),
  );
  return result;
}

/** Lets later tasks start without waiting for the ones that are queued now. */
export function resetSerialQueues(): void {
  lastTasksByKey.clear();
}
