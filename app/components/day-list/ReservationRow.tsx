import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { isAfterMidnight, nightOf } from "@domain/nights";
import type { Reservation } from "@domain/schemas/records";
import { callGuest } from "@/actions/rows";
import { AppIcon } from "@/components/common/AppIcon";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useGuestMarksText } from "@/components/guest/GuestMarks";
import { useIsSaving } from "@/hooks/use-day";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTiming } from "@/hooks/use-timing";
import { useTranslator } from "@/hooks/use-translator";
import { dateText, nightText } from "@/i18n/date-text";
import { readablePhone } from "@/i18n/phone-text";
import { statusText } from "@/i18n/row-text";
import { partyNameText } from "@/i18n/table-text";
import type { Translator } from "@/i18n/translator";
import { offerStatuses } from "@/stores/status-choice";
import { PartyRow } from "./PartyRow";
import { StatusChip } from "./StatusChip";

// A country's code alone on a line would take a narrow row's number to three.
const NO_BREAK = "\u00a0";

const HANDSET = (
  <Box className="rounded-full bg-accent-wash p-2">
    <AppIcon name="call" ink="accent" />
  </Box>
);

function dayText(t: Translator, reservation: Reservation): string {
  const day = dateText(t, reservation.date, "full");
  return isAfterMidnight(reservation.time) ? `${day} · ${nightText(t, nightOf(reservation))}` : day;
}

interface ReservationRowProps {
  reservation: Reservation;
  /** For a row outside its day's list, such as a search result. */
  withDate?: boolean;
}

export function ReservationRow({ reservation, withDate }: ReservationRowProps): ReactNode {
  const { id, status, phone } = reservation;
  const t = useTranslator();
  const navigation = useNavigation();
  const mayEdit = usePermission("editReservations");
  const offline = useOffline();
  const isSaving = useIsSaving(id);
  const marks = useGuestMarksText(reservation.guestId);
  const timing = useTiming(reservation);
  const { isLate, isNightOver } = timing;
  const name = partyNameText(t, reservation);
  const label = statusText(t, status, isNightOver);
  const chip = <StatusChip {...{ status, isLate, isNightOver, isSaving }} />;
  return (
    <PartyRow
      testID="reservation-row"
      party={reservation}
      timing={timing}
      caption={readablePhone(phone).replace(" ", NO_BREAK)}
      status={marks ? `${label}, ${marks}` : label}
      day={withDate ? dayText(t, reservation) : undefined}
      onOpen={() => navigation.navigate("Detail", { id })}
    >
      {mayEdit ? (
        <Tappable
          testID="reservation-status"
          aria-label={t("changeStatus", { name, status: label })}
          aria-busy={isSaving}
          disabled={offline}
          onPress={() => offerStatuses(id)}
          className={clsx("justify-center", offline && "opacity-50")}
        >
          {chip}
        </Tappable>
      ) : (
        <Box testID="reservation-status" aria-hidden>
          {chip}
        </Box>
      )}
      {phone === "" ? (
        <Box className="w-touch" />
      ) : (
        <Tappable
          testID="reservation-call"
          aria-label={t("callGuest", { name })}
          onPress={() => callGuest(phone)}
          className="items-center justify-center"
        >
          {HANDSET}
        </Tappable>
      )}
    </PartyRow>
  );
}
