import { useState } from "react";
import type { Reservation } from "@domain/schemas/records";
import { useReservation } from "./use-day";

/** Holds on to a reservation as first seen, so that its deletion takes nothing typed away. */
export function useFirstSeen(id: string): Reservation | undefined {
  const current = useReservation(id);
  const [first, setFirst] = useState(current);
  if (current && !first) setFirst(current);
  return first;
}
