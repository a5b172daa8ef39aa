import { useState, type ReactNode } from "react";
import { nextWeeklyDate } from "@domain/booking-window";
import { isWithin, SERIES_WEEKS } from "@domain/limits";
import type { Reservation } from "@domain/schemas/records";
import { countOf } from "@domain/text";
import { sendRound } from "@/actions/draft-sending";
import { roundDates, USUAL_WEEKS } from "@/actions/reservation-draft";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { FailureNote } from "@/components/common/FailureNote";
import { IconTile } from "@/components/common/IconTile";
import { Panel } from "@/components/common/Panel";
import { Sheet } from "@/components/common/Sheet";
import { Stepper } from "@/components/common/Stepper";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { useClock } from "@/stores/clock";
import { showToast } from "@/stores/toast";
import { RoundDates } from "./RoundDates";

function ExtendRound({ last, onClose }: { last: Reservation; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const date = useClock(({ today }) => nextWeeklyDate(last.date, today));
  const [weeks, setWeeks] = useState(USUAL_WEEKS);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const { run, isBusy, failure } = useAttempt();
  const isValid = isWithin(countOf(weeks), SERIES_WEEKS);

  async function book(dates: string[]): Promise<void> {
    await sendRound(last.seriesId!, last, dates);
    onClose();
    showToast({ text: t("roundExtended", { count: dates.length }) });
  }
  return (
    <Sheet title={t("extendRound")} isLocked={isBusy} onClose={onClose}>
      <Stepper
        label={t("weeks")}
        bounds={SERIES_WEEKS}
        value={weeks}
        problem={isValid ? undefined : t("problem_range", SERIES_WEEKS)}
        disabled={isBusy}
        onChange={setWeeks}
      />
      {isValid && (
        <RoundDates
          first={{ ...last, date }}
          weeks={countOf(weeks)}
          leftOut={leftOut}
          isBusy={isBusy}
          onLeaveOut={setLeftOut}
          onBook={(out) => run(() => book(roundDates({ date, weeks, leftOut: out })))}
        />
      )}
      <FailureNote failure={failure} />
    </Sheet>
  );
}

interface RoundFactsProps {
  reservation: Reservation;
  /** Undefined until the server has said. */
  laterCount?: number;
}

/** Says that a reservation is one of a weekly round, and offers the last one to extend it. */
export function RoundFacts({ reservation, laterCount }: RoundFactsProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const mayEdit = usePermission("editReservations") && reservation.guestId !== null;
  const [isExtending, setExtending] = useState(false);
  if (reservation.seriesId === null) return null;
  const later = laterCount ? t("roundLater", { count: laterCount }) : t("roundLast");
  return (
    <Panel>
      <Box accessible className="flex-row items-center gap-2.5">
        <IconTile name="repeat" tone="accent" />
        <Box className="flex-1">
          <AppText weight="strong">{t("weeklyRound")}</AppText>
          {laterCount !== undefined && (
            <AppText size="label" ink="quiet">
              {later}
            </AppText>
          )}
        </Box>
      </Box>
      {mayEdit && laterCount === 0 && (
        <AppButton label={t("extendRound")} disabled={offline} onPress={() => setExtending(true)} />
      )}
      {isExtending && <ExtendRound last={reservation} onClose={() => setExtending(false)} />}
    </Panel>
  );
}
