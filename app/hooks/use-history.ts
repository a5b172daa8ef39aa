import type { ReservationWithHistory } from "@domain/schemas/records";
import { useEffect } from "react";
import { readReservationDetail } from "@/actions/reservations";
import { refreshReads } from "@/sync/server-reads";
import { currentSession } from "@/sync/session";
import { useReservations } from "@/stores/reservations";
import { useServerRead, type ServerRead } from "./use-server-read";

/** Also brings the reservation itself into the store, from whatever day it is on. */
export function useReservationDetail(id: string): ServerRead<ReservationWithHistory> {
  const detail = useServerRead({ key: ["reservation", id], read: () => readReservationDetail(id) });
  const version = useReservations(() => currentSession()?.reservations.replica.find(id)?.version);
  const readVersion = detail.value?.version;
  useEffect(() => {
    if (version && readVersion && version > readVersion) refreshReads(["reservation", id]);
  }, [id, version, readVersion]);
  return detail;
}
