import { useDeferredValue, useMemo } from "react";
import { useShallow } from "zustand/shallow";
import {
  isRowEntry,
  lengthOfRows,
  listEntriesOf,
  type ListEntry,
  type ListSource,
  type ListView,
} from "@domain/day-list";
import { useClock } from "@/stores/clock";
import { useReservations } from "@/stores/reservations";
import { useIsRunningList } from "./use-tonight";

const NO_ENTRIES: ListEntry[] = [];
/** More than a list draws at its top, on any screen. */
const DRAWN_AT_MOST = 60;

function selectorOf(view: ListView): (source: ListSource) => ListEntry[] {
  let known: ListSource | undefined;
  let entries = NO_ENTRIES;
  return (source) => {
    if (source.days === known?.days && source.walkInDays === known.walkInDays) return entries;
    known = source;
    const next = listEntriesOf(source, view);
    if (next.length !== entries.length || next.some((entry, index) => entry !== entries[index]))
      entries = next;
    return entries;
  };
}

/** The same array for as long as the order is, so that a change within a row renders no list. */
export function useListEntries(
  { date, filter, isUnfolded }: Omit<ListView, "now">,
  isOutOfSight?: boolean
): ListEntry[] {
  const isRunning = useIsRunningList(date) && !isOutOfSight;
  const now = useClock(
    useShallow(({ today, time, minute }) => (isRunning ? { date: today, time, minute } : undefined))
  );
  const select = useMemo(
    () => (isOutOfSight ? () => NO_ENTRIES : selectorOf({ date, filter, isUnfolded, now })),
    [date, filter, isUnfolded, now, isOutOfSight]
  );
  return useReservations(select);
}

/**
 * Draws a new `visit` in two steps: first the rows in view, while those below still hold what they
 * held, and then the rest. Nothing is taken down only to be built again.
 */
export function useRowsInViewFirst(
  entries: ListEntry[],
  visit: string,
  rowsInView: number
): ListEntry[] {
  const drawnVisit = useDeferredValue(visit);
  const drawn = useDeferredValue(entries);
  if (drawnVisit === visit) return entries;
  const inView = entries.slice(0, lengthOfRows(entries, rowsInView));
  if (inView.length === entries.length) return entries;
  const below = drawn.slice(0, DRAWN_AT_MOST).filter(isRowEntry).slice(rowsInView);
  return [...inView, ...below.filter((entry) => !inView.includes(entry))];
}
