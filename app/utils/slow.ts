/** A wait shows its spinner only after this long. */
export const SLOW_AFTER_MS = 1000;
