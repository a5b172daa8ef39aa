import { clsx } from "clsx";
import { useEffect, useState, type ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { meaningOf } from "@domain/statuses";
import { STATUSES, type Status } from "@domain/vocabulary";
import { chooseStatus } from "@/actions/rows";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { ClockTime } from "@/components/common/ClockTime";
import { Box } from "@/components/common/Elements";
import { Sheet } from "@/components/common/Sheet";
import { Tappable } from "@/components/common/Tappable";
import { RoundScope } from "@/components/reservation/RoundScope";
import { useReservation } from "@/hooks/use-day";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTiming } from "@/hooks/use-timing";
import { useTranslator } from "@/hooks/use-translator";
import { statusText } from "@/i18n/row-text";
import { partyNameText } from "@/i18n/table-text";
import { offerStatuses, useStatusChoice } from "@/stores/status-choice";
import { STATUS_TONES } from "@/theme/symbols";
import { WASHES } from "@/theme/tones";

const close = (): void => offerStatuses(null);

function StatusChoice({ reservation }: { reservation: Reservation }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const { isNightOver } = useTiming(reservation);
  const [forRound, setForRound] = useState<Status | null>(null);
  const name = partyNameText(t, reservation);

  function choose(status: Status): void {
    const isCallingOff = meaningOf({ status }).isCalledOff && status !== reservation.status;
    if (isCallingOff && reservation.seriesId !== null) setForRound(status);
    else chooseStatus(reservation.id, status);
  }

  if (forRound) {
    return (
      <Sheet title={t("cancelRound", { name })} onClose={close}>
        <RoundScope
          disabled={offline}
          onChoose={(later) => chooseStatus(reservation.id, forRound, later)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={close}>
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
            isEager
            aria-checked={status === reservation.status}
            disabled={offline}
            onPress={() => choose(status)}
            className={clsx(
              "flex-row items-center rounded-field p-4",
              WASHES[STATUS_TONES[status]]
            )}
          >
            <AppText size="heading" weight="strong" ink={STATUS_TONES[status]} className="flex-1">
              {statusText(t, status, isNightOver)}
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

export function StatusSheet(): ReactNode {
  const id = useStatusChoice((choice) => choice.id);
  const reservation = useReservation(id ?? "");
  const isOpen = usePermission("editReservations") && reservation !== undefined;
  useEffect(() => {
    if (id !== null && !isOpen) close();
  }, [id, isOpen]);
  return isOpen && <StatusChoice key={id} reservation={reservation} />;
}
