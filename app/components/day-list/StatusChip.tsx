import { clsx } from "clsx";
import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import type { Status } from "@domain/vocabulary";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Spinner } from "@/components/common/Spinner";
import { useIsSaving } from "@/hooks/use-day";
import { useTiming } from "@/hooks/use-timing";
import { useTranslator } from "@/hooks/use-translator";
import { statusText } from "@/i18n/row-text";
import { STATUS_TONES } from "@/theme/symbols";
import { FILLS, WASHES } from "@/theme/tones";

interface StatusChipProps {
  status: Status;
  /** Solid, since a guest who isn't due yet is red too. */
  isLate?: boolean;
  isNightOver?: boolean;
  isSaving?: boolean;
}

/** As wide as the longest label, so that a change of status moves nothing around it. */
export function StatusChip({ status, isLate, isNightOver, isSaving }: StatusChipProps): ReactNode {
  const t = useTranslator();
  const tone = STATUS_TONES[status];
  const label = (
    <AppText
      size="caption"
      weight="strong"
      ink={isLate ? "onFill" : tone}
      className={clsx(
        "min-w-[6.25rem] overflow-hidden rounded-full px-1.5 py-1.5 text-center",
        (isLate ? FILLS : WASHES)[tone]
      )}
    >
      {statusText(t, status, isNightOver)}
    </AppText>
  );
  if (!isSaving) return label;
  return (
    <Box className="relative">
      <Box className="opacity-40">{label}</Box>
      <Box className="absolute inset-0 items-center justify-center">
        <Spinner isDue shade="ink" />
      </Box>
    </Box>
  );
}

/** The chip as the reservation's row has it. */
export function ReservationChip({ reservation }: { reservation: Reservation }): ReactNode {
  const { isLate, isNightOver } = useTiming(reservation);
  const isSaving = useIsSaving(reservation.id);
  return <StatusChip status={reservation.status} {...{ isLate, isNightOver, isSaving }} />;
}
