import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { meaningOf } from "@domain/statuses";
import type { Reservation } from "@domain/schemas/records";
import { ClockTime } from "@/components/common/ClockTime";
import { BarePress, Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";
import { useReservation } from "@/hooks/use-day";
import { useTiming } from "@/hooks/use-timing";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { rowSentence } from "@/i18n/row-text";
import { FILLS, WASHES } from "@/theme/tones";
import { RowActions } from "./RowActions";
import { RowFacts } from "./RowFacts";

interface ReservationRowProps {
  reservation: Reservation;
  /** For a row outside its day's list, such as a search result. Its status is set in the detail. */
  withDate?: boolean;
}

// The whole row takes a tap, but a button can't hold buttons: to a screen reader or a keyboard,
// the name's line is the one that opens the reservation.
export function ReservationRow({ reservation, withDate }: ReservationRowProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const { isNext, text: timing } = useTiming(reservation);
  const isMuted = meaningOf(reservation).isCalledOff;
  const tone = isMuted ? "quiet" : "accent";
  const day = withDate && dateText(t, reservation.date, "full");
  const open = (): void => navigation.navigate("Detail", { id: reservation.id });
  return (
    <BarePress
      testID="reservation-row"
      accessible={false}
      onPress={open}
      className="flex-row flex-wrap items-start gap-x-2.5 gap-y-1 pb-1 pl-2.5 pr-1 pt-2 active:bg-quiet-wash"
    >
      <Box
        aria-hidden
        className={clsx("rounded-field px-1.5 py-2", (isNext ? FILLS : WASHES)[tone])}
      >
        <ClockTime
          testID="reservation-time"
          time={reservation.time}
          size="field"
          weight="heavy"
          ink={isNext ? "onFill" : tone}
        />
      </Box>
      <Box className="shrink grow basis-[10rem]">
        <BarePress
          role="button"
          aria-label={[day, rowSentence(t, reservation, timing)].filter(Boolean).join(", ")}
          onPress={open}
          className="flex-row items-center gap-2 pr-1.5"
        >
          <AppText
            weight="strong"
            ink={isMuted ? "quiet" : "plain"}
            numberOfLines={1}
            className={clsx("flex-1", isMuted && "line-through")}
          >
            {reservation.guestName}
          </AppText>
          {timing !== undefined && (
            <AppText size="caption" weight="strong" ink={isNext ? "accent" : "alert"}>
              {timing}
            </AppText>
          )}
        </BarePress>
        {day && (
          <AppText aria-hidden size="label" ink="quiet">
            {day}
          </AppText>
        )}
        <Box className="flex-row flex-wrap items-center justify-end">
          <RowFacts reservation={reservation} />
          <RowActions reservation={reservation} isReadOnly={withDate} />
        </Box>
      </Box>
    </BarePress>
  );
}

/** Reads its own record, so that a change to it renders this row and not the list. */
export function LiveRow({ id }: { id: string }): ReactNode {
  const reservation = useReservation(id);
  return reservation && <ReservationRow reservation={reservation} />;
}
