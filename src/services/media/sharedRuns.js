// Callers who ask for a key while its task is running wait for that same run.
export function sharedRuns(task) {
  const running = new Map();
  return (key) => {
    if (!running.has(key))
      running.set(
        key,
        task(key).finally(() => running.delete(key)),
      );
    return running.get(key);
  };
}
