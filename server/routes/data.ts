import type { FastifyReply } from "fastify";
import * as z from "zod";
import { FILE_MEGABYTES, MEGABYTE } from "@domain/files/vocabulary";
import {
  exportQuery,
  importQuery,
  importRecord,
  importResultRecord,
  reviewQuery,
  reviewRecord,
} from "@domain/schemas/data";
import { emptyReply, idInPath, type Api } from "@server/http/api";
import { Refusal } from "@server/refusal";
import type { Context } from "@server/services/context";
import { exportReservations } from "@server/services/data/export";
import { importFile, listImports } from "@server/services/data/imports";
import { fileRefusal } from "@server/services/data/read-file";
import { readReview } from "@server/services/data/review";
import { undoImport } from "@server/services/data/undo";

const BYTES = "application/octet-stream";
const config = { permission: "manageData" } as const;

/** In a scope of its own, since every other route takes small JSON only. */
function uploadRoute(api: Api, context: Context): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(BYTES, { parseAs: "buffer" }, (_request, bytes, done) =>
    done(null, bytes)
  );
  api.setErrorHandler<{ code?: string }>((error) => {
    if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") throw fileRefusal("too_large");
    if (error.code !== "FST_ERR_CTP_INVALID_MEDIA_TYPE") throw error;
    const refusal = new Refusal("unsupported_type");
    refusal.body.message = `The body must be ${BYTES}`;
    throw refusal;
  });

  api.route({
    method: "POST",
    url: "/imports",
    config,
    bodyLimit: FILE_MEGABYTES * MEGABYTE,
    schema: {
      summary: "Import the reservations of a CSV or XLSX file, or preview that",
      consumes: [BYTES],
      querystring: importQuery,
      body: z.unknown().meta({ type: "string", format: "binary" }),
      response: { 200: importResultRecord, 201: importResultRecord },
    },
    async handler({ caller, query, body }, reply) {
      if (!Buffer.isBuffer(body)) throw fileRefusal("empty");
      const encoded = await importFile(context, caller, body, query);
      reply.code(query.dryRun ? 200 : 201).type("application/json; charset=utf-8");
      return (reply as FastifyReply).send(encoded);
    },
  });
}

export function dataRoutes(api: Api, context: Context): void {
  void api.register(async (scope) => uploadRoute(scope, context));

  api.route({
    method: "GET",
    url: "/imports",
    config,
    schema: {
      summary: "List the latest imports, with their progress",
      response: { 200: z.array(importRecord) },
    },
    handler: ({ caller }) => listImports(context, caller),
  });

  api.route({
    method: "DELETE",
    url: "/imports/:id",
    config,
    schema: {
      summary: "Undo an import, but for the reservations that were changed since",
      params: idInPath,
      response: emptyReply,
    },
    async handler({ caller, params }, reply) {
      await undoImport(context, caller, params.id);
      return reply.code(204).send();
    },
  });

  api.route({
    method: "GET",
    url: "/export",
    config,
    schema: { summary: "Export the reservations of any range of days", querystring: exportQuery },
    async handler({ caller, query }, reply) {
      const { name, type, content } = await exportReservations(context, caller, query);
      return reply
        .type(type)
        .header("content-disposition", `attachment; filename="${name}"`)
        .send(content);
    },
  });

  api.route({
    method: "GET",
    url: "/review",
    config,
    schema: {
      summary: "Count the reservations, guests and walk-ins of up to a year",
      querystring: reviewQuery,
      response: { 200: reviewRecord },
    },
    handler: ({ caller, query }) => readReview(context, caller, query),
  });
}
