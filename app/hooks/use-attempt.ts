import { useState } from "react";
import { oneAtATime } from "@/utils/one-at-a-time";

export interface Attempt {
  isBusy: boolean;
  hasSucceeded: boolean;
  failure: unknown;
  /** Tasks run in the order given, so the last of several quick changes is the one that stays. */
  run: (task: () => Promise<unknown>) => Promise<void>;
}

export function useAttempt(): Attempt {
  const [inOrder] = useState(oneAtATime);
  const [running, setRunning] = useState(0);
  const [outcome, setOutcome] = useState<{ failure?: unknown } | null>(null);

  async function run(task: () => Promise<unknown>): Promise<void> {
    setRunning((count) => count + 1);
    setOutcome(null);
    const result = await inOrder(task).then(
      () => ({}),
      (failure: unknown) => ({ failure })
    );
    setOutcome((earlier) => ({ ...earlier, ...result }));
    setRunning((count) => count - 1);
  }

  const isBusy = running > 0;
  return {
    isBusy,
    hasSucceeded: !isBusy && outcome !== null && !outcome.failure,
    failure: outcome?.failure,
    run,
  };
}
