import type { DayRange } from "@domain/days";
import type {
  Erasable,
  Guest,
  GuestEditBody,
  GuestWithReservations,
  SearchResult,
} from "@domain/schemas/guests";
import { askServer } from "./client";

const pathOf = (id: string): string => `/guests/${encodeURIComponent(id)}`;

export const guestRequests = {
  search: (text: string): Promise<SearchResult> => askServer("POST", "/search", { text }),
  read: (id: string): Promise<GuestWithReservations> => askServer("GET", pathOf(id)),
  edit: (id: string, body: GuestEditBody): Promise<Guest> => askServer("PATCH", pathOf(id), body),
  erase: (id: string): Promise<void> => askServer("DELETE", pathOf(id)),
  marks: ({ from, to }: DayRange): Promise<Guest[]> =>
    askServer("GET", `/guest-marks?from=${from}&to=${to}`),
  erasable: (months: number): Promise<Erasable> =>
    askServer("GET", `/erasable-guests?months=${months}`),
};
