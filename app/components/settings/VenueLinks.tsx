import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { LinkLine } from "@/components/common/LinkLine";
import { Panel } from "@/components/common/Panel";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { useSession } from "@/stores/session";
import { VenueNameSheet } from "./VenueNameSheet";
import { ZoneSheet } from "./ZoneSheet";

export function VenueLinks(): ReactNode {
  const t = useTranslator();
  const { navigate } = useNavigation();
  const offline = useOffline();
  const mayEditTeam = usePermission("editTeam");
  const venue = useSession((session) => session.venue);
  const [sheet, setSheet] = useState<"name" | "zone" | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Panel title={t("venueSettings")}>
      <LinkLine icon="moon-outline" title={t("hoursTitle")} onPress={() => navigate("Hours")} />
      {mayEditTeam && (
        <LinkLine icon="people-outline" title={t("team")} onPress={() => navigate("Team")} />
      )}
      <LinkLine
        icon="create-outline"
        title={t("venueName")}
        detail={venue?.name}
        disabled={offline}
        onPress={() => setSheet("name")}
      />
      <LinkLine
        icon="globe-outline"
        title={t("timezone")}
        detail={venue?.timezone}
        disabled={offline}
        onPress={() => setSheet("zone")}
      />
      {sheet === "name" && <VenueNameSheet onClose={close} />}
      {sheet === "zone" && <ZoneSheet onClose={close} />}
    </Panel>
  );
}
