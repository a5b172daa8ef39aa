import type { Venue, VenueClock } from "@domain/schemas/records";
import type { VenueEditBody } from "@domain/schemas/venue";
import type { Zone } from "@domain/schemas/zones";
import { askServer } from "./client";

export const venueRequests = {
  read: (): Promise<Venue> => askServer("GET", "/venue"),
  edit: (body: VenueEditBody): Promise<Venue> => askServer("PATCH", "/venue", body),
  clock: (): Promise<VenueClock> => askServer("GET", "/venue/clock"),
  zones: (): Promise<Zone[]> => askServer("GET", "/zones"),
};
