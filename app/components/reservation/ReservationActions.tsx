import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { Action } from "@/components/common/Action";
import { ActionGroup } from "@/components/common/ActionGroup";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { callGuest, offerStatuses } from "@/stores/guest-actions";

export function ReservationActions({
  reservation: { id, phone },
}: {
  reservation: Reservation;
}): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const offline = useOffline();
  const mayEdit = usePermission("editReservations");
  return (
    <ActionGroup>
      {mayEdit && (
        <>
          <Action
            glyph="create-outline"
            label={t("edit")}
            disabled={offline}
            onPress={() => navigation.navigate("EditReservation", { id })}
          />
          <Action
            glyph="swap-horizontal"
            label={t("status")}
            disabled={offline}
            onPress={() => offerStatuses(id)}
          />
        </>
      )}
      <Action weight="filled" glyph="call" label={t("call")} onPress={() => callGuest(phone)} />
    </ActionGroup>
  );
}
