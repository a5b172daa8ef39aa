import type { QueuedParty, WaitingParty, WalkIn } from "@domain/schemas/records";
import type { NewWaitingBody, SeatBody, WaitingEditBody } from "@domain/schemas/requests";
import { askServer } from "./client";

const pathOf = (id: string): string => `/waiting/${encodeURIComponent(id)}`;

export const waitingRequests = {
  list: (): Promise<QueuedParty[]> => askServer("GET", "/waiting"),
  create: (body: NewWaitingBody): Promise<WaitingParty> => askServer("POST", "/waiting", body),
  edit: (id: string, body: WaitingEditBody): Promise<WaitingParty> =>
    askServer("PATCH", pathOf(id), body),
  seat: (id: string, body: SeatBody): Promise<WalkIn> =>
    askServer("POST", `${pathOf(id)}/seat`, body),
  remove: (id: string): Promise<undefined> => askServer("DELETE", pathOf(id)),
};
