import type { ReactNode } from "react";
import { daysOfNight, nightOf } from "@domain/nights";
import { runsInto } from "@domain/tables/clashes";
import { meaningOfParty } from "@domain/tables/holds";
import { extendedStay } from "@domain/tables/stays";
import { extendStay } from "@/actions/parties";
import { AppButton } from "@/components/common/AppButton";
import { useWatchedDays } from "@/hooks/use-day";
import { useNightTables, type NightParty } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { holdsText } from "@/i18n/table-text";

/** Draws nothing for a stay that can't grow. The toast names whom it runs into, beside Undo. */
export function ExtendButton({
  party,
  onExtended,
}: {
  party: NightParty;
  onExtended?: () => void;
}): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  useWatchedDays(daysOfNight(nightOf(party)));
  const tables = useNightTables(nightOf(party));
  if (!tables || tables.now >= tables.night.end) return null;
  const minutes = extendedStay(party, tables);
  if (minutes === null || party.leftAt !== null || !meaningOfParty(party).holdsTable) return null;
  const met = runsInto(tables, party, minutes);
  const warning =
    met.length > 0 ? t("stayRunsInto", { party: holdsText(t, tables.night, met) }) : undefined;
  return (
    <AppButton
      testID="extend-stay"
      icon={warning ? "warning" : "time-outline"}
      label={t("stayExtend")}
      disabled={offline}
      onPress={() => {
        extendStay(party.id, minutes, warning);
        onExtended?.();
      }}
    />
  );
}
