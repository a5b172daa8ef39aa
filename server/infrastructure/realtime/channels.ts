import type { LiveEvents } from "@domain/events";
import type { TeamNotification } from "@domain/notifications";

export type VenueEvent = Exclude<keyof LiveEvents, "notification">;

/** Reaches the connected devices, whichever server process holds them. */
export interface LiveChannel {
  announce<Event extends VenueEvent>(
    venueId: string,
    event: Event,
    ...payload: Parameters<LiveEvents[Event]>
  ): void;
  disconnect(venueId: string, sessionIds: string[]): void;
}

/** Carries stored notifications to devices. One that does not arrive stays stored, and is sent again. */
export interface NotificationSender {
  send(sessionIds: string[], notification: TeamNotification): void;
}
