import type { Venue, VenueClock } from "@domain/schemas/records";
import type { VenueEditBody } from "@domain/schemas/venue";
import type { Zone } from "@domain/schemas/zones";
import { askServer, type ServerAccess } from "./client";

export const venueRequests = {
  read: (as?: ServerAccess): Promise<Venue> => askServer("GET", "/venue", undefined, { as }),
  edit: (body: VenueEditBody): Promise<Venue> => askServer("PATCH", "/venue", body),
  clock: (): Promise<VenueClock> => askServer("GET", "/venue/clock"),
  zones: (): Promise<Zone[]> => askServer("GET", "/zones"),
};
