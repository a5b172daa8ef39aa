/**
 * Gives a function that runs the task, once for all the requests made before that run begins, and
 * never twice at a time. It uses no timer, since Android stops those in the background.
 */
export function coalesced(task: () => unknown): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let isWaiting = false;

  async function run(): Promise<void> {
    isWaiting = false;
    await task();
  }

  return () => {
    if (!isWaiting) latest = latest.then(run, run);
    isWaiting = true;
    return latest;
  };
}
