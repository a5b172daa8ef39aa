import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { holdsTable } from "@domain/occupancy";
import type { Reservation } from "@domain/schemas/records";
import { ClockTime } from "@/components/common/ClockTime";
import { BarePress, Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";
import { useReservation } from "@/hooks/use-day";
import { useTiming } from "@/hooks/use-timing";
import { useTranslator } from "@/hooks/use-translator";
import { rowSentence } from "@/i18n/row-text";
import { FILLS, WASHES } from "@/theme/tones";
import { RowActions } from "./RowActions";
import { RowFacts } from "./RowFacts";

// The whole row takes a tap, but a button can't hold buttons: to a screen reader or a keyboard,
// the name's line is the one that opens the reservation.
function RowContent({ reservation }: { reservation: Reservation }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const { isNext, text: timing } = useTiming(reservation);
  const isMuted = !holdsTable(reservation);
  const tone = isMuted ? "quiet" : "accent";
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
          aria-label={rowSentence(t, reservation, timing)}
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
        <Box className="flex-row flex-wrap items-center justify-end">
          <RowFacts reservation={reservation} />
          <RowActions reservation={reservation} />
        </Box>
      </Box>
    </BarePress>
  );
}

/** Reads its own record, so that a change to it renders this row and not the list. */
export function ReservationRow({ id }: { id: string }): ReactNode {
  const reservation = useReservation(id);
  return reservation && <RowContent reservation={reservation} />;
}
