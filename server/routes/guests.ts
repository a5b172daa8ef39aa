import * as z from "zod";
import {
  erasableQuery,
  erasableRecord,
  guestEditBody,
  guestRecord,
  guestWithReservationsRecord,
  searchBody,
  searchResultRecord,
} from "@domain/schemas/guests";
import { dayRangeQuery } from "@domain/schemas/requests";
import { emptyReply, idInPath, type Api } from "@server/http/api";
import type { Context } from "@server/services/context";
import { eraseGuest } from "@server/services/guests/erasing";
import { editGuest, listMarkedGuests, readGuest } from "@server/services/guests/guests";
import { countErasable } from "@server/services/guests/retention";
import { search } from "@server/services/guests/search";

export function guestRoutes(api: Api, context: Context): void {
  // A POST, since a proxy would log a name that stood in the address.
  api.route({
    method: "POST",
    url: "/search",
    config: { permission: "readReservations" },
    schema: {
      summary: "Find guests and reservations by part of a name or a number",
      body: searchBody,
      response: { 200: searchResultRecord },
    },
    handler: ({ caller, body }) => search(context, caller, body.text),
  });

  api.route({
    method: "GET",
    url: "/guests/:id",
    config: { permission: "readReservations" },
    schema: {
      summary: "Read a guest with their reservations",
      params: idInPath,
      response: { 200: guestWithReservationsRecord },
    },
    handler: ({ caller, params }) => readGuest(context, caller, params.id),
  });

  api.route({
    method: "PATCH",
    url: "/guests/:id",
    config: { permission: "editReservations" },
    schema: {
      summary: "Set a guest's lasting note",
      params: idInPath,
      body: guestEditBody,
      response: { 200: guestRecord },
    },
    handler: ({ caller, params, body }) => editGuest(context, caller, params.id, body),
  });

  api.route({
    method: "DELETE",
    url: "/guests/:id",
    config: { permission: "manageData" },
    schema: { summary: "Erase a guest", params: idInPath, response: emptyReply },
    async handler({ caller, params }, reply) {
      await eraseGuest(context, caller, params.id);
      return reply.code(204).send();
    },
  });

  api.route({
    method: "GET",
    url: "/guest-marks",
    config: { permission: "readReservations" },
    schema: {
      summary: "List the guests of some days who have a note, a visit or a no-show",
      querystring: dayRangeQuery,
      response: { 200: z.array(guestRecord) },
    },
    handler: ({ caller, query }) => listMarkedGuests(context, caller, query),
  });

  api.route({
    method: "GET",
    url: "/erasable-guests",
    config: { permission: "manageData" },
    schema: {
      summary: "Count the guests that a period would erase now",
      querystring: erasableQuery,
      response: { 200: erasableRecord },
    },
    handler: ({ caller, query }) => countErasable(context, caller, query.months),
  });
}
