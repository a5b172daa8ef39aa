import { clsx } from "clsx";
import type { ReactNode } from "react";
import type { Urgency } from "@domain/tables/floor";
import type { Hold } from "@domain/tables/holds";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import type { NightParty, VenueTables } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { tableNamesText } from "@/i18n/table-text";
import { Arrival, URGENCY_TONES } from "./Arrival";

interface ArrivalGroupProps {
  tables: VenueTables;
  urgency: Urgency;
  holds: Hold<NightParty>[];
  /** How many there is room for. The button that shows the others takes some of it. */
  places: number;
  isUnfolded: boolean;
  isInColumn: boolean;
  pickedId?: string;
  onFold: () => void;
  onSeat?: (id: string) => void;
}

// In rem, so that large text gets one to a line.
const HALF_LINE = "min-w-[7rem] shrink grow basis-[40%]";

export function ArrivalGroup(props: ArrivalGroupProps): ReactNode {
  const { tables, urgency, holds, places, isUnfolded, isInColumn, pickedId, onFold, onSeat } =
    props;
  const t = useTranslator();
  const isLong = holds.length > places;
  const isCut = isLong && !isUnfolded;
  const isPaired = isInColumn && urgency !== "late";
  const shown = isCut ? holds.slice(0, isPaired ? places - 1 : places) : holds;
  // The last of the late makes room for the button.
  const isWholeLine = (place: number): boolean => !isPaired && !(isCut && place === places - 1);
  const widthOf = (place: number): string =>
    !isInColumn ? "max-w-[15rem]" : isWholeLine(place) ? "w-full" : HALF_LINE;
  return (
    <Box testID={`next-${urgency}`} className="gap-1">
      <AppText
        role="heading"
        aria-level={2}
        size="label"
        weight="strong"
        ink={URGENCY_TONES[urgency]}
      >
        {`${t(`floorNext_${urgency}`)} · ${holds.length}`}
      </AppText>
      <Box className={clsx("flex-row gap-1", isInColumn && "flex-wrap")}>
        {shown.map(({ party }, place) => (
          <Arrival
            key={party.id}
            party={party}
            urgency={urgency}
            table={tableNamesText(t, tables.venue, party)}
            isPicked={party.id === pickedId}
            className={widthOf(place)}
            onSeat={onSeat}
          />
        ))}
        {isLong && (
          <Tappable
            aria-expanded={isUnfolded}
            onPress={onFold}
            className={clsx("items-center justify-center px-1.5", isPaired && HALF_LINE)}
          >
            <AppText size="label" weight="strong" ink="accent">
              {isCut ? t("floorMore", { count: holds.length - shown.length }) : t("floorFewer")}
            </AppText>
          </Tappable>
        )}
      </Box>
    </Box>
  );
}
