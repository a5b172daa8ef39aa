import { ONE_DAY_MS, ONE_HOUR_MS } from "@domain/days";

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export const machineClock: Clock = { now: () => Date.now() };

/** The result tells whether the clock has run for an hour since the start, or since it last leapt. */
export function steadinessOf(clock: Clock): () => boolean {
  let [askedAt, steadySince] = [-Infinity, 0];
  return () => {
    const now = clock.now();
    if (Math.abs(now - askedAt) > ONE_DAY_MS) steadySince = now;
    askedAt = now;
    return now - steadySince >= ONE_HOUR_MS;
  };
}
