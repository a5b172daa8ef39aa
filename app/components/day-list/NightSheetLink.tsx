import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { useNightOfDay } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";

export function NightSheetLink({
  date,
  iconOnly,
}: {
  date: string;
  iconOnly?: boolean;
}): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const night = useNightOfDay(date);
  return (
    <AppButton
      testID="open-night-sheet"
      weight="bare"
      icon="print-outline"
      iconOnly={iconOnly}
      label={t("openNightSheet")}
      onPress={() => navigation.navigate("NightSheet", { date: night })}
    />
  );
}
