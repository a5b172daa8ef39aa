import type { ReactNode } from "react";
import { isClosedNight, isOpenAt } from "@domain/hours";
import { nightOf, startOfQuarter, type Quarter } from "@domain/nights";
import { totalCapacityOf, wouldOverbook } from "@domain/occupancy";
import type { Reservation, Venue } from "@domain/schemas/records";
import { meaningOf } from "@domain/statuses";
import { clashesWith } from "@domain/tables/clashes";
import { freeAt, nearestFree } from "@domain/tables/free";
import type { NightTables, Party } from "@domain/tables/holds";
import { startOf } from "@domain/tables/stays";
import type { WallClock } from "@domain/venue-time";
import { AppButton } from "@/components/common/AppButton";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Callout } from "@/components/common/Callout";
import { useOccupancy } from "@/hooks/use-day";
import type { NightParty } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { tablesText } from "@/i18n/occupancy-text";
import { tableWarningText } from "@/i18n/table-text";
import { guardAgainstDoubleTap } from "@/services/tap-guard";
import { useClock } from "@/stores/clock";

interface PlaceWarningsProps {
  venue: Venue;
  party: Party & WallClock;
  stored?: Reservation;
  tables: NightTables<NightParty> | null;
  /** The times that may be offered in place of a full one. */
  quarters: Quarter[];
  disabled?: boolean;
  onChooseTime: (moment: WallClock) => void;
}

const isMoved = (party: WallClock, stored?: Reservation): boolean =>
  party.date !== stored?.date || party.time !== stored.time;

function TimeWarning({ venue, party, stored }: PlaceWarningsProps): ReactNode {
  const t = useTranslator();
  const hasPassed = useClock(
    ({ today, minute }) => party.date === today && startOf(party) < startOfQuarter(minute)
  );
  const closed = isClosedNight(venue, nightOf(party)) ? "nightIsClosed" : "outsideHours";
  if (!isMoved(party, stored)) return null;
  return (
    <>
      {hasPassed && <Callout tone="over" icon="time-outline" text={t("timeHasPassed")} />}
      {!isOpenAt(venue, party) && (
        <Callout tone="over" icon="lock-closed-outline" text={`${t(closed)} ${t("saveAnyway")}`} />
      )}
    </>
  );
}

function RoomWarning(props: PlaceWarningsProps): ReactNode {
  const { party, stored, tables, quarters, disabled, onChooseTime } = props;
  const t = useTranslator();
  const occupancy = useOccupancy(party.date);
  const { tableType, minutes, time } = party;
  const staysPut =
    !isMoved(party, stored) && tableType === stored?.tableType && minutes === stored.minutes;
  if (!tables || staysPut) return null;
  const wanted = { tableType, minutes, at: startOf(party) };
  const table = t(`table_${tableType}`);
  const fullDay =
    occupancy &&
    wouldOverbook(party, occupancy, stored) &&
    t("dayIsFull", { tables: tablesText(occupancy.byType[tableType]) });
  if (freeAt(tables, wanted) > 0) {
    const text = `${t("freeAtTime", { table, time })} ${fullDay}`;
    return fullDay && <Callout tone="quiet" icon="information-circle-outline" text={text} />;
  }
  function chooseInstead(moment: WallClock): void {
    guardAgainstDoubleTap();
    onChooseTime(moment);
  }
  const others = nearestFree(tables, wanted, quarters);
  const text = [t("noneFreeAtTime", { table, time }), fullDay, t("saveAnyway")];
  return (
    <Callout tone="over" icon="warning" text={text.filter(Boolean).join(" ")}>
      {others.length > 0 && (
        <ButtonGroup>
          {others.map((quarter) => (
            <AppButton
              key={quarter.at}
              label={t("freeInstead", { time: quarter.time })}
              disabled={disabled}
              onPress={() => chooseInstead(quarter)}
            />
          ))}
        </ButtonGroup>
      )}
    </Callout>
  );
}

/** None of these ever stops a save. */
export function PlaceWarnings(props: PlaceWarningsProps): ReactNode {
  const t = useTranslator();
  const { venue, party, stored, tables } = props;
  const needsTable = !stored || meaningOf(stored).holdsTable;
  // One that has left, or stays on, holds its table for another time than it booked.
  const holder =
    stored && !isMoved(party, stored)
      ? { ...party, status: stored.status, leftAt: stored.leftAt }
      : party;
  const clash =
    tables && tableWarningText(t, { ...tables, venue }, party, clashesWith(tables, holder));
  return (
    <>
      <TimeWarning {...props} />
      {needsTable && totalCapacityOf(venue) > 0 && <RoomWarning {...props} />}
      {needsTable && !!clash && <Callout tone="over" icon="warning" text={clash} />}
    </>
  );
}
