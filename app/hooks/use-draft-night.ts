import { daysOfNight } from "@domain/nights";
import type { Reservation } from "@domain/schemas/records";
import { allHolds, withoutParty, type NightTables, type Party } from "@domain/tables/holds";
import { instantOf, isoOf } from "@domain/venue-time";
import { nightOfDraft } from "@/actions/draft-nights";
import { useClock } from "@/stores/clock";
import { useWatchedDays } from "./use-day";
import { useDraftValues } from "./use-draft";
import { useNightTables, useRunningNight, type NightParty } from "./use-night-tables";

/** The tables of the form's night, less the reservation itself. Null while they are not known. */
export function useDraftTables(): NightTables<NightParty> | null {
  const { id, isEdit, date, time } = useDraftValues("id", "isEdit", "date", "time");
  const running = useRunningNight();
  const night = nightOfDraft({ date, time });
  useWatchedDays(daysOfNight(night ?? running));
  const tables = useNightTables(night ?? running);
  const others = tables && isEdit ? withoutParty(tables, id) : tables;
  return night ? others : null;
}

/** The party that the form would save, or nothing while it has no date. */
export function useDraftParty(): Party | undefined {
  const { date, time, ...party } = useDraftValues(
    "id",
    "date",
    "time",
    "tableType",
    "minutes",
    "tableNumbers"
  );
  const offsets = useClock((clock) => clock.offsets);
  if (!nightOfDraft({ date, time })) return undefined;
  const startsAt = isoOf(instantOf({ date, time }, offsets));
  return { ...party, startsAt, status: "not_arrived", leftAt: null };
}

/** The night's reservation under this number, unless it is cancelled. */
export function bookedUnder(
  tables: NightTables<NightParty>,
  number: string
): Reservation | undefined {
  return allHolds(tables)
    .map(({ party }) => party)
    .find((party): party is Reservation => "phone" in party && party.phone === number);
}
