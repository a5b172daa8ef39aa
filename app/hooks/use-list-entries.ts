import { useMemo } from "react";
import { countStarted } from "@domain/timeline";
import { useClock } from "@/stores/clock";
import { useReservations } from "@/stores/reservations";

export const NOW_ENTRY = "now";

/** A day's first `limit` reservation ids in order, with the "now" line among them on today. */
export function useListEntries(date: string, limit: number): string[] {
  const now = useClock(({ today, minute }) => (date === today ? minute : null));
  // As one string the order is quick to compare, so a change that keeps it renders no list.
  const order = useReservations(({ days }) => {
    const day = days[date] ?? [];
    const entries = day.map(({ id }) => id);
    if (now !== null && day.length > 0) entries.splice(countStarted(day, now), 0, NOW_ENTRY);
    return entries.slice(0, limit).join();
  });
  return useMemo(() => (order ? order.split(",") : []), [order]);
}
