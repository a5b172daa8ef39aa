import type { DayRange } from "@domain/days";
import type { WalkIn } from "@domain/schemas/records";
import type { NewWalkInBody, WalkInEditBody } from "@domain/schemas/requests";
import { askServer } from "./client";

const pathOf = (id: string): string => `/walk-ins/${encodeURIComponent(id)}`;

export const walkInRequests = {
  list: ({ from, to }: DayRange): Promise<WalkIn[]> =>
    askServer("GET", `/walk-ins?from=${from}&to=${to}`),
  create: (body: NewWalkInBody): Promise<WalkIn> => askServer("POST", "/walk-ins", body),
  edit: (id: string, body: WalkInEditBody): Promise<WalkIn> => askServer("PATCH", pathOf(id), body),
  setLeft: (id: string, left: boolean): Promise<WalkIn> =>
    askServer("POST", `${pathOf(id)}/left`, { left }),
  remove: (id: string): Promise<undefined> => askServer("DELETE", pathOf(id)),
};
