import type { ReactNode } from "react";
import { STAY_MINUTES, TIME_STEP_MINUTES } from "@domain/limits";
import { nightAt, nightOn, timeIn } from "@domain/nights";
import type { Venue } from "@domain/schemas/records";
import { endOfStay, startOf, usualStayOf, type Staying } from "@domain/tables/stays";
import { AppButton } from "@/components/common/AppButton";
import { Box } from "@/components/common/Elements";
import { Sheet } from "@/components/common/Sheet";
import { useTranslator } from "@/hooks/use-translator";
import { stayText } from "@/i18n/table-text";
import { useClock } from "@/stores/clock";
import { TimeChip } from "./TimeChip";

const STAYS = Array.from(
  { length: STAY_MINUTES.max / TIME_STEP_MINUTES },
  (_, step) => (step + 1) * TIME_STEP_MINUTES
);

const hoursAndMinutes = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;

interface StaySheetProps {
  venue: Venue;
  party: Staying;
  /** Null stands for the usual stay. */
  onChoose: (minutes: number | null) => void;
  onClose: () => void;
}

/** A guest says until when they stay, so each chip leads with the end. */
export function StaySheet({ venue, party, onChoose, onClose }: StaySheetProps): ReactNode {
  const t = useTranslator();
  const offsets = useClock((clock) => clock.offsets);
  const start = startOf(party);
  const night = nightOn(nightAt(start, offsets), offsets);
  const stays = STAYS.filter(
    (stay) => endOfStay(start, stay - TIME_STEP_MINUTES, night) < night.end
  );
  return (
    <Sheet title={t("stayQuestion")} onClose={onClose}>
      <AppButton
        icon={party.minutes === null ? "checkmark" : undefined}
        label={`${t("stayUsual")}: ${stayText(t, usualStayOf(venue, party.tableType))}`}
        onPress={() => onChoose(null)}
      />
      <Box className="-m-0.5 flex-row flex-wrap">
        {stays.map((stay) => (
          <Box key={stay} className="min-w-[4rem] basis-1/4 p-0.5">
            <TimeChip
              testID={`stay-${stay}`}
              time={timeIn(night, endOfStay(start, stay, night))}
              remark={t("hours", { hours: hoursAndMinutes(stay) })}
              isChosen={stay === party.minutes}
              onPress={() => onChoose(stay)}
            />
          </Box>
        ))}
      </Box>
    </Sheet>
  );
}
