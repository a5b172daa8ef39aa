import type { Clock } from "./clock";
import type { FaultReporter } from "./faults";

const POLL_MS = 1000;

export interface RecurringJob {
  /** Measured on the given clock. With 0 the job runs at each poll. */
  everyMs: number;
  run(): Promise<void>;
}

/**
 * Runs the job now and whenever it is due, never twice at once. The result stops it, and waits for
 * a run that is under way.
 */
export function schedule(
  job: RecurringJob,
  clock: Clock,
  report: FaultReporter
): () => Promise<void> {
  let lastRunAt = -Infinity;
  let running: Promise<void> | undefined;

  function poll(): void {
    const now = clock.now();
    if (running || Math.abs(now - lastRunAt) < job.everyMs) return;
    lastRunAt = now;
    running = job
      .run()
      .catch(report)
      .finally(() => (running = undefined));
  }

  poll();
  const timer = setInterval(poll, POLL_MS);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
