import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { partsOf, type ListEntry } from "@domain/day-list";
import { NIGHT_STARTS_AT } from "@domain/nights";
import { AppIcon, type AppIconName } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useReservation, useWalkIn } from "@/hooks/use-day";
import { dateText, nightText } from "@/i18n/date-text";
import type { Translator } from "@/i18n/translator";
import { ListLink } from "./ListLink";
import { NowLine } from "./NowLine";
import { ReservationRow } from "./ReservationRow";
import { WalkInRow } from "./WalkInRow";

// Each row reads its own record, so that a change to it renders that row and not the list.
const LiveReservation = memo(function LiveReservation({ id }: { id: string }): ReactNode {
  const reservation = useReservation(id);
  return reservation && <ReservationRow reservation={reservation} />;
});

const LiveWalkIn = memo(function LiveWalkIn({ id }: { id: string }): ReactNode {
  const walkIn = useWalkIn(id);
  return walkIn && <WalkInRow walkIn={walkIn} />;
});

function Divider(props: { testID: string; icon: AppIconName; text: string }): ReactNode {
  return (
    <Box testID={props.testID} className="flex-row items-center gap-1.5 bg-well px-2.5 py-1">
      <AppIcon name={props.icon} size="small" />
      <AppText size="caption" weight="strong" ink="quiet" className="shrink">
        {props.text}
      </AppText>
    </Box>
  );
}

interface LineActions {
  isUnfolded: boolean;
  toggleFold: () => void;
  onShowAll?: () => void;
}

export const cellLook = (index: number, count: number): string =>
  clsx(
    "overflow-hidden border-x border-b border-divider bg-panel",
    index === 0 && "rounded-t-panel border-t",
    index === count - 1 && "rounded-b-panel"
  );

/** Not a component, so that a row which stays as it is renders nothing when its list does. */
export function drawLine(
  t: Translator,
  entry: ListEntry,
  { isUnfolded, toggleFold, onShowAll }: LineActions
): ReactNode {
  const [kind, value] = partsOf(entry);
  switch (kind) {
    case "reservation":
      return <LiveReservation id={value} />;
    case "walkIn":
      return <LiveWalkIn id={value} />;
    case "now":
      return <NowLine />;
    case "night":
      return <Divider testID="evening-before" icon="moon-outline" text={nightText(t, value)} />;
    case "midnight": {
      const text = t("afterMidnight", { day: dateText(t, value, "weekday") });
      return <Divider testID="after-midnight" icon="moon-outline" text={text} />;
    }
    case "morning": {
      const text = t("fromMorning", { day: dateText(t, value, "weekday"), time: NIGHT_STARTS_AT });
      return <Divider testID="new-morning" icon="sunny-outline" text={text} />;
    }
    case "folded":
      return (
        <ListLink
          testID="folded-rows"
          icon={isUnfolded ? "chevron-up" : "chevron-down"}
          label={t("foldedRows", { count: value })}
          isExpanded={isUnfolded}
          onPress={toggleFold}
        />
      );
    case "filtered":
      return (
        <ListLink
          testID="filtered-rows"
          icon="filter-outline"
          label={t("filteredRows", { count: value })}
          onPress={() => onShowAll?.()}
        />
      );
  }
}
