import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod";
import { FIELD_PROBLEMS, STATUS_OF_ERROR } from "@domain/errors";
import manifest from "../../package.json" with { type: "json" };

const refusalReply = z
  .object({
    error: z.enum(Object.keys(STATUS_OF_ERROR)),
    message: z.string(),
    fields: z.record(z.string(), z.enum(FIELD_PROBLEMS)).optional(),
  })
  .describe("A refusal");

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Lounge Reservations", version: manifest.version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
    transform(document) {
      const { schema, route } = document;
      const security = route.config?.permission === "public" ? [] : [{ token: [] }];
      const response = { ...(schema?.response as object), default: refusalReply };
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
  });
}
