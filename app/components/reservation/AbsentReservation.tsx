import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Callout } from "@/components/common/Callout";
import { ReadProgress } from "@/components/common/ReadProgress";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { useIsDeleted } from "@/hooks/use-day";
import type { ServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";

/** The page of a reservation that is deleted, or that the device doesn't hold yet. */
export function AbsentReservation({
  id,
  read,
}: {
  id: string;
  read: ServerRead<unknown>;
}): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const isDeleted = useIsDeleted(id);
  return (
    <ScrollingPage title={t("reservation")} onBack={navigation.goBack}>
      {isDeleted ? (
        <Callout tone="alert" icon="trash-outline" text={t("wasDeleted")} />
      ) : (
        <ReadProgress read={read} />
      )}
    </ScrollingPage>
  );
}
