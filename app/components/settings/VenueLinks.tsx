import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { LinkLine } from "@/components/common/LinkLine";
import { Panel } from "@/components/common/Panel";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { useSession } from "@/stores/session";
import { ZoneSheet } from "./ZoneSheet";

export function VenueLinks(): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const offline = useOffline();
  const mayEditTeam = usePermission("editTeam");
  const zone = useSession(({ venue }) => venue?.timezone);
  const [isChoosingZone, setChoosingZone] = useState(false);
  return (
    <Panel>
      {mayEditTeam && (
        <LinkLine
          icon="people-outline"
          title={t("team")}
          onPress={() => navigation.navigate("Team")}
        />
      )}
      <LinkLine
        icon="time-outline"
        title={t("timezone")}
        detail={zone}
        disabled={offline}
        onPress={() => setChoosingZone(true)}
      />
      {isChoosingZone && <ZoneSheet onClose={() => setChoosingZone(false)} />}
    </Panel>
  );
}
