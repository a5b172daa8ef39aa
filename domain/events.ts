import type { DayRange } from "./days";
import type { TeamNotification } from "./notifications";
import type { Reservation, Venue, WaitingParty, WalkIn } from "./schemas/records";

/** What the server sends over Socket.IO. Devices send nothing but acknowledgements. */
export interface LiveEvents {
  "reservation:changed": (change: { id: string; reservation: Reservation | null }) => void;
  "walkIn:changed": (change: { id: string; walkIn: WalkIn | null }) => void;
  "waiting:changed": (change: { id: string; party: WaitingParty | null }) => void;
  /** Stands for a bulk change: these days have to be read again. The range may span years. */
  "days:changed": (range: DayRange) => void;
  /** The guest's note has changed, or the guest is gone. */
  "guest:changed": (change: { id: string }) => void;
  "member:changed": (change: { id: string }) => void;
  "venue:changed": (change: { id: string; venue: Venue }) => void;
  notification: (notification: TeamNotification, acknowledge: () => void) => void;
}
