import * as z from "zod";
import { zoneRecord } from "@domain/schemas/zones";
import type { Api } from "@server/http/api";
import type { Context } from "@server/services/context";
import { listZones, zoneIds } from "@server/services/zones/directory";

export function zoneRoutes(api: Api, { clock }: Context): void {
  api.route({
    method: "GET",
    url: "/venue/timezones",
    config: { permission: "readVenue" },
    schema: { summary: "List the time zones' names", response: { 200: z.array(z.string()) } },
    handler: async () => zoneIds(),
  });

  api.route({
    method: "GET",
    url: "/zones",
    config: { permission: "readVenue" },
    schema: {
      summary: "List the time zones with their cities, countries and present offsets",
      response: { 200: z.array(zoneRecord) },
    },
    handler: () => listZones(clock.now()),
  });
}
