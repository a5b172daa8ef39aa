import { create } from "zustand";
import type { WallClock } from "@domain/venue-time";

export interface WantedRow extends WallClock {
  id: string;
}

export const useWantedRow = create<{ row?: WantedRow }>(() => ({}));

/** Turns the Dashboard and the calendar to the list that has this party, with its row in view. */
export function showInList({ id, date, time }: WantedRow): void {
  useWantedRow.setState({ row: { id, date, time } });
}
