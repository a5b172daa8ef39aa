import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { AppButton } from "@/components/common/AppButton";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Box } from "@/components/common/Elements";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { callGuest } from "@/actions/rows";
import { offerStatuses } from "@/stores/status-choice";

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
    <ButtonGroup>
      {mayEdit && (
        <>
          <Box className="grow">
            <AppButton
              icon="create-outline"
              label={t("edit")}
              disabled={offline}
              onPress={() => navigation.navigate("EditReservation", { id })}
            />
          </Box>
          <Box className="grow">
            <AppButton
              icon="swap-horizontal"
              label={t("status")}
              disabled={offline}
              onPress={() => offerStatuses(id)}
            />
          </Box>
        </>
      )}
      {phone !== "" && (
        <Box className="grow">
          <AppButton
            weight="filled"
            icon="call"
            label={t("call")}
            onPress={() => callGuest(phone)}
          />
        </Box>
      )}
    </ButtonGroup>
  );
}
