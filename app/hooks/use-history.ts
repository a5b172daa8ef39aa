import { useCallback } from "react";
import type { StatusChange } from "@domain/schemas/records";
import { readHistory } from "@/actions/reservations";
import { useReservation } from "./use-day";
import { useServerRead, type ServerRead } from "./use-server-read";

/** Also brings the reservation itself into the store, from whatever day it is on. */
export function useHistory(id: string): ServerRead<StatusChange[]> {
  const version = useReservation(id)?.version;
  return useServerRead(
    useCallback(() => readHistory(id), [id]),
    version
  );
}
