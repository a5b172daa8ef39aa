import * as z from "zod";
import { backupStatusRecord } from "@domain/schemas/backups";
import type { Api } from "@server/http/api";
import type { BackupKeeper } from "@server/infrastructure/backups/keeper";
import type { Context } from "@server/services/context";
import { probeDatabase } from "@server/services/upkeep";

declare module "fastify" {
  interface FastifyInstance {
    backups: BackupKeeper;
  }
}

const DAMAGED = {
  status: "damaged",
  error: "unavailable",
  message: "The database is damaged. The server's log names the backup to restore.",
} as const;

export function systemRoutes(api: Api, context: Context): void {
  api.route({
    method: "GET",
    url: "/health",
    config: { permission: "public" },
    schema: {
      summary: "Check that the server can read its database, and has found no damage in it",
      response: {
        200: z.object({ status: z.literal("ok") }),
        503: z.object({
          status: z.literal("damaged").optional(),
          error: z.literal("unavailable"),
          message: z.string(),
        }),
      },
    },
    handler: async (_request, reply) =>
      api.backups.status().state === "damaged"
        ? reply.code(503).send(DAMAGED)
        : probeDatabase(context),
  });

  api.route({
    method: "GET",
    url: "/backups",
    config: { permission: "manageData" },
    schema: {
      summary: "Read how the automatic backups are doing",
      response: { 200: backupStatusRecord },
    },
    handler: async () => api.backups.status(),
  });

  api.route({
    method: "GET",
    url: "/openapi.json",
    config: { permission: "public" },
    schema: { summary: "Read this description", response: { 200: z.unknown() } },
    handler: async () => api.swagger(),
  });
}
