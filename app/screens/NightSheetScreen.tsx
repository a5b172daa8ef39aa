import type { ReactNode } from "react";
import { InBrowser } from "@/components/data/InBrowser";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";

export function NightSheetScreen({ navigation, route }: StackProps<"NightSheet">): ReactNode {
  const t = useTranslator();
  return (
    <InBrowser
      title={t("sheetTitle")}
      path={`/print/${route.params.date}`}
      onBack={navigation.goBack}
    />
  );
}
