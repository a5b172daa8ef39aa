import type { ReactNode } from "react";
import { InBrowser } from "@/components/data/InBrowser";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";

export function ExportScreen({ navigation }: StackProps<"Export">): ReactNode {
  const t = useTranslator();
  return <InBrowser title={t("dataExport")} path="/data/export" onBack={navigation.goBack} />;
}
