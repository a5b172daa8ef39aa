import { normalizeIP, type RateLimitOptions } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import pLimit from "p-limit";
import { HOUR_MS, MINUTE_MS } from "@domain/days";
import type { RefusalCode } from "@domain/errors";
import type { SignInBody } from "@domain/schemas/accounts";
import { Refusal } from "@server/refusal";
import type { Settings } from "@server/settings";

const KEYS_REMEMBERED = 50_000;
const SIGN_UPS_PER_HOUR = 50;
const FAILURE_WINDOW_MS = 15 * MINUTE_MS;
const FAILURES_PER_EMAIL = 10;
const FAILURES_PER_NETWORK = 100;
const WAITING_SIGN_INS = 256;

// With a valid invitation code, `email_in_use` is the answer to a wrong password.
const FAILED_GUESSES: RefusalCode[] = ["wrong_password", "wrong_code", "email_in_use"];

/** Counts the request, unless told only to look, and refuses it past the limit. */
type Limit = (request: FastifyRequest, how?: { increment: boolean }) => Promise<void>;

const unlimited: Limit = async () => {};

// A socket that has closed no longer knows its address.
const networkOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? "");

function limitOf(api: FastifyInstance, options: RateLimitOptions): Limit {
  const rules: RateLimitOptions = { cache: KEYS_REMEMBERED, keyGenerator: networkOf, ...options };
  const count = api.createRateLimit(rules);
  return async (request, how) => {
    const state = await count(request, how);
    if (!state.isAllowed && state.isExceeded) {
      throw new Refusal("rate_limited", { retryAfterSeconds: state.ttlInSeconds });
    }
  };
}

export function requestLimit(api: FastifyInstance, { rateLimit }: Settings): Limit {
  if (rateLimit === 0) return unlimited;
  return limitOf(api, {
    max: rateLimit,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller?.sessionId ?? networkOf(request),
  });
}

export function signUpLimit(api: FastifyInstance, { rateLimit }: Settings): Limit {
  if (rateLimit === 0) return unlimited;
  return limitOf(api, { max: SIGN_UPS_PER_HOUR, timeWindow: HOUR_MS });
}

type Throttle = <Result>(
  request: FastifyRequest,
  attempt: () => Promise<Result>
) => Promise<Result>;

/** Attempts take turns, so a burst gets no extra guesses and leaves the processor to the teams. */
export function signInThrottle(api: FastifyInstance): Throttle {
  const inTurn = pLimit(1);
  const limits = [
    limitOf(api, { max: FAILURES_PER_NETWORK, timeWindow: FAILURE_WINDOW_MS }),
    limitOf(api, {
      max: FAILURES_PER_EMAIL,
      timeWindow: FAILURE_WINDOW_MS,
      keyGenerator: (request) => `${networkOf(request)} ${(request.body as SignInBody).email}`,
    }),
  ];
  return async (request, attempt) => {
    if (inTurn.pendingCount >= WAITING_SIGN_INS) {
      throw new Refusal("rate_limited", { retryAfterSeconds: 5 });
    }
    return inTurn(async () => {
      for (const limit of limits) await limit(request, { increment: false });
      try {
        return await attempt();
      } catch (error) {
        if (error instanceof Refusal && FAILED_GUESSES.includes(error.body.error)) {
          for (const limit of limits) await limit(request);
        }
        throw error;
      }
    });
  };
}
