import { useShallow } from "zustand/shallow";
import { countStarted } from "@domain/timeline";
import { useClock } from "@/stores/clock";
import { useReservations } from "@/stores/reservations";

export const NOW_ENTRY = "now";

/** A day's reservation ids in order, with the "now" line among them on today. */
export function useListEntries(date: string): string[] {
  const now = useClock(({ today, minute }) => (date === today ? minute : null));
  return useReservations(
    useShallow(({ days }) => {
      const day = days[date] ?? [];
      const entries = day.map(({ id }) => id);
      if (now !== null && day.length > 0) entries.splice(countStarted(day, now), 0, NOW_ENTRY);
      return entries;
    })
  );
}
