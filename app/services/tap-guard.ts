import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH, type Tap } from "@/utils/double-tap";

let last: (Tap & { hasChangedScreen?: boolean }) | undefined;

/** Call it as something comes or goes under the finger: a double tap's second half is then ignored. */
export function guardAgainstDoubleTap(): void {
  if (last) last.hasChangedScreen = true;
}

/** Notes a finger that comes down, and says whether to ignore it. */
export function beginTap(tap: Tap): boolean {
  const isRepeat =
    last?.hasChangedScreen === true &&
    tap.at - last.at <= DOUBLE_TAP_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) <= DOUBLE_TAP_REACH;
  last = tap;
  return isRepeat;
}

export function endTap(at: number): void {
  if (last) last.at = at;
}
