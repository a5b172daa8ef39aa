import { clsx } from "clsx";
import { useEffect, type ReactNode } from "react";
import { STATUSES } from "@domain/vocabulary";
import { ClockTime } from "@/components/common/ClockTime";
import { Box } from "@/components/common/Elements";
import { AppIcon } from "@/components/common/AppIcon";
import { Sheet } from "@/components/common/Sheet";
import { Tappable } from "@/components/common/Tappable";
import { AppText } from "@/components/common/AppText";
import { useReservation } from "@/hooks/use-day";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { chooseStatus } from "@/actions/rows";
import { offerStatuses, useStatusChoice } from "@/stores/status-choice";
import { STATUS_TONES } from "@/theme/symbols";
import { WASHES } from "@/theme/tones";

const close = (): void => offerStatuses(null);

export function StatusSheet(): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const reservation = useReservation(useStatusChoice(({ id }) => id ?? ""));
  const isOpen = usePermission("editReservations") && reservation !== undefined;
  useEffect(() => {
    if (!isOpen) close();
  }, [isOpen]);
  if (!isOpen) return null;
  return (
    <Sheet title={reservation.guestName} onClose={close}>
      <Box className="-mt-2 flex-row flex-wrap gap-x-2">
        <ClockTime time={reservation.time} weight="heavy" />
        <AppText ink="quiet">
          {t("people", { count: reservation.partySize })} · {t(`table_${reservation.tableType}`)}
        </AppText>
      </Box>
      <Box
        role="radiogroup"
        aria-label={t("status")}
        className={clsx("gap-2", offline && "opacity-40")}
      >
        {STATUSES.map((status) => (
          <Tappable
            key={status}
            testID={`status-${status}`}
            role="radio"
            aria-checked={status === reservation.status}
            disabled={offline}
            onPress={() => chooseStatus(reservation.id, status)}
            className={clsx(
              "flex-row items-center rounded-field p-4",
              WASHES[STATUS_TONES[status]]
            )}
          >
            <AppText size="heading" weight="strong" ink={STATUS_TONES[status]} className="flex-1">
              {t(`status_${status}`)}
            </AppText>
            {status === reservation.status && (
              <AppIcon name="checkmark" ink={STATUS_TONES[status]} />
            )}
          </Tappable>
        ))}
      </Box>
    </Sheet>
  );
}
