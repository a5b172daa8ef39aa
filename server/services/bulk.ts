import { setImmediate as nextTurn } from "node:timers/promises";
import type { Venue } from "@domain/schemas/records";
import { transactAsServer, type Context, type Work } from "./context";

export const ROWS_PER_SLICE = 250;

export function* slicesOf<Item>(items: Item[]): Generator<Item[]> {
  for (let first = 0; first < items.length; first += ROWS_PER_SLICE) {
    yield items.slice(first, first + ROWS_PER_SLICE);
  }
}

/**
 * Runs `slice` until it says that nothing is left, each time in a transaction of its own, so that
 * other requests get their turn. A slice finds its place in the database, and so a kill loses none.
 */
export async function inSlices(
  context: Context,
  venueId: string,
  slice: (work: Work, venue: Venue) => Promise<"more" | "done">
): Promise<void> {
  while ((await transactAsServer(context, venueId, slice)) === "more") await nextTurn();
}
