import type { WalkIn } from "@domain/schemas/records";
import type { WalkInFields } from "@domain/schemas/requests";
import { isoOf, wallClockAt } from "@domain/venue-time";
import { walkInRequests } from "@/api/walk-ins";
import { partyNameText } from "@/i18n/table-text";
import { seatedText } from "@/i18n/write-text";
import { randomId } from "@/services/random-id";
import { serverNow, useClock } from "@/stores/clock";
import { currentTranslator } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { currentSession } from "@/sync/session";
import { quickEdit } from "./quick-edit";
import { given, quickWrite } from "./quick-write";
import { deletionOf } from "./record-write";

/** A walk-in as the server is about to make it. */
export function expectedWalkIn(id: string, fields: WalkInFields): WalkIn {
  const { member, venue } = useSession.getState();
  const now = serverNow();
  return {
    id,
    venueId: venue?.id ?? "",
    createdBy: member?.id ?? "",
    guestName: null,
    minutes: null,
    tableNumbers: [],
    leftAt: null,
    version: 0,
    startsAt: isoOf(now),
    ...wallClockAt(now, useClock.getState().offsets),
    ...given(fields),
  };
}

/** Gives its id, under which it shows at once. */
export function addWalkIn(fields: WalkInFields): string {
  const id = randomId();
  const records = currentSession()?.walkIns;
  if (!records) return id;
  const t = currentTranslator();
  const expected = expectedWalkIn(id, fields);
  void quickWrite({
    records,
    id,
    subject: "existence",
    pending: (stored) => stored ?? expected,
    isDone: (stored) => stored !== undefined,
    request: () => walkInRequests.create({ id, ...fields }),
    name: partyNameText(t, expected),
    what: seatedText(t, expected, useSession.getState().venue),
    undo: () => removeWalkIn(id),
  });
  return id;
}

export function editWalkIn(id: string, changes: Partial<WalkInFields>): Promise<void> {
  const records = currentSession()?.walkIns;
  // Another type's tables have other numbers.
  const isRetyped = changes.tableType && changes.tableType !== records?.shown(id)?.tableType;
  const all: Partial<WalkInFields> = { ...(isRetyped && { tableNumbers: [] }), ...given(changes) };
  return quickEdit({ records, id, changes: all, edit: walkInRequests.edit });
}

/** It has no Undo, since a walk-in that is entered again would start now. */
export function removeWalkIn(id: string): Promise<void> {
  return removeWalkInBefore(id);
}

export async function removeWalkInBefore(id: string, next?: () => void): Promise<void> {
  const records = currentSession()?.walkIns;
  const before = records?.shown(id);
  if (!records || !before) return;
  const t = currentTranslator();
  await quickWrite({
    ...deletionOf(records, id, walkInRequests.remove),
    pending: () => undefined,
    name: partyNameText(t, before),
    what: t("write_removed"),
    next,
  });
}
