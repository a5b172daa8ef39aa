// Safari lacks scroll anchoring.
import { useLayoutEffect, useRef, type RefObject } from "react";
import type { ListEntry } from "@domain/day-list";

function anchorRows(scroller: HTMLElement): { restore: () => void; stop: () => void } {
  const content = scroller.firstElementChild as HTMLElement;
  let anchors: { cell: HTMLElement; top: number }[] = [];

  function note(): void {
    const { scrollTop, clientHeight } = scroller;
    const cells =
      scrollTop > 0 ? content.querySelectorAll<HTMLElement>("[data-testid=list-cell]") : [];
    anchors = [...cells]
      .map((cell) => ({ cell, top: cell.offsetTop }))
      .filter(({ top }) => top >= scrollTop && top < scrollTop + clientHeight)
      .slice(0, 3);
  }

  // The middle shift of three, since one of the rows may itself be what has moved.
  function restore(): void {
    if (anchors.length === 0 || scroller.scrollTop === 0) return;
    const shifts = anchors
      .flatMap(({ cell, top }) => (cell.isConnected ? [cell.offsetTop - top] : []))
      .sort((a, b) => a - b);
    const shift = shifts[Math.floor(shifts.length / 2)];
    if (shift) scroller.scrollTop += shift;
    note();
  }

  function onScroll(): void {
    restore();
    note();
  }

  const sizes = new ResizeObserver(restore);
  sizes.observe(content);
  scroller.style.overflowAnchor = "none";
  scroller.addEventListener("scroll", onScroll, { passive: true });
  return {
    restore,
    stop() {
      sizes.disconnect();
      scroller.removeEventListener("scroll", onScroll);
    },
  };
}

/** Keeps the rows in view where they are when something above them changes. */
export function useSteadyRows(scroller: RefObject<HTMLElement | null>, entries: ListEntry[]): void {
  const anchoring = useRef<ReturnType<typeof anchorRows>>(null);
  useLayoutEffect(() => {
    anchoring.current = anchorRows(scroller.current!);
    return anchoring.current.stop;
  }, [scroller]);
  useLayoutEffect(() => anchoring.current?.restore(), [entries]);
}
