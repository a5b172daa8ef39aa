import { useEffect, useEffectEvent, useState, type RefObject } from "react";
import { afterFrame } from "@/services/after-frame";

const FOCUSABLE = "button, input, select, textarea, a[href], [tabindex]";

function goRound(dialog: HTMLElement, key: KeyboardEvent): void {
  const stops = [...dialog.querySelectorAll<HTMLElement>(FOCUSABLE)].filter(
    (stop) => stop.tabIndex >= 0 && !stop.matches(":disabled") && stop.offsetParent !== null
  );
  if (key.shiftKey) stops.reverse();
  const focused = document.activeElement;
  const isWithin = focused !== dialog && dialog.contains(focused);
  if (isWithin && focused !== stops.at(-1)) return;
  key.preventDefault();
  stops[0]?.focus();
}

/** Takes the focus and gives it back. While the dialog is on top, Tab stays in it and Escape closes it. */
export function useDialogKeys(
  ref: RefObject<HTMLElement | null>,
  isTopmost: boolean,
  onClose: () => void
): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    // One of its fields may have taken it already.
    if (!ref.current!.contains(document.activeElement)) ref.current!.focus();
    return () =>
      void afterFrame().then(() => {
        if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
      });
  }, [ref, opener]);

  useEffect(() => {
    if (!isTopmost) return;
    function onKey(key: KeyboardEvent): void {
      if (key.key === "Tab") goRound(ref.current!, key);
      else if (key.key === "Escape" && !key.repeat && !key.isComposing) close();
    }
    // A text field keeps its keys from going further.
    document.addEventListener("keydown", onKey, true);
    return () => document.removeEventListener("keydown", onKey, true);
  }, [ref, isTopmost]);
}
