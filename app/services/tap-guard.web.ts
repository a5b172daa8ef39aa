// A browser also focuses fields and opens pickers by itself, so here an unseen shield takes the tap.
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH, type Tap } from "@/utils/double-tap";

// A slow phone may draw for longer than a double tap lasts, while the second tap waits in its queue.
const LONGEST_DRAWING_MS = 1000;
const QUEUE_MS = 50;

const shield = document.createElement("div");
let last: Tap | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function lowerAfter(delay: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => shield.remove(), Math.max(delay, QUEUE_MS));
}

export function guardAgainstDoubleTap(): void {
  if (!last || shield.isConnected) return;
  const age = Date.now() - last.at;
  if (age > LONGEST_DRAWING_MS) return;
  shield.style.cssText = `position: fixed; z-index: 10000; touch-action: manipulation;
    left: ${last.x - DOUBLE_TAP_REACH}px; top: ${last.y - DOUBLE_TAP_REACH}px;
    padding: ${DOUBLE_TAP_REACH}px; border-radius: 50%`;
  document.body.append(shield);
  lowerAfter(Math.min(DOUBLE_TAP_MS, DOUBLE_TAP_MS - age));
}

export function watchTaps(): () => void {
  function noteLift({ target, clientX, clientY }: PointerEvent): void {
    if (target === shield) return lowerAfter(0);
    shield.remove();
    last = { x: clientX, y: clientY, at: Date.now() };
  }
  // The shield outstays a finger that rests on it, or the click would fall through.
  shield.onpointerdown = (press) => {
    press.preventDefault();
    lowerAfter(LONGEST_DRAWING_MS);
  };
  addEventListener("pointerup", noteLift, true);
  return () => removeEventListener("pointerup", noteLift, true);
}
