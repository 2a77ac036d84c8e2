/**
 * Returns a function that runs `task` one call at a time. All calls made during a run share one
 * further run, so each caller's promise covers the state at the time of its call.
 */
export function coalesceCalls(task) {
  let activeRun = null;
  let queuedRun = null;

  function startRun() {
    queuedRun = null;
    activeRun = task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  }

  return function requestRun() {
    if (queuedRun) return queuedRun;
    if (!activeRun) return startRun();
    queuedRun = activeRun.then(startRun, startRun);
    return queuedRun;
  };
}

/**
 * Calls `task(item)` for all `items`, at most `concurrency` at a time. After a failure it starts
 * no further item, waits for the running ones, and rejects with the first error.
 */
export async function runConcurrently(items, concurrency, task) {
  const errors = [];
  let nextIndex = 0;

  async function runWorker() {
    while (nextIndex < items.length && errors.length === 0) {
      const item = items[nextIndex];
      nextIndex += 1;
      await task(item).catch((error) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
