import * as z from "zod";
import type { Api } from "@server/http/api";
import type { Context } from "@server/services/context";
import { probeDatabase } from "@server/services/upkeep";

export function systemRoutes(api: Api, context: Context): void {
  api.route({
    method: "GET",
    url: "/health",
    config: { permission: "public" },
    schema: {
      summary: "Check that the server can read its database",
      response: { 200: z.object({ status: z.literal("ok") }) },
    },
    handler: () => probeDatabase(context),
  });

  api.route({
    method: "GET",
    url: "/openapi.json",
    config: { permission: "public" },
    schema: { summary: "Read this description", response: { 200: z.unknown() } },
    handler: async () => api.swagger(),
  });
}
