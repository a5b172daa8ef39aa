import type { FastifyError, FastifyInstance, FastifyReply } from "fastify";
import type { RefusalCode } from "@domain/errors";
import { Refusal } from "@server/refusal";
import type { Context } from "@server/services/context";

/** What Fastify and its plugins refuse by themselves. A 403 is a path outside the web app. */
const CODE_OF_STATUS: Record<number, RefusalCode> = {
  403: "not_found",
  404: "not_found",
  413: "too_large",
  415: "unsupported_type",
};

export function refuse(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if (refusal.retryAfterSeconds) reply.header("retry-after", refusal.retryAfterSeconds);
  return reply.code(refusal.httpStatus).send(refusal.body);
}

function refusalFor(error: FastifyError, { store, report }: Context): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500) return new Refusal(CODE_OF_STATUS[statusCode] ?? "bad_request");
  report(error);
  return new Refusal(store.isOutage(error) ? "unavailable" : "internal");
}

export function answerErrors(app: FastifyInstance, context: Context): void {
  app.setErrorHandler<FastifyError>((error, _request, reply) =>
    refuse(reply, refusalFor(error, context))
  );
}
