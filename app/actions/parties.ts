import type { Reservation, WalkIn } from "@domain/schemas/records";
import type { ReservationEditBody } from "@domain/schemas/requests";
import { isoOf } from "@domain/venue-time";
import type { Status, TableType } from "@domain/vocabulary";
import { reservationRequests } from "@/api/reservations";
import { walkInRequests } from "@/api/walk-ins";
import { partyNameText } from "@/i18n/table-text";
import { tablesChange } from "@/i18n/write-text";
import { serverNow } from "@/stores/clock";
import { currentTranslator } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import type { Records } from "@/sync/records";
import { currentSession } from "@/sync/session";
import { quickEdit } from "./quick-edit";
import { given, quickWrite, settingFields, valuesBefore } from "./quick-write";

type Party = Reservation | WalkIn;
type Seating = Pick<ReservationEditBody, "minutes" | "tableNumbers" | "tableType">;

interface FoundParty {
  party: Party;
  records: Records<Party>;
  requests: {
    edit(id: string, changes: Seating): Promise<Party>;
    setLeft(id: string, left: boolean): Promise<Party>;
  };
}

function findParty(id: string): FoundParty | undefined {
  const session = currentSession();
  const kinds = [
    { records: session?.reservations, requests: reservationRequests },
    { records: session?.walkIns, requests: walkInRequests },
  ];
  return kinds
    .map((kind) => ({ ...kind, party: kind.records?.shown(id) }) as FoundParty)
    .find(({ party }) => party);
}

async function writeStatus(
  id: string,
  wanted: Pick<Reservation, "status"> & Pick<Seating, "tableNumbers">,
  { isUndo, later }: { isUndo?: boolean; later?: boolean } = {}
): Promise<void> {
  const records = currentSession()?.reservations;
  const before = records?.shown(id);
  const fields = settingFields<Reservation>(wanted);
  if (!records || !before || fields.isDone(before)) return;
  const t = currentTranslator();
  const tables = wanted.tableNumbers?.length
    ? tablesChange(t, { ...before, ...wanted }, useSession.getState().venue)
    : undefined;
  const updatedAt = isoOf(serverNow());
  const undo = async (): Promise<void> => {
    await writeStatus(id, valuesBefore(before, wanted), { isUndo: true, later });
    // The change of status had cleared it.
    if (before.leftAt && records.shown(id)?.status === before.status)
      await writeLeft(id, true, true);
  };
  await quickWrite({
    ...fields,
    records,
    id,
    subject: "status",
    pending: (record) =>
      record && {
        ...record,
        ...wanted,
        ...(record.status !== wanted.status && { leftAt: null, updatedAt }),
      },
    request: () => reservationRequests.setStatus(id, { ...wanted, later }),
    name: partyNameText(t, before),
    what: [t(`status_${wanted.status}`), tables, later && t("write_laterToo")]
      .filter(Boolean)
      .join(", "),
    notSaved: t("write_statusNotSaved"),
    undo: isUndo ? undefined : undo,
  });
}

/** With `tableNumbers` it seats the party in the same write. */
export function setStatus(id: string, status: Status, tableNumbers?: number[]): Promise<void> {
  return writeStatus(id, given({ status, tableNumbers }));
}

/** For this reservation and the later ones of its weekly round. */
export function setStatusOnward(id: string, status: Status): Promise<void> {
  return writeStatus(id, { status }, { later: true });
}

async function writeLeft(id: string, left: boolean, isUndo: boolean): Promise<void> {
  const found = findParty(id);
  const isDone = (party?: Party): boolean =>
    party !== undefined && (party.leftAt !== null) === left;
  if (!found || isDone(found.party)) return;
  const t = currentTranslator();
  await quickWrite({
    ...settingFields<Party>({ leftAt: left ? isoOf(serverNow()) : null }),
    records: found.records,
    id,
    isDone,
    request: () => found.requests.setLeft(id, left),
    name: partyNameText(t, found.party),
    what: t(left ? "write_left" : "write_notLeft"),
    undo: isUndo ? undefined : () => writeLeft(id, !left, true),
  });
}

/** This and the two below take the id of a reservation or of a walk-in. */
export function markLeft(id: string, left = true): Promise<void> {
  return writeLeft(id, left, false);
}

async function writeSeating(
  id: string,
  changes: Seating,
  said: { what: string; warning?: string }
): Promise<void> {
  const found = findParty(id);
  if (found)
    await quickEdit({ records: found.records, id, changes, edit: found.requests.edit, ...said });
}

/** `minutes` is the whole new stay. `warning` is shown with the outcome, beside Undo. */
export function extendStay(id: string, minutes: number, warning?: string): Promise<void> {
  return writeSeating(id, { minutes }, { what: currentTranslator()("write_extended"), warning });
}

export async function assignTables(
  id: string,
  tableNumbers: number[],
  tableType?: TableType
): Promise<void> {
  const party = findParty(id)?.party;
  if (!party) return;
  const changes = given({ tableNumbers, tableType });
  const seated = { tableType: tableType ?? party.tableType, tableNumbers };
  const what = tablesChange(currentTranslator(), seated, useSession.getState().venue);
  await writeSeating(id, changes, { what });
}
