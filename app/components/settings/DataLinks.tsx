import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { LinkLine } from "@/components/common/LinkLine";
import { Panel } from "@/components/common/Panel";
import { GuestRetention } from "@/components/guest/GuestRetention";
import { useTranslator } from "@/hooks/use-translator";

const LINKS = [
  ["Review", "bar-chart-outline"],
  ["Import", "cloud-upload-outline"],
  ["Export", "download-outline"],
] as const;

export function DataLinks(): ReactNode {
  const t = useTranslator();
  const { navigate } = useNavigation();
  return (
    <Panel title={t("dataSettings")}>
      {LINKS.map(([screen, icon]) => (
        <LinkLine
          key={screen}
          icon={icon}
          title={t(`data${screen}`)}
          detail={t(`data${screen}Hint`)}
          onPress={() => navigate(screen)}
        />
      ))}
      <GuestRetention />
    </Panel>
  );
}
