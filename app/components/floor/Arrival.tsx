import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import type { Urgency } from "@domain/tables/floor";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import type { NightParty } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { partyNameText } from "@/i18n/table-text";
import { TABLE_ICONS } from "@/theme/symbols";
import type { Tone } from "@/theme/tones";
import { CallButton } from "./CallButton";

export const URGENCY_TONES: Record<Urgency, Tone> = { late: "alert", due: "accent", soon: "quiet" };

interface ArrivalProps {
  party: NightParty;
  urgency: Urgency;
  table: string | null;
  isPicked: boolean;
  className: string;
  /** Without it, a tap opens the reservation. */
  onSeat?: (id: string) => void;
}

export const Arrival = memo(function Arrival({
  party,
  urgency,
  table,
  isPicked,
  className,
  onSeat,
}: ArrivalProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const { id, time, partySize: count } = party;
  const name = partyNameText(t, party);
  const type = t(`type_${party.tableType}`);
  const action = onSeat ? t("floorSeatParty", { name }) : name;
  const phone = urgency === "late" && "phone" in party ? party.phone : "";
  return (
    <Box testID="arrival" className={clsx("flex-row", className)}>
      <Tappable
        aria-label={[action, time, t("people", { count }), type, table].filter(Boolean).join(", ")}
        aria-selected={isPicked}
        onPress={() => (onSeat ? onSeat(id) : navigation.navigate("Detail", { id }))}
        className={clsx(
          "shrink grow justify-center rounded-field border px-1.5",
          isPicked ? "border-accent-ink bg-accent-wash" : "border-divider bg-panel"
        )}
      >
        <Box className="flex-row gap-1">
          <AppText figure size="label" weight="heavy" ink={URGENCY_TONES[urgency]}>
            {time}
          </AppText>
          <AppText size="label" weight="strong" numberOfLines={1} className="shrink">
            {name}
          </AppText>
        </Box>
        <Box className="flex-row items-center gap-1">
          <AppIcon name={TABLE_ICONS[party.tableType]} size="small" />
          <AppText size="caption" ink="quiet" numberOfLines={1} className="shrink">
            {`${t("peopleShort", { count })} · ${table ?? type}`}
          </AppText>
        </Box>
      </Tappable>
      {phone !== "" && <CallButton name={name} phone={phone} />}
    </Box>
  );
});
