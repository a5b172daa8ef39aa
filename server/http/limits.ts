import { normalizeIP, type RateLimitOptions } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { ONE_HOUR_MS, ONE_MINUTE_MS } from "@domain/days";
import { Refusal } from "@server/refusal";
import type { Settings } from "@server/settings";

const KEYS_REMEMBERED = 50_000;
const SIGN_UPS_PER_HOUR = 50;

/** Counts the request, and refuses it past the limit. */
type Limit = (request: FastifyRequest) => Promise<void>;

const unlimited: Limit = async () => {};

// A socket that has closed no longer knows its address.
export const networkOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? "");

function limitOf(api: FastifyInstance, options: RateLimitOptions): Limit {
  const rules: RateLimitOptions = { cache: KEYS_REMEMBERED, keyGenerator: networkOf, ...options };
  const count = api.createRateLimit(rules);
  return async (request) => {
    const state = await count(request);
    if (!state.isAllowed && state.isExceeded) {
      throw new Refusal("rate_limited", { retryAfterSeconds: state.ttlInSeconds });
    }
  };
}

export function requestLimit(api: FastifyInstance, { rateLimit }: Settings): Limit {
  if (rateLimit === 0) return unlimited;
  return limitOf(api, {
    max: rateLimit,
    timeWindow: ONE_MINUTE_MS,
    keyGenerator: (request) => request.caller?.sessionId ?? networkOf(request),
  });
}

export function signUpLimit(api: FastifyInstance, { rateLimit }: Settings): Limit {
  if (rateLimit === 0) return unlimited;
  return limitOf(api, { max: SIGN_UPS_PER_HOUR, timeWindow: ONE_HOUR_MS });
}
