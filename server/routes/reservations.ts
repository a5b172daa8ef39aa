import type { FastifyReply } from "fastify";
import * as z from "zod";
import {
  availabilityRecord,
  reservationRecord,
  reservationWithHistoryRecord,
} from "@domain/schemas/records";
import {
  availabilityQuery,
  leftBody,
  seriesBody,
  dayRangeQuery,
  newReservationBody,
  reservationEditBody,
  statusBody,
} from "@domain/schemas/requests";
import { emptyReply, idInPath, type Api } from "@server/http/api";
import type { Context } from "@server/services/context";
import { listReservations, readReservation } from "@server/services/reservations/reads";
import {
  editReservation,
  deleteReservation,
  setReservationLeft,
  setReservationStatus,
  createReservation,
} from "@server/services/reservations/reservations";
import { createSeries } from "@server/services/reservations/series";
import { readAvailability } from "@server/services/door/availability";

export function reservationRoutes(api: Api, context: Context): void {
  api.route({
    method: "GET",
    url: "/reservations",
    config: { permission: "readReservations" },
    schema: {
      summary: "List the reservations of a range of days",
      querystring: dayRangeQuery,
      response: { 200: z.array(reservationRecord) },
    },
    async handler({ caller, query }, reply) {
      const encoded = await listReservations(context, caller, query);
      return (reply as FastifyReply).type("application/json; charset=utf-8").send(encoded);
    },
  });

  api.route({
    method: "GET",
    url: "/reservations/:id",
    config: { permission: "readReservations" },
    schema: {
      summary: "Read a reservation with its status history",
      params: idInPath,
      response: { 200: reservationWithHistoryRecord },
    },
    handler: ({ caller, params }) => readReservation(context, caller, params.id),
  });

  api.route({
    method: "POST",
    url: "/reservations",
    config: { permission: "editReservations" },
    schema: {
      summary: "Take a reservation; a repeated id gives the stored one",
      body: newReservationBody,
      response: { 200: reservationRecord, 201: reservationRecord },
    },
    async handler({ caller, body }, reply) {
      const { reservation, isNew } = await createReservation(context, caller, body);
      return reply.code(isNew ? 201 : 200).send(reservation);
    },
  });

  api.route({
    method: "PATCH",
    url: "/reservations/:id",
    config: { permission: "editReservations" },
    schema: {
      summary: "Change the given fields",
      params: idInPath,
      body: reservationEditBody,
      response: { 200: reservationRecord },
    },
    handler: ({ caller, params, body }) => editReservation(context, caller, params.id, body),
  });

  api.route({
    method: "POST",
    url: "/reservations/:id/status",
    config: { permission: "editReservations" },
    schema: {
      summary: "Set the status",
      params: idInPath,
      body: statusBody,
      response: { 200: reservationRecord },
    },
    handler: ({ caller, params, body }) => setReservationStatus(context, caller, params.id, body),
  });

  api.route({
    method: "POST",
    url: "/reservations/:id/left",
    config: { permission: "editReservations" },
    schema: {
      summary: "Mark a party as left, or take that back",
      params: idInPath,
      body: leftBody,
      response: { 200: reservationRecord },
    },
    handler: ({ caller, params, body }) =>
      setReservationLeft(context, caller, params.id, body.left),
  });

  api.route({
    method: "POST",
    url: "/series",
    config: { permission: "editReservations" },
    schema: {
      summary: "Take a weekly round, or extend one; a repeat gives the stored reservations",
      body: seriesBody,
      response: { 200: z.array(reservationRecord), 201: z.array(reservationRecord) },
    },
    async handler({ caller, body }, reply) {
      const { reservations, isNew } = await createSeries(context, caller, body);
      return reply.code(isNew ? 201 : 200).send(reservations);
    },
  });

  api.route({
    method: "GET",
    url: "/availability",
    config: { permission: "readReservations" },
    schema: {
      summary: "Count the tables that are free for a stay from a time",
      querystring: availabilityQuery,
      response: { 200: availabilityRecord },
    },
    handler: ({ caller, query }) => readAvailability(context, caller, query),
  });

  api.route({
    method: "DELETE",
    url: "/reservations/:id",
    config: { permission: "editReservations" },
    schema: {
      summary: "Delete a reservation and its history",
      params: idInPath,
      response: emptyReply,
    },
    async handler({ caller, params }, reply) {
      await deleteReservation(context, caller, params.id);
      return reply.code(204).send();
    },
  });
}
