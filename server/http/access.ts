import type { FastifyInstance } from "fastify";
import { may, type Permission } from "@domain/permissions";
import { Refusal } from "@server/refusal";
import type { Context } from "@server/services/context";
import { callerOf, type Caller } from "@server/services/accounts/sessions";
import type { Settings } from "@server/settings";
import { requestLimit } from "./limits";

declare module "fastify" {
  interface FastifyContextConfig {
    permission?: Permission | "public";
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

const BEARER = /^Bearer (\S+)$/i;

/** Runs before the body is read. A route that declares no permission admits nobody. */
export function guardRoutes(api: FastifyInstance, context: Context, settings: Settings): void {
  const countRequest = requestLimit(api, settings);
  api.decorateRequest("caller");
  api.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    const { permission } = request.routeOptions.config;
    if (permission === "public") return countRequest(request);
    const token = BEARER.exec(request.headers.authorization ?? "")?.[1];
    const caller = token && (await callerOf(context, token));
    if (caller) request.caller = { permission, ...caller };
    await countRequest(request);
    if (!caller) throw new Refusal("unauthenticated");
    if (!permission || !may(caller.role, permission)) throw new Refusal("forbidden");
  });
}
