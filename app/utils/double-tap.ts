/** A tap repeats the one before if it begins this soon after it, and this near to it. */
export const DOUBLE_TAP_MS = 320;
export const DOUBLE_TAP_REACH = 32;

export interface Tap {
  x: number;
  y: number;
  at: number;
}
