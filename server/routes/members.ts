import * as z from "zod";
import {
  codeRecord,
  invitationRecord,
  memberRecord,
  inviteBody,
  memberEditBody,
  selfEditBody,
  setupRecord,
} from "@domain/schemas/accounts";
import { emptyReply, idInPath, type Api } from "@server/http/api";
import { issueCode } from "@server/services/accounts/codes";
import { dismissSetup, readSetup } from "@server/services/accounts/setup";
import type { Context } from "@server/services/context";
import {
  editMember,
  editSelf,
  invite,
  listTeam,
  readSelf,
  removeMember,
} from "@server/services/accounts/team";

export function memberRoutes(api: Api, context: Context): void {
  api.route({
    method: "GET",
    url: "/members/me",
    config: { permission: "editSelf" },
    schema: { summary: "Read the caller's own membership", response: { 200: memberRecord } },
    handler: ({ caller }) => readSelf(context, caller),
  });

  api.route({
    method: "PATCH",
    url: "/members/me",
    config: { permission: "editSelf" },
    schema: {
      summary: "Set the caller's notification toggles, or this device's push token",
      body: selfEditBody,
      response: { 200: memberRecord },
    },
    handler: ({ caller, body }) => editSelf(context, caller, body),
  });

  api.route({
    method: "GET",
    url: "/members/me/setup",
    config: { permission: "editVenue" },
    schema: { summary: "Read the state of the setup checklist", response: { 200: setupRecord } },
    handler: ({ caller }) => readSetup(context, caller),
  });

  api.route({
    method: "DELETE",
    url: "/members/me/setup",
    config: { permission: "editVenue" },
    schema: { summary: "Dismiss the caller's setup checklist", response: emptyReply },
    async handler({ caller }, reply) {
      await dismissSetup(context, caller);
      return reply.code(204).send();
    },
  });

  api.route({
    method: "GET",
    url: "/members",
    config: { permission: "editTeam" },
    schema: { summary: "List the team", response: { 200: z.array(memberRecord) } },
    handler: ({ caller }) => listTeam(context, caller),
  });

  api.route({
    method: "POST",
    url: "/members",
    config: { permission: "editTeam" },
    schema: { summary: "Invite someone", body: inviteBody, response: { 201: invitationRecord } },
    handler: async ({ caller, body }, reply) =>
      reply.code(201).send(await invite(context, caller, body)),
  });

  api.route({
    method: "POST",
    url: "/members/:id/code",
    config: { permission: "editTeam" },
    schema: {
      summary: "Issue a one-time code in place of the earlier one",
      params: idInPath,
      response: { 200: codeRecord },
    },
    handler: ({ caller, params }) => issueCode(context, caller, params.id),
  });

  api.route({
    method: "PATCH",
    url: "/members/:id",
    config: { permission: "editTeam" },
    schema: {
      summary: "Change a member's role, name or notification toggles",
      params: idInPath,
      body: memberEditBody,
      response: { 200: memberRecord },
    },
    handler: ({ caller, params, body }) => editMember(context, caller, params.id, body),
  });

  api.route({
    method: "DELETE",
    url: "/members/:id",
    config: { permission: "editTeam" },
    schema: { summary: "Remove a member", params: idInPath, response: emptyReply },
    async handler({ caller, params }, reply) {
      await removeMember(context, caller, params.id);
      return reply.code(204).send();
    },
  });
}
