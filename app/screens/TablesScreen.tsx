import type { ReactNode } from "react";
import { TABLE_TYPES } from "@domain/vocabulary";
import { AppText } from "@/components/common/AppText";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { TableNames } from "@/components/tables/TableNames";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { useSession } from "@/stores/session";

export function TablesScreen({ navigation }: StackProps<"Tables">): ReactNode {
  const t = useTranslator();
  const venue = useSession((session) => session.venue);
  return (
    <ScrollingPage title={t("tableNamesTitle")} onBack={navigation.goBack}>
      <AppText ink="quiet">{t("tableNamesHint")}</AppText>
      {venue && TABLE_TYPES.map((type) => <TableNames key={type} type={type} venue={venue} />)}
    </ScrollingPage>
  );
}
