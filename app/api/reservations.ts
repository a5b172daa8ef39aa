import type { DayRange } from "@domain/days";
import type { Reservation, ReservationWithHistory } from "@domain/schemas/records";
import type {
  NewReservationBody,
  ReservationEditBody,
  SeriesBody,
  StatusBody,
} from "@domain/schemas/requests";
import { askServer } from "./client";

const pathOf = (id: string): string => `/reservations/${encodeURIComponent(id)}`;

export const reservationRequests = {
  list: ({ from, to }: DayRange): Promise<Reservation[]> =>
    askServer("GET", `/reservations?from=${from}&to=${to}`),
  read: (id: string): Promise<ReservationWithHistory> => askServer("GET", pathOf(id)),
  create: (body: NewReservationBody): Promise<Reservation> =>
    askServer("POST", "/reservations", body),
  createSeries: (body: SeriesBody): Promise<Reservation[]> => askServer("POST", "/series", body),
  edit: (id: string, body: ReservationEditBody): Promise<Reservation> =>
    askServer("PATCH", pathOf(id), body),
  setStatus: (id: string, body: StatusBody): Promise<Reservation> =>
    askServer("POST", `${pathOf(id)}/status`, body),
  setLeft: (id: string, left: boolean): Promise<Reservation> =>
    askServer("POST", `${pathOf(id)}/left`, { left }),
  remove: (id: string): Promise<undefined> => askServer("DELETE", pathOf(id)),
};
