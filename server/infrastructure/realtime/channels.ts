import type { LiveEvents } from "@domain/events";
import type { Notice } from "@domain/notices";

export type VenueEvent = Exclude<keyof LiveEvents, "notification">;

/** Reaches the connected devices, whichever server process holds them. */
export interface LiveChannel {
  announce<Event extends VenueEvent>(
    venueId: string,
    event: Event,
    ...payload: Parameters<LiveEvents[Event]>
  ): void;
  disconnect(signInIds: string[]): void;
}

/** Carries stored notices to devices. One that does not arrive stays stored, and is sent again. */
export interface NoticeCourier {
  send(signInIds: string[], notice: Notice): void;
}
