import type { ReactNode } from "react";
import { InBrowser } from "@/components/data/InBrowser";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";

export function ImportScreen({ navigation }: StackProps<"Import">): ReactNode {
  const t = useTranslator();
  return <InBrowser title={t("dataImport")} path="/data/import" onBack={navigation.goBack} />;
}
