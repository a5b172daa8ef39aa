import { clsx } from "clsx";
import type { ReactNode } from "react";
import { bookingProblems, weeklyDates } from "@domain/booking-window";
import { datesIn } from "@domain/days";
import { isOpenAt } from "@domain/hours";
import { daysOfNight, nightOf } from "@domain/nights";
import { totalCapacityOf } from "@domain/occupancy";
import type { ReservationFields } from "@domain/schemas/requests";
import { clashesWith } from "@domain/tables/clashes";
import { freeAt } from "@domain/tables/free";
import { instantOf, isoOf } from "@domain/venue-time";
import { AppButton } from "@/components/common/AppButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useWatchedDays } from "@/hooks/use-day";
import { bookedUnder } from "@/hooks/use-draft-night";
import { useNightTables, type VenueTables } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { dayAndNightText } from "@/i18n/draft-text";
import { fieldProblemText } from "@/i18n/problem-text";
import { useClock } from "@/stores/clock";
import { useReservations } from "@/stores/reservations";

type Booking = Pick<
  Required<ReservationFields>,
  "date" | "time" | "phone" | "tableType" | "minutes" | "tableNumbers"
>;

type Hindrance = "closed" | "booked" | "full" | "clash";

function hindranceOf(tables: VenueTables, booking: Booking, at: number): Hindrance | null {
  const party = { ...booking, id: "", startsAt: isoOf(at), leftAt: null };
  if (!isOpenAt(tables.venue, booking)) return "closed";
  if (bookedUnder(tables, booking.phone)) return "booked";
  if (totalCapacityOf(tables.venue) > 0 && freeAt(tables, { ...booking, at }) <= 0) return "full";
  return clashesWith(tables, { ...party, status: "not_arrived" }).length > 0 ? "clash" : null;
}

interface RoundDateProps {
  booking: Booking;
  /** Why the date can't be booked at all. */
  problem?: string;
  isIn: boolean;
  disabled?: boolean;
  onToggle: () => void;
}

function RoundDate({ booking, problem, isIn, disabled, onToggle }: RoundDateProps): ReactNode {
  const t = useTranslator();
  const offsets = useClock((clock) => clock.offsets);
  useWatchedDays(daysOfNight(nightOf(booking)));
  const tables = useNightTables(nightOf(booking));
  const hindrance = tables && hindranceOf(tables, booking, instantOf(booking, offsets));
  const warning = problem ?? (hindrance && t(`round_${hindrance}`));
  return (
    <Tappable
      testID={`round-date-${booking.date}`}
      role="checkbox"
      aria-checked={isIn}
      disabled={disabled || problem !== undefined}
      onPress={onToggle}
      className={clsx(
        "flex-row flex-wrap content-center items-center gap-x-2.5 rounded-field px-2.5 py-1",
        warning ? "bg-over-wash" : "bg-well"
      )}
    >
      <AppIcon
        size="large"
        name={isIn ? "checkmark-circle" : "ellipse-outline"}
        ink={isIn ? "accent" : "quiet"}
      />
      <AppText
        weight="strong"
        ink={isIn ? "plain" : "quiet"}
        className={clsx("shrink grow basis-[6rem] web:text-left", !isIn && "line-through")}
      >
        {dayAndNightText(t, booking, "short")}
      </AppText>
      {(warning || !tables) && (
        <AppText size="label" weight="strong" ink={warning ? "over" : "quiet"} className="shrink">
          {warning ?? t("loading")}
        </AppText>
      )}
    </Tappable>
  );
}

interface RoundDatesProps {
  first: Booking;
  weeks: number;
  leftOut: string[];
  isBusy?: boolean;
  onLeaveOut: (dates: string[]) => void;
  /** Gets all that is left out, which includes the dates that can't be booked. */
  onBook: (leftOut: string[]) => void;
}

/** Names the dates of a weekly round that are full or closed, and lets the host leave them out. */
export function RoundDates({
  first,
  weeks,
  leftOut,
  isBusy,
  onLeaveOut,
  onBook,
}: RoundDatesProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const clock = useClock();
  const dates = weeklyDates(first.date, weeks);
  const needed = dates.flatMap((date) => datesIn(daysOfNight(nightOf({ ...first, date }))));
  const isChecked = useReservations(({ days }) => needed.every((date) => days[date]));
  const problemOn = (date: string): string | undefined =>
    Object.entries(bookingProblems({ ...first, date }, clock) ?? {})
      .map(([field, problem]) => fieldProblemText(t, field, problem))
      .at(0);
  const out = dates.filter((date) => leftOut.includes(date) || problemOn(date));
  const count = dates.length - out.length;
  const toggle = (date: string): void =>
    onLeaveOut(out.includes(date) ? leftOut.filter((day) => day !== date) : [...leftOut, date]);
  return (
    <>
      <AppText size="label" ink="quiet">
        {t("roundHint", { time: first.time })}
      </AppText>
      <Box className="gap-1">
        {dates.map((date) => (
          <RoundDate
            key={date}
            booking={{ ...first, date }}
            problem={problemOn(date)}
            isIn={!out.includes(date)}
            disabled={isBusy}
            onToggle={() => toggle(date)}
          />
        ))}
      </Box>
      <AppButton
        testID="round-book"
        weight="filled"
        label={t("bookDates", { count })}
        disabled={offline || !isChecked || count === 0}
        isBusy={isBusy}
        onPress={() => onBook(out)}
      />
    </>
  );
}
