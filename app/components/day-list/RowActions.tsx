import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { Box } from "@/components/common/Elements";
import { AppIcon } from "@/components/common/AppIcon";
import { Tappable } from "@/components/common/Tappable";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { callGuest } from "@/actions/rows";
import { offerStatuses } from "@/stores/status-choice";
import { StatusChip } from "./StatusChip";

export function RowActions({
  reservation,
  isReadOnly,
}: {
  reservation: Reservation;
  isReadOnly?: boolean;
}): ReactNode {
  const t = useTranslator();
  const mayEdit = usePermission("editReservations") && !isReadOnly;
  const offline = useOffline();
  const { id, guestName: name, status, phone } = reservation;
  return (
    <Box className="max-w-full flex-row flex-wrap items-center justify-end">
      {mayEdit ? (
        <Tappable
          testID="reservation-status"
          aria-label={t("changeStatus", { name, status: t(`status_${status}`) })}
          disabled={offline}
          onPress={() => offerStatuses(id)}
          className="justify-center"
        >
          <StatusChip status={status} />
        </Tappable>
      ) : (
        <Box testID="reservation-status" aria-hidden>
          <StatusChip status={status} />
        </Box>
      )}
      <Tappable
        testID="reservation-call"
        aria-label={t("callGuest", { name })}
        onPress={() => callGuest(phone)}
        className="items-center justify-center"
      >
        <Box className="rounded-full bg-accent-wash p-2">
          <AppIcon name="call" ink="accent" />
        </Box>
      </Tappable>
    </Box>
  );
}
