import type { LiveEvents } from "@domain/events";
import type { TeamNotification } from "@domain/notifications";

export type VenueEvent = Exclude<keyof LiveEvents, "notification">;

/** All that one write has to tell a venue's devices. */
export interface VenueChange {
  venueId: string;
  /** The venue's change counter after the write. */
  number: number;
  events: [name: VenueEvent, payload: unknown][];
  endedSessionIds: string[];
}

/** Reaches the connected devices, whichever server process holds them. */
export interface LiveChannel {
  publish(change: VenueChange): void;
  /** Called before a device joins. From then on it gets each change in order, or is dropped. */
  follow(venueId: string): Promise<void>;
}

/** Carries stored notifications to devices. One that does not arrive stays stored, and is sent again. */
export interface NotificationSender {
  send(sessionIds: string[], notification: TeamNotification): void;
}

export interface Channels {
  live: LiveChannel;
  sender: NotificationSender;
  leave(): Promise<void>;
}
