import * as z from "zod";
import { walkInRecord } from "@domain/schemas/records";
import { dayRangeQuery, leftBody, newWalkInBody, walkInEditBody } from "@domain/schemas/requests";
import { emptyReply, idInPath, type Api } from "@server/http/api";
import type { Context } from "@server/services/context";
import {
  createWalkIn,
  deleteWalkIn,
  editWalkIn,
  listWalkIns,
  setWalkInLeft,
} from "@server/services/door/walk-ins";

export function walkInRoutes(api: Api, context: Context): void {
  api.route({
    method: "GET",
    url: "/walk-ins",
    config: { permission: "readReservations" },
    schema: {
      summary: "List the walk-ins of a range of days",
      querystring: dayRangeQuery,
      response: { 200: z.array(walkInRecord) },
    },
    handler: ({ caller, query }) => listWalkIns(context, caller, query),
  });

  api.route({
    method: "POST",
    url: "/walk-ins",
    config: { permission: "editReservations" },
    schema: {
      summary: "Seat a walk-in now; a repeated id gives the stored one",
      body: newWalkInBody,
      response: { 200: walkInRecord, 201: walkInRecord },
    },
    async handler({ caller, body }, reply) {
      const { walkIn, isNew } = await createWalkIn(context, caller, body);
      return reply.code(isNew ? 201 : 200).send(walkIn);
    },
  });

  api.route({
    method: "PATCH",
    url: "/walk-ins/:id",
    config: { permission: "editReservations" },
    schema: {
      summary: "Change the given fields",
      params: idInPath,
      body: walkInEditBody,
      response: { 200: walkInRecord },
    },
    handler: ({ caller, params, body }) => editWalkIn(context, caller, params.id, body),
  });

  api.route({
    method: "POST",
    url: "/walk-ins/:id/left",
    config: { permission: "editReservations" },
    schema: {
      summary: "Mark a walk-in as left, or take that back",
      params: idInPath,
      body: leftBody,
      response: { 200: walkInRecord },
    },
    handler: ({ caller, params, body }) => setWalkInLeft(context, caller, params.id, body.left),
  });

  api.route({
    method: "DELETE",
    url: "/walk-ins/:id",
    config: { permission: "editReservations" },
    schema: { summary: "Delete a walk-in", params: idInPath, response: emptyReply },
    async handler({ caller, params }, reply) {
      await deleteWalkIn(context, caller, params.id);
      return reply.code(204).send();
    },
  });
}
