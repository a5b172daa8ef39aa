import type { WaitingParty } from "@domain/schemas/records";
import { waitsOf, type Wait } from "@domain/tables/waits";
import { useWaiting } from "./use-day";
import type { VenueTables } from "./use-night-tables";

export interface Queued extends Wait {
  party: WaitingParty;
}

/** Tonight's waiting parties in order, each with its wait. Null until they are known. */
export function useQueue(tables: VenueTables | null): Queued[] | null {
  const waiting = useWaiting();
  if (!tables || !waiting) return null;
  return waitsOf(tables, waiting).map((wait, place) => ({ ...wait, party: waiting[place]! }));
}
