import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";

export interface StayPromptProps {
  /** False while leaving would drop typed text. */
  mayLeave?: boolean;
  onLeave?: () => void;
}

/** Says why there is no expected time, and leads those who may to the setting. */
export function StayPrompt({ mayLeave = true, onLeave }: StayPromptProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const maySet = usePermission("editVenue") && mayLeave;
  function openSettings(): void {
    onLeave?.();
    navigation.navigate("Tabs", { screen: "Settings" });
  }
  return (
    <Callout tone="quiet" icon="information-circle-outline" text={t("waitNeedsStay")}>
      {maySet && <AppButton label={t("waitSetStay")} onPress={openSettings} />}
    </Callout>
  );
}
