import type { TeamNotification } from "./notifications";
import type { Reservation, Venue } from "./schemas/records";

/** What the server sends over Socket.IO. Devices send nothing but acknowledgements. */
export interface LiveEvents {
  "reservation:changed": (change: { id: string; reservation: Reservation | null }) => void;
  "member:changed": (change: { id: string }) => void;
  "venue:changed": (change: { id: string; venue: Venue }) => void;
  notification: (notification: TeamNotification, acknowledge: () => void) => void;
}
