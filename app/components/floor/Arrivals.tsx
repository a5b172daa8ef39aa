import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { memo, useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { arrivalsOf, URGENCIES, type Urgency } from "@domain/tables/floor";
import { callGuest } from "@/actions/rows";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { ClockTime } from "@/components/common/ClockTime";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useIsFirstDraw } from "@/hooks/use-first-draw";
import type { NightParty, VenueTables } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { useWideWindow } from "@/hooks/use-wide-window";
import { partyNameText, tableNamesText } from "@/i18n/table-text";
import { WASHES, type Tone } from "@/theme/tones";

const TONES: Record<Urgency, Tone> = { late: "alert", due: "accent", soon: "quiet" };
const SHOWN_AT_FIRST = 8;
const LEAST_WIDTH = 150;

interface ArrivalProps {
  party: NightParty;
  urgency: Urgency;
  table: string | null;
  isPicked: boolean;
  /** Without it, a tap opens the reservation. */
  onSeat?: (id: string) => void;
}

const Arrival = memo(function Arrival({
  party,
  urgency,
  table,
  isPicked,
  onSeat,
}: ArrivalProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const { id, time } = party;
  const name = partyNameText(t, party);
  const people = t("people", { count: party.partySize });
  const facts = [people, t(`type_${party.tableType}`), table].filter(Boolean);
  const phone = urgency === "late" && "phone" in party ? party.phone : "";
  return (
    <Box
      testID="arrival"
      className={clsx(
        "flex-row items-center rounded-field border",
        isPicked ? "border-accent-ink bg-accent-wash" : "border-divider bg-panel"
      )}
    >
      <Tappable
        aria-label={[onSeat ? t("floorSeatParty", { name }) : name, time, ...facts].join(", ")}
        aria-selected={isPicked}
        onPress={() => (onSeat ? onSeat(id) : navigation.navigate("Detail", { id }))}
        className="shrink grow flex-row items-center gap-2 py-0.5 pl-1.5 pr-2"
      >
        <Box className={clsx("rounded-md px-1 py-1.5", WASHES[TONES[urgency]])}>
          <ClockTime time={time} size="label" weight="heavy" ink={TONES[urgency]} />
        </Box>
        <Box className="max-w-[11rem] shrink">
          <AppText size="label" weight="strong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText size="caption" ink="quiet" numberOfLines={1}>
            {facts.join(" · ")}
          </AppText>
        </Box>
      </Tappable>
      {phone !== "" && (
        <AppButton
          iconOnly
          icon="call"
          weight="bare"
          label={t("callGuest", { name })}
          onPress={() => callGuest(phone)}
        />
      )}
    </Box>
  );
});

interface ArrivalsProps extends Pick<ArrivalProps, "onSeat"> {
  tables: VenueTables;
  pickedId?: string;
}

/** A column in a wide window. On a phone it is one line that scrolls sideways, above the tiles. */
export function Arrivals({ tables, pickedId, onSeat }: ArrivalsProps): ReactNode {
  const t = useTranslator();
  const isWide = useWideWindow();
  const { width } = useWindowDimensions();
  const [showsAll, setShowsAll] = useState(false);
  const arrivals = arrivalsOf(tables);
  // Until the second drawing, a phone's line holds only what fits on it.
  const limit = useIsFirstDraw() && !isWide ? Math.ceil(width / LEAST_WIDTH) : SHOWN_AT_FIRST;
  const groups = URGENCIES.filter((urgency) => arrivals[urgency].length > 0).map((urgency) => {
    const holds = arrivals[urgency];
    const shown = showsAll ? holds : holds.slice(0, Math.min(limit, SHOWN_AT_FIRST));
    return (
      <Box key={urgency} className="gap-1">
        <AppText role="heading" aria-level={2} size="label" weight="strong" ink={TONES[urgency]}>
          {t(`floorNext_${urgency}`)} · {holds.length}
        </AppText>
        <Box className={clsx("gap-1", !isWide && "flex-row")}>
          {shown.map(({ party }) => (
            <Arrival
              key={party.id}
              party={party}
              urgency={urgency}
              table={tableNamesText(t, tables.venue, party)}
              isPicked={party.id === pickedId}
              onSeat={onSeat}
            />
          ))}
          {shown.length < holds.length && (
            <AppButton
              weight="bare"
              label={t("waitShowAll", { count: holds.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Box>
      </Box>
    );
  });

  if (groups.length === 0) {
    return (
      <AppText size="label" ink="quiet" className="pt-1.5">
        {t("floorNobodyNext")}
      </AppText>
    );
  }
  if (isWide) return <Box className="gap-2 pt-1.5">{groups}</Box>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-3"
      contentContainerClassName="gap-3 px-3"
    >
      {groups}
    </ScrollView>
  );
}
