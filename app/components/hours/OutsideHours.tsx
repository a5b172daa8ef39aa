import { useEffect, useRef, useState, type ReactNode } from "react";
import { shiftDay, shiftMonth } from "@domain/days";
import { isOpenAt, type OpeningTimes } from "@domain/hours";
import { DAYS_PER_READ, YEARS_AHEAD } from "@domain/limits";
import type { Reservation } from "@domain/schemas/records";
import { meaningOf } from "@domain/statuses";
import { startOf } from "@domain/tables/stays";
import { reservationRequests } from "@/api/reservations";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { Panel } from "@/components/common/Panel";
import { ReadProgress } from "@/components/common/ReadProgress";
import { ReservationRow } from "@/components/day-list/ReservationRow";
import { useServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";
import { useClock } from "@/stores/clock";
import { useSheets } from "@/stores/sheets";

const ROWS_AT_A_TIME = 5;

async function readComing(today: string): Promise<Reservation[]> {
  const last = shiftMonth(today, 12 * YEARS_AHEAD);
  const reads = [];
  for (let from = today; from <= last; from = shiftDay(from, DAYS_PER_READ)) {
    reads.push(reservationRequests.list({ from, to: shiftDay(from, DAYS_PER_READ - 1) }));
  }
  return (await Promise.all(reads)).flat();
}

interface OutsideHoursProps {
  venue: OpeningTimes;
  /** There are more of them than before. */
  onMore: () => void;
}

/** The coming reservations that the hours leave out. They are kept, so somebody has to call. */
export function OutsideHours({ venue, onMore }: OutsideHoursProps): ReactNode {
  const t = useTranslator();
  const { today, minute } = useClock();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const read = useServerRead({ key: ["guests", "coming", today], read: () => readComing(today) });
  const outside = (read.value ?? []).filter(
    (booked) => meaningOf(booked).isAwaited && startOf(booked) >= minute && !isOpenAt(venue, booked)
  );
  const known = useRef(0);
  const isCovered = useSheets(({ ids }) => ids.length > 0);
  useEffect(() => {
    // A sheet that closes scrolls back to the button that opened it.
    if (isCovered) return;
    if (outside.length > known.current) onMore();
    known.current = outside.length;
  }, [outside.length, isCovered, onMore]);

  if (!read.value) return <ReadProgress read={read} />;
  if (outside.length === 0) return null;
  return (
    <Panel>
      <Callout tone="over" icon="warning" text={t("hoursOutside", { count: outside.length })} />
      <Box testID="outside-hours" className="-mx-3">
        {outside.slice(0, shown).map((reservation) => (
          <Box key={reservation.id} className="border-t border-divider">
            <ReservationRow reservation={reservation} withDate />
          </Box>
        ))}
      </Box>
      {shown < outside.length && (
        <AppButton label={t("tablesShowMore")} onPress={() => setShown(shown * 4)} />
      )}
    </Panel>
  );
}
