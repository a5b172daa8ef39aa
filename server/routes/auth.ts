import {
  authOptionsRecord,
  passwordChangeBody,
  signedInRecord,
  signInBody,
  signUpBody,
} from "@domain/schemas/accounts";
import { isoOf } from "@domain/venue-time";
import { emptyReply, type Api } from "@server/http/api";
import { networkOf, signUpLimit } from "@server/http/limits";
import { signUpRightOf } from "@server/http/sign-up-right";
import { maySignUp, signUp } from "@server/services/accounts/accounts";
import { guardedSignIn } from "@server/services/accounts/guarded-sign-in";
import { replaceOwnPassword } from "@server/services/accounts/passwords";
import { endOwnSession } from "@server/services/accounts/sessions";
import type { Context } from "@server/services/context";
import type { Settings } from "@server/settings";

export function accountRoutes(api: Api, context: Context, settings: Settings): void {
  const countSignUp = signUpLimit(api, settings);
  const signIn = guardedSignIn(context);

  api.route({
    method: "GET",
    url: "/auth/options",
    config: { permission: "public" },
    schema: {
      summary: "Read whether this caller could sign up, and the server's time",
      response: { 200: authOptionsRecord },
    },
    handler: async (request) => ({
      signUp: await maySignUp(context.store.db, signUpRightOf(request, settings)),
      now: isoOf(context.clock.now()),
    }),
  });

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
      await countSignUp(request);
      const right = signUpRightOf(request, settings);
      return reply.code(201).send(await signUp(context, request.body, right));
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
    handler: (request) => signIn(request.body, networkOf(request)),
  });

  api.route({
    method: "POST",
    url: "/auth/password",
    config: { permission: "editSelf" },
    schema: {
      summary: "Change the caller's password, and end their other sign-ins",
      body: passwordChangeBody,
      response: emptyReply,
    },
    async handler({ caller, body }, reply) {
      await replaceOwnPassword(context, caller, body);
      return reply.code(204).send();
    },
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
