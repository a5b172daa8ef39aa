import type { DOMAttributes, Touch } from "react";

const STILL_WITHIN = 10;

let start: Touch | undefined;

/** For a browser's element: runs `press` as one finger lifts without having moved, and drops its click. */
export function onLift(press: () => void): DOMAttributes<HTMLElement> {
  return {
    onTouchStart({ touches }) {
      start = touches.length === 1 ? touches[0] : undefined;
    },
    // The browser takes a finger over when it scrolls, or stops a scroll.
    onPointerCancel() {
      start = undefined;
    },
    onTouchEnd(lift) {
      const end = lift.changedTouches[0];
      if (!start || !end || !lift.cancelable) return;
      const moved = Math.hypot(end.clientX - start.clientX, end.clientY - start.clientY);
      if (moved > STILL_WITHIN) return;
      lift.preventDefault();
      press();
    },
  };
}
