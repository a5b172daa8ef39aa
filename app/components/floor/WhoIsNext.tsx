import { useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { URGENCIES, type Urgency } from "@domain/tables/floor";
import type { Hold } from "@domain/tables/holds";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useBoardHeight } from "@/hooks/use-board-height";
import { useIsFirstDraw } from "@/hooks/use-first-draw";
import type { NightParty, VenueTables } from "@/hooks/use-night-tables";
import type { Queued } from "@/hooks/use-queue";
import { useTranslator } from "@/hooks/use-translator";
import { guardAgainstDoubleTap } from "@/services/tap-guard";
import { ArrivalGroup } from "./ArrivalGroup";
import { PLACES_ON_PHONE, placesIn, type Counts, type NextGroup } from "./room";
import { Waitlist } from "./Waitlist";

const LEAST_ARRIVAL_WIDTH = 130;
const STAY_PROMPT_HEIGHT = 130;

interface WhoIsNextProps {
  tables: VenueTables;
  arrivals: Record<Urgency, Hold<NightParty>[]>;
  queue: Queued[] | null;
  counts: Counts;
  isBeside: boolean;
  pickedId?: string;
  onSeat?: (id: string) => void;
  /** Without an id, for a new party. */
  onEditWaiting: (id?: string) => void;
}

/**
 * Beside the tiles it is a column that shows what fits, and scrolls only for a group that the host
 * unfolds, or for large text. Above them, the arrivals are one line that scrolls sideways.
 */
export function WhoIsNext(props: WhoIsNextProps): ReactNode {
  const { tables, arrivals, queue, counts, isBeside, pickedId, onSeat, onEditWaiting } = props;
  const t = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(useBoardHeight("floor"));
  const [unfolded, setUnfolded] = useState<NextGroup | null>(null);
  const lacksStay = !!queue?.some(({ party }) => tables.byType[party.tableType].usualStay === null);
  const room = height / fontScale - (lacksStay ? STAY_PROMPT_HEIGHT : 0);
  const places = isBeside ? placesIn(room, counts) : PLACES_ON_PHONE;
  const inSight = useIsFirstDraw() && !isBeside ? Math.ceil(width / LEAST_ARRIVAL_WIDTH) : Infinity;

  function fold(group: NextGroup): void {
    guardAgainstDoubleTap();
    setUnfolded(group === unfolded ? null : group);
  }

  const groups = URGENCIES.flatMap((urgency, index) => {
    const before = URGENCIES.slice(0, index).reduce((sum, other) => sum + counts[other], 0);
    if (counts[urgency] === 0 || before >= inSight) return [];
    return (
      <ArrivalGroup
        key={urgency}
        {...{ tables, urgency, pickedId, onSeat }}
        holds={arrivals[urgency]}
        places={Math.min(places[urgency], inSight - before)}
        isUnfolded={unfolded === urgency}
        isInColumn={isBeside}
        onFold={() => fold(urgency)}
      />
    );
  });
  const nobody = groups.length === 0 && (
    <AppText size="label" ink="quiet">
      {t("floorNobodyNext")}
    </AppText>
  );
  const waitlist = queue && (
    <Waitlist
      {...{ tables, queue, lacksStay, pickedId, onSeat }}
      places={places.waiting}
      isUnfolded={unfolded === "waiting"}
      onFold={() => fold("waiting")}
      onEdit={onEditWaiting}
    />
  );

  if (isBeside) {
    return (
      <ScrollView
        testID="who-is-next"
        tabIndex={0}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
        className="w-[19rem] max-w-[40%] shrink-0 grow-0"
        contentContainerClassName="gap-1 py-1 pl-3"
      >
        {nobody || groups}
        {waitlist}
      </ScrollView>
    );
  }
  return (
    <Box className="gap-2 pb-1">
      {nobody || (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-3"
          contentContainerClassName="gap-3 px-3"
        >
          {groups}
        </ScrollView>
      )}
      {waitlist}
    </Box>
  );
}
