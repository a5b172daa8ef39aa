import * as z from "zod";
import type { Api } from "@server/http/api";
import type { Context } from "@server/services/context";
import { zoneNames } from "@server/services/venues/zone";

export function zoneRoutes(api: Api, _context: Context): void {
  api.route({
    method: "GET",
    url: "/venue/timezones",
    config: { permission: "readVenue" },
    schema: { summary: "List the time zones", response: { 200: z.array(z.string()) } },
    handler: async () => zoneNames(),
  });
}
