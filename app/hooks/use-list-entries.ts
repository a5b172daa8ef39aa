import { useDeferredValue } from "react";
import { useShallow } from "zustand/shallow";
import { isRowEntry, listEntriesOf, type ListEntry, type ListView } from "@domain/day-list";
import { useClock } from "@/stores/clock";
import { useReservations } from "@/stores/reservations";
import { useIsRunningList } from "./use-tonight";

const NO_ENTRIES: ListEntry[] = [];

/** The same array for as long as the order is, so that a change within a row renders no list. */
export function useListEntries(view: Omit<ListView, "now">, isOutOfSight?: boolean): ListEntry[] {
  const isRunning = useIsRunningList(view.date) && !isOutOfSight;
  const now = useClock(
    useShallow(({ today, time, minute }) => (isRunning ? { date: today, time, minute } : undefined))
  );
  return useReservations(
    useShallow((state) => (isOutOfSight ? NO_ENTRIES : listEntriesOf(state, { ...view, now })))
  );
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
  const rows = entries.filter(isRowEntry);
  if (rows.length <= rowsInView) return entries;
  const inView = entries.slice(0, entries.indexOf(rows[rowsInView]!));
  const below = drawn.filter(isRowEntry).slice(rowsInView);
  return [...inView, ...below.filter((entry) => !inView.includes(entry))];
}
