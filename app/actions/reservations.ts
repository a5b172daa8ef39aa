import { changedFields } from "@domain/changed-fields";
import type { Reservation, StatusChange } from "@domain/schemas/records";
import type { ReservationFields } from "@domain/schemas/requests";
import type { Status } from "@domain/vocabulary";
import { failureCodeOf } from "@/api/client";
import { reservationRequests } from "@/api/reservations";
import { countOfReads, readDays } from "@/sync/day-reads";
import { updateReplica, useReservations } from "@/stores/reservations";

const markDeleted = (id: string): void => updateReplica((replica) => replica.markDeleted(id));

const rereadDayOf = ({ date }: Reservation): Promise<void> =>
  readDays({ from: date, to: date }).catch(() => {});

export function acceptChange(id: string, record: Reservation | null): void {
  if (!record) markDeleted(id);
  // Either a late event, or a retried save that made the record again. Only the server knows.
  else if (useReservations.getState().replica.isDeleted(id)) void rereadDayOf(record);
  else updateReplica((replica) => replica.acceptEvent(record));
}

async function acceptReply(id: string, request: () => Promise<Reservation>): Promise<Reservation> {
  const { replica } = useReservations.getState();
  const askedAt = replica.nextTurn();
  const readsBefore = countOfReads();
  const record = await request().catch((failure: unknown) => {
    if (failureCodeOf(failure) === "not_found") markDeleted(id);
    throw failure;
  });
  // A read that overtook this reply may lack the record because it has since been deleted.
  const isInDoubt = countOfReads() > readsBefore && !replica.holds(record);
  if (isInDoubt) await rereadDayOf(record);
  else updateReplica(() => replica.accept(record, askedAt));
  return record;
}

export async function readHistory(id: string): Promise<StatusChange[]> {
  const reply = reservationRequests.read(id);
  await acceptReply(id, () => reply.then(({ history, ...record }) => record));
  return (await reply).history;
}

/**
 * Sends only the fields that differ from `earlier`, which is the form as it opened and as it was
 * sent before, so that a colleague's edit of other fields stays.
 */
export async function saveEdit(
  id: string,
  wanted: ReservationFields,
  earlier: ReservationFields[]
): Promise<void> {
  const changes = changedFields(wanted, earlier);
  if (Object.keys(changes).length > 0)
    await acceptReply(id, () => reservationRequests.edit(id, changes));
}

/** `earlier` holds the tries with this id that got no answer, one of which may be stored. */
export async function saveNew(
  id: string,
  wanted: ReservationFields,
  earlier: ReservationFields[]
): Promise<void> {
  const stored = await acceptReply(id, () => reservationRequests.create({ id, ...wanted }));
  if (Object.keys(changedFields(wanted, [stored])).length > 0) await saveEdit(id, wanted, earlier);
}

export async function removeReservation(id: string): Promise<void> {
  await reservationRequests.remove(id).catch((failure: unknown) => {
    if (failureCodeOf(failure) !== "not_found") throw failure;
  });
  markDeleted(id);
}

const latestTaps = new Map<string, Promise<unknown>>();

/** Shows at once and rolls back on failure. Taps on one row reach the server in their order. */
export async function saveStatus(id: string, status: Status): Promise<void> {
  updateReplica((replica) => replica.layStatus(id, status));
  const send = (): Promise<unknown> =>
    acceptReply(id, () => reservationRequests.setStatus(id, status));
  const tap = latestTaps.get(id)?.then(send, send) ?? send();
  latestTaps.set(id, tap);
  try {
    await tap;
  } finally {
    if (latestTaps.get(id) === tap) {
      latestTaps.delete(id);
      updateReplica((replica) => replica.layStatus(id, null));
    }
  }
}
