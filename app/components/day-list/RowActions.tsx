import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { Box } from "@/components/common/Elements";
import { Glyph } from "@/components/common/Glyph";
import { Touch } from "@/components/common/Touch";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { callGuest, offerStatuses } from "@/stores/guest-actions";
import { StatusChip } from "./StatusChip";

export function RowActions({ reservation }: { reservation: Reservation }): ReactNode {
  const t = useTranslator();
  const mayEdit = usePermission("editReservations");
  const offline = useOffline();
  const { id, guestName: name, status, phone } = reservation;
  return (
    <Box className="max-w-full flex-row flex-wrap items-center justify-end">
      {mayEdit ? (
        <Touch
          testID="reservation-status"
          aria-label={t("changeStatus", { name, status: t(`status_${status}`) })}
          disabled={offline}
          onPress={() => offerStatuses(id)}
          className="justify-center"
        >
          <StatusChip status={status} />
        </Touch>
      ) : (
        <Box testID="reservation-status" aria-hidden>
          <StatusChip status={status} />
        </Box>
      )}
      <Touch
        testID="reservation-call"
        aria-label={t("callGuest", { name })}
        onPress={() => callGuest(phone)}
        className="items-center justify-center"
      >
        <Box className="rounded-full bg-accent-wash p-2">
          <Glyph name="call" ink="accent" />
        </Box>
      </Touch>
    </Box>
  );
}
