export interface DeferredTask {
  request(): void;
  cancel(): void;
  /** Cancels, and ignores later requests. */
  stop(): void;
}

/** Runs the task once for all the requests that come within `delayMs` of the first. */
export function shortlyAfter(delayMs: number | (() => number), task: () => unknown): DeferredTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  const cancel = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };
  const run = (): void => {
    cancel();
    task();
  };
  const request = (): void => {
    if (!isStopped) timer ??= setTimeout(run, typeof delayMs === "number" ? delayMs : delayMs());
  };
  const stop = (): void => {
    isStopped = true;
    cancel();
  };
  return { request, cancel, stop };
}
