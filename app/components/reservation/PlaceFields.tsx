import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import type { View } from "react-native";
import { nightOn } from "@domain/nights";
import { totalCapacityOf } from "@domain/occupancy";
import type { Reservation, Venue } from "@domain/schemas/records";
import { freeAt } from "@domain/tables/free";
import { startOf } from "@domain/tables/stays";
import type { WallClock } from "@domain/venue-time";
import type { TableType } from "@domain/vocabulary";
import { nightOfDraft, offeredQuarters, withDayChip, withTimeChip } from "@/actions/draft-nights";
import { Panel } from "@/components/common/Panel";
import { useDraftChange, useDraftValues } from "@/hooks/use-draft";
import { useDraftParty, useDraftTables } from "@/hooks/use-draft-night";
import { useClock } from "@/stores/clock";
import { DayChips } from "./DayChips";
import { PlaceWarnings } from "./PlaceWarnings";
import { TableTypeField } from "./TableTypeField";
import { TimeChips } from "./TimeChips";
import { WhenFields } from "./WhenFields";

interface PlaceFieldsProps {
  venue: Venue;
  stored?: Reservation;
  reveal: (view: View) => void;
}

/** Which table and when, with what is free, so that the host can answer the caller. */
export function PlaceFields({ venue, stored, reveal }: PlaceFieldsProps): ReactNode {
  const { date, time, tableType, minutes } = useDraftValues("date", "time", "tableType", "minutes");
  const { disabled } = useFormState({ name: "time" });
  const change = useDraftChange();
  const { minute, offsets } = useClock();
  const tables = useDraftTables();
  const party = useDraftParty();
  const night = nightOfDraft({ date, time });
  const quarters = night ? offeredQuarters(venue, nightOn(night, offsets), minute) : [];
  const hasCapacities = totalCapacityOf(venue) > 0;
  const counted = hasCapacities ? tables : null;

  const freeOf = (type: TableType): number | null =>
    counted && party ? freeAt(counted, { tableType: type, at: startOf(party), minutes }) : null;
  const chooseTime = (moment: WallClock): void => change(() => withTimeChip(moment));
  function chooseDay(chosen: string): void {
    if (!disabled) change((draft) => withDayChip(draft, chosen));
  }

  return (
    <Panel>
      <TableTypeField freeOf={hasCapacities ? freeOf : undefined} />
      <DayChips venue={venue} night={night} onChoose={chooseDay} />
      {quarters.length > 0 && (
        <TimeChips
          quarters={quarters}
          time={time}
          freeAt={counted ? (at) => freeAt(counted, { tableType, at, minutes }) : undefined}
          disabled={disabled}
          onChoose={chooseTime}
        />
      )}
      {party && (
        <PlaceWarnings
          venue={venue}
          party={{ ...party, date, time }}
          stored={stored}
          tables={tables}
          quarters={quarters}
          disabled={disabled}
          onChooseTime={chooseTime}
        />
      )}
      <WhenFields reveal={reveal} />
    </Panel>
  );
}
