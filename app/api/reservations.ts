import type { DayRange } from "@domain/days";
import type { Reservation, ReservationWithHistory } from "@domain/schemas/records";
import type { NewReservationBody, ReservationEditBody } from "@domain/schemas/requests";
import type { Status } from "@domain/vocabulary";
import { askServer } from "./client";

const pathOf = (id: string): string => `/reservations/${encodeURIComponent(id)}`;

export const reservationRequests = {
  list: ({ from, to }: DayRange): Promise<Reservation[]> =>
    askServer("GET", `/reservations?from=${from}&to=${to}`),
  read: (id: string): Promise<ReservationWithHistory> => askServer("GET", pathOf(id)),
  create: (body: NewReservationBody): Promise<Reservation> =>
    askServer("POST", "/reservations", body),
  edit: (id: string, body: ReservationEditBody): Promise<Reservation> =>
    askServer("PATCH", pathOf(id), body),
  setStatus: (id: string, status: Status): Promise<Reservation> =>
    askServer("POST", `${pathOf(id)}/status`, { status }),
  remove: (id: string): Promise<void> => askServer("DELETE", pathOf(id)),
};
