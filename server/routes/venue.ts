import { venueClockRecord, venueRecord } from "@domain/schemas/records";
import { venueEditBody } from "@domain/schemas/venue";
import type { Api } from "@server/http/api";
import type { Context } from "@server/services/context";
import { editVenue, readVenue, readVenueClock } from "@server/services/venues/venues";

export function venueRoutes(api: Api, context: Context): void {
  api.route({
    method: "GET",
    url: "/venue",
    config: { permission: "readVenue" },
    schema: { summary: "Read the venue", response: { 200: venueRecord } },
    handler: ({ caller }) => readVenue(context, caller),
  });

  api.route({
    method: "PATCH",
    url: "/venue",
    config: { permission: "editVenue" },
    schema: {
      summary: "Change the venue's settings",
      body: venueEditBody,
      response: { 200: venueRecord },
    },
    handler: ({ caller, body }) => editVenue(context, caller, body),
  });

  api.route({
    method: "GET",
    url: "/venue/clock",
    config: { permission: "readVenue" },
    schema: {
      summary: "Read the server's time and the venue's UTC offsets",
      response: { 200: venueClockRecord },
    },
    handler: ({ caller }) => readVenueClock(context, caller),
  });
}
