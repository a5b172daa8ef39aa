import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler } from "fastify-type-provider-zod";
import { Refusal } from "./refusal";
import { accountRoutes } from "@server/routes/auth";
import { dataRoutes } from "@server/routes/data";
import { zoneRoutes } from "@server/routes/zones";
import { guestRoutes } from "@server/routes/guests";
import { waitingRoutes } from "@server/routes/waiting";
import { walkInRoutes } from "@server/routes/walk-ins";
import { memberRoutes } from "@server/routes/members";
import { reservationRoutes } from "@server/routes/reservations";
import { systemRoutes } from "@server/routes/system";
import { venueRoutes } from "@server/routes/venue";
import type { Context } from "@server/services/context";
import type { Settings } from "./settings";
import { guardRoutes } from "./http/access";
import { answerErrors, refuse } from "./http/errors";
import { addSecurityHeaders } from "./http/headers";
import { checkInput } from "./http/input";
import { describeRoutes } from "./http/openapi";
import { serveWebApp } from "./http/web-app";

export function emptyApp({ trustedProxies }: Settings, quiet: boolean): FastifyInstance {
  return Fastify({
    // Requests are logged below this level, so no address, token or guest reaches the log.
    logger: !quiet && { level: "error" },
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: 64 * 1024,
    requestTimeout: 30_000,
    frameworkErrors: (_error, _request, reply) => refuse(reply, new Refusal("bad_request")),
  });
}

export async function addRoutes(
  app: FastifyInstance,
  context: Context,
  settings: Settings,
  webRoot?: string
): Promise<void> {
  answerErrors(app, context);
  await addSecurityHeaders(app);
  await describeRoutes(app);
  await app.register(rateLimit, { global: false });
  await serveWebApp(app, webRoot);
  await app.register(async (api) => {
    // A full week would not cross poor wifi within the app's timeout as plain JSON.
    await api.register(compress, {
      encodings: ["gzip"],
      zlibOptions: { level: 1 },
      globalDecompression: false,
    });
    guardRoutes(api, context, settings);
    checkInput(api);
    api.setSerializerCompiler(serializerCompiler);
    accountRoutes(api, context, settings);
    reservationRoutes(api, context);
    walkInRoutes(api, context);
    waitingRoutes(api, context);
    guestRoutes(api, context);
    venueRoutes(api, context);
    memberRoutes(api, context);
    zoneRoutes(api, context);
    dataRoutes(api, context);
    systemRoutes(api, context);
  });
}
