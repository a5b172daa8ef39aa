// In a browser FlatList switches days too slowly, and FlashList and Legend List more slowly still.
import { clsx } from "clsx";
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { lengthOfRows } from "@domain/day-list";
import { Box } from "@/components/common/Elements";
import { useRowWindow } from "@/hooks/use-row-window.web";
import { useSteadyRows } from "@/hooks/use-steady-rows.web";
import { useVisitState } from "@/hooks/use-visit-state";
import { FIRST_SCREENFUL } from "@/utils/list-ruler";
import type { EntryListProps } from "./EntryList";
import { cellLook } from "./ListLine";

/** None, since a new day's header is measured before it shows. */
export const SPARE_ROWS = 0;

// Placed and contained like this, a change inside it lays out nothing around it.
const SCROLLER =
  "absolute inset-0 web:overflow-y-auto web:overflow-x-hidden web:[contain:strict] web:[will-change:scroll-position]";
// A browser keeps the picture of such a part until something in it changes.
const PAINTED_APART = "web:isolate";
const OUT_OF_VIEW = "web:[contain-intrinsic-height:auto_82px] web:[content-visibility:auto]";

export function EntryList({
  entries,
  keys,
  ruler,
  visit,
  firstRows,
  header,
  footer,
  empty,
  draw,
  onMeasure,
  onScroll,
  ref,
}: EntryListProps): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const head = useRef<HTMLDivElement>(null);
  const [topRow, setTopRow] = useVisitState(visit, 0);
  const { from, to } = useRowWindow(entries, topRow, firstRows);
  const firstScreenful = lengthOfRows(entries, Math.max(firstRows, FIRST_SCREENFUL));

  function follow({ scrollTop }: HTMLElement): void {
    onScroll(scrollTop);
    setTopRow(ruler.rowAt(scrollTop));
  }

  const measureFrame = useEffectEvent(() => {
    onMeasure("header", head.current!.offsetHeight);
    onMeasure("view", scroller.current!.clientHeight);
  });
  // A screen that is covered has no size, and doesn't scroll until it is back.
  const onResize = useEffectEvent(() => {
    if (!scroller.current?.clientHeight) return;
    measureFrame();
    follow(scroller.current);
  });
  useLayoutEffect(() => {
    if (visit > 0) measureFrame();
  }, [visit]);
  const [watchCell] = useState(() => {
    const sizes = new ResizeObserver((changes) => {
      for (const cell of changes.map(({ target }) => target as HTMLElement))
        ruler.measure(cell.dataset.key!, cell.getBoundingClientRect().height);
    });
    return (cell: HTMLDivElement) => {
      sizes.observe(cell);
      return () => sizes.unobserve(cell);
    };
  });
  useLayoutEffect(() => {
    const sizes = new ResizeObserver(() => onResize());
    const view = scroller.current!;
    for (const part of [view, view.firstElementChild!, head.current!]) sizes.observe(part);
    return () => sizes.disconnect();
  }, []);
  useImperativeHandle(ref, () => ({ scrollTo: (top) => scroller.current?.scrollTo({ top }) }), []);
  useSteadyRows(scroller, entries);

  return (
    <Box className="relative flex-1">
      <div
        ref={scroller}
        data-testid="day-list"
        className={SCROLLER}
        onScroll={({ currentTarget }) => follow(currentTarget)}
      >
        <div className="px-3 pb-3">
          <div ref={head} className={PAINTED_APART}>
            {header}
          </div>
          <div style={{ height: ruler.heightOf(entries.slice(0, from), keys) }} />
          {entries.slice(from, to).map((entry, place) => (
            <div
              key={keys.get(entry)}
              ref={watchCell}
              data-testid="list-cell"
              data-key={keys.get(entry)}
              className={clsx(
                cellLook(from + place, entries.length),
                PAINTED_APART,
                from + place >= firstScreenful && OUT_OF_VIEW
              )}
            >
              {draw(entry)}
            </div>
          ))}
          <div style={{ height: ruler.heightOf(entries.slice(to), keys) }} />
          {entries.length === 0 && empty}
          {to === entries.length && footer}
        </div>
      </div>
    </Box>
  );
}
