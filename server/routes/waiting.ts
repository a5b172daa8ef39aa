import * as z from "zod";
import { queuedPartyRecord, waitingPartyRecord, walkInRecord } from "@domain/schemas/records";
import { newWaitingBody, seatBody, waitingEditBody } from "@domain/schemas/requests";
import { emptyReply, idInPath, type Api } from "@server/http/api";
import type { Context } from "@server/services/context";
import {
  addWaitingParty,
  editWaitingParty,
  listWaiting,
  removeWaitingParty,
  seatWaitingParty,
} from "@server/services/door/waiting";

export function waitingRoutes(api: Api, context: Context): void {
  api.route({
    method: "GET",
    url: "/waiting",
    config: { permission: "readReservations" },
    schema: {
      summary: "List tonight's waiting parties, with their expected times",
      response: { 200: z.array(queuedPartyRecord) },
    },
    handler: ({ caller }) => listWaiting(context, caller),
  });

  api.route({
    method: "POST",
    url: "/waiting",
    config: { permission: "editReservations" },
    schema: {
      summary: "Put a party on the waitlist; a repeated id gives the stored one",
      body: newWaitingBody,
      response: { 200: waitingPartyRecord, 201: waitingPartyRecord },
    },
    async handler({ caller, body }, reply) {
      const { party, isNew } = await addWaitingParty(context, caller, body);
      return reply.code(isNew ? 201 : 200).send(party);
    },
  });

  api.route({
    method: "PATCH",
    url: "/waiting/:id",
    config: { permission: "editReservations" },
    schema: {
      summary: "Change the given fields",
      params: idInPath,
      body: waitingEditBody,
      response: { 200: waitingPartyRecord },
    },
    handler: ({ caller, params, body }) => editWaitingParty(context, caller, params.id, body),
  });

  api.route({
    method: "POST",
    url: "/waiting/:id/seat",
    config: { permission: "editReservations" },
    schema: {
      summary: "Turn a waiting party into a walk-in with the same id",
      params: idInPath,
      body: seatBody.nullish(),
      response: { 200: walkInRecord },
    },
    handler: ({ caller, params, body }) => seatWaitingParty(context, caller, params.id, body ?? {}),
  });

  api.route({
    method: "DELETE",
    url: "/waiting/:id",
    config: { permission: "editReservations" },
    schema: { summary: "Take a party off the waitlist", params: idInPath, response: emptyReply },
    async handler({ caller, params }, reply) {
      await removeWaitingParty(context, caller, params.id);
      return reply.code(204).send();
    },
  });
}
