import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";

export function CapacityPrompt(): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const maySet = usePermission("editVenue");
  const openFields = (): void =>
    navigation.navigate("Tabs", { screen: "Settings", params: { focus: "capacities" } });
  return (
    <Callout tone="accent" icon="grid-outline" text={t("noCapacities")}>
      {maySet && (
        <>
          <AppText size="label">{t("noCapacitiesNext")}</AppText>
          <AppButton weight="filled" label={t("setCapacities")} onPress={openFields} />
        </>
      )}
    </Callout>
  );
}
