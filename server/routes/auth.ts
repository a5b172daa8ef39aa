import { signedInRecord, signInBody, signUpBody } from "@domain/schemas/accounts";
import { emptyReply, type Api } from "@server/http/api";
import { signInThrottle, signUpLimit } from "@server/http/limits";
import { Refusal } from "@server/refusal";
import { signIn, signUp } from "@server/services/accounts/accounts";
import type { Context } from "@server/services/context";
import { endOwnSession } from "@server/services/accounts/sessions";
import type { Settings } from "@server/settings";

export function accountRoutes(api: Api, context: Context, settings: Settings): void {
  const countSignUp = signUpLimit(api, settings);
  const throttled = signInThrottle(api);

  api.route({
    method: "POST",
    url: "/auth/signup",
    config: { permission: "public" },
    schema: {
      summary: "Create a venue and its admin",
      body: signUpBody,
      response: { 201: signedInRecord },
    },
    async handler(request, reply) {
      if (settings.signUp === "closed") throw new Refusal("signup_closed");
      await countSignUp(request);
      return reply.code(201).send(await signUp(context, request.body));
    },
  });

  api.route({
    method: "POST",
    url: "/auth/signin",
    config: { permission: "public" },
    schema: {
      summary: "Sign in; with a code, join a venue or set a new password",
      body: signInBody,
      response: { 200: signedInRecord },
    },
    handler: (request) => throttled(request, () => signIn(context, request.body)),
  });

  api.route({
    method: "POST",
    url: "/auth/signout",
    config: { permission: "editSelf" },
    schema: { summary: "End this sign-in", response: emptyReply },
    async handler({ caller }, reply) {
      await endOwnSession(context, caller);
      return reply.code(204).send();
    },
  });
}
