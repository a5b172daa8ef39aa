import type { GuestWithReservations } from "@domain/schemas/guests";
import { guestRequests } from "@/api/guests";
import { useServerRead, type ServerRead } from "./use-server-read";

export function useGuest(id: string): ServerRead<GuestWithReservations> {
  return useServerRead({ key: ["guests", id], read: () => guestRequests.read(id) });
}
