import type { FastifyRequest } from "fastify";
import type { SignUpRight } from "@server/services/accounts/accounts";
import type { Settings } from "@server/settings";

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;
const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

/** A proxy on the same machine also connects from loopback, whether it is trusted or not. */
function isFromThisMachine({ socket, headers }: FastifyRequest): boolean {
  const isForwarded = Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
  return !isForwarded && LOOPBACK.test(socket.remoteAddress ?? "");
}

export function signUpRightOf(request: FastifyRequest, { signUp }: Settings): SignUpRight {
  if (signUp === "closed") return "none";
  return signUp === "open" || isFromThisMachine(request) ? "any" : "first";
}
