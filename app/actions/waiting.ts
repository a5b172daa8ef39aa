import type { WaitingParty, WalkIn } from "@domain/schemas/records";
import type { WaitingFields } from "@domain/schemas/requests";
import { isoOf } from "@domain/venue-time";
import { waitingRequests } from "@/api/waiting";
import { seatedText } from "@/i18n/write-text";
import { randomId } from "@/services/random-id";
import { serverNow } from "@/stores/clock";
import { currentTranslator } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { currentSession } from "@/sync/session";
import { quickEdit } from "./quick-edit";
import { given, quickWrite } from "./quick-write";
import { deletionOf } from "./record-write";
import { expectedWalkIn, removeWalkInBefore } from "./walk-ins";

/** With `joinedAt` it takes back a place that it had. */
function join(id: string, fields: WaitingFields, joinedAt?: string): void {
  const records = currentSession()?.waiting;
  if (!records) return;
  const expected: WaitingParty = {
    id,
    venueId: useSession.getState().venue?.id ?? "",
    phone: null,
    version: 0,
    joinedAt: joinedAt ?? isoOf(serverNow()),
    ...given(fields),
  };
  void quickWrite({
    records,
    id,
    subject: "existence",
    pending: (stored) => stored ?? expected,
    isDone: (stored) => stored !== undefined,
    request: () => waitingRequests.create({ id, joinedAt, ...fields }),
    name: fields.guestName,
    what: currentTranslator()("write_waiting"),
    undo: joinedAt ? undefined : () => removeWaiting(id),
  });
}

/** A deleted id can't be created again. Every device gets the same new one, so two Undos make one party. */
function idAfter(id: string): string {
  const end = (parseInt(id.slice(-8), 16) + 0x9e3779b9) % 2 ** 32;
  return id.slice(0, -8) + end.toString(16).padStart(8, "0");
}

function rejoin({ id, tableType, partySize, guestName, phone, joinedAt }: WaitingParty): void {
  join(idAfter(id), { tableType, partySize, guestName, phone }, joinedAt);
}

/** Gives its id, under which it shows at once. */
export function addWaiting(fields: WaitingFields): string {
  const id = randomId();
  join(id, fields);
  return id;
}

export function editWaiting(id: string, changes: Partial<WaitingFields>): Promise<void> {
  const records = currentSession()?.waiting;
  return quickEdit({ records, id, changes: given(changes), edit: waitingRequests.edit });
}

export async function removeWaiting(id: string): Promise<void> {
  const session = currentSession();
  const before = session?.waiting.shown(id);
  if (!session || !before) return;
  await quickWrite({
    ...deletionOf(session.waiting, id, waitingRequests.remove),
    // It also leaves the list when a colleague seats it.
    isDone: (stored) => !stored && !session.walkIns.shown(id),
    pending: () => undefined,
    name: before.guestName,
    what: currentTranslator()("write_removed"),
    undo: () => rejoin(before),
  });
}

/** The party becomes a walk-in with the same id. */
export async function seatWaiting(id: string, tableNumbers?: number[]): Promise<void> {
  const session = currentSession();
  const party = session?.waiting.shown(id);
  if (!session || !party) return;
  const { waiting, walkIns } = session;
  const { tableType, partySize, guestName } = party;
  const expected = expectedWalkIn(id, { tableType, partySize, guestName, tableNumbers });
  const seatedAs = (walkIn: WalkIn): string =>
    seatedText(currentTranslator(), walkIn, useSession.getState().venue);
  await quickWrite({
    records: walkIns,
    id,
    subject: "seat",
    pending: (stored) => stored ?? expected,
    alsoPending: () => waiting.lay(id, () => undefined),
    isDone: (stored) => stored !== undefined,
    async request() {
      const walkIn = await waitingRequests.seat(id, { tableNumbers });
      waiting.hear(id, null);
      return walkIn;
    },
    name: guestName,
    what: seatedAs(expected),
    // A colleague may have seated them first.
    whatWasStored: seatedAs,
    undo: () => removeWalkInBefore(id, () => rejoin(party)),
  });
}
