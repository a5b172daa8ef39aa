import type { ReactNode } from "react";
import type { DayRange } from "@domain/days";
import { totalCapacityOf } from "@domain/occupancy";
import { comparableDays, figureOf, type Figure, type Period } from "@domain/review";
import type { ReviewDay } from "@domain/schemas/data";
import type { ComparedReview } from "@/actions/review";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { rangeText } from "@/i18n/data-text";
import { useClock } from "@/stores/clock";
import { useSession } from "@/stores/session";
import { Remark } from "../Remark";
import { DayChart } from "./DayChart";
import { FigureTiles } from "./FigureTiles";
import { YearChart } from "./YearChart";

interface ReviewFiguresProps {
  review: ComparedReview;
  period: Period;
  range: DayRange;
  figure: Figure;
  onChooseFigure: (figure: Figure) => void;
  onOpenDay: (date: string) => void;
  onOpenMonth: (date: string) => void;
}

export function ReviewFigures({
  review,
  period,
  range,
  figure,
  ...on
}: ReviewFiguresProps): ReactNode {
  const t = useTranslator();
  const today = useClock((clock) => clock.today);
  const capacity = useSession(({ venue }) => (venue ? totalCapacityOf(venue) : 0));
  const [days, before] = comparableDays(review.days, review.daysBefore, today);
  const compared = rangeText(t, { from: before[0]!.date, to: before.at(-1)!.date });
  const valuesOf = (all: ReviewDay[]): Map<string, number | null> =>
    new Map(all.map((day) => [day.date, figureOf([day], figure, capacity)]));
  return (
    <>
      <Remark>
        {t(days === review.days ? "reviewCompared" : "reviewComparedSoFar", { range: compared })}
      </Remark>
      <FigureTiles
        days={days}
        before={before}
        capacity={capacity}
        chosen={figure}
        onChoose={on.onChooseFigure}
      />
      <Box className="-mx-2 gap-3 rounded-panel border border-divider bg-panel py-3 min-[350px]:mx-0">
        <Box className="gap-1 px-3">
          <AppText role="heading" aria-level={2} size="heading" weight="heavy">
            {t("reviewByDay", { figure: t(`reviewFigure_${figure}`) })}
          </AppText>
          <Remark>{t(`reviewRule_${figure}`)}</Remark>
        </Box>
        {period === "year" ? (
          <YearChart
            days={review.days}
            figure={figure}
            capacity={capacity}
            onOpenMonth={on.onOpenMonth}
          />
        ) : (
          <DayChart
            range={range}
            figure={figure}
            values={valuesOf(review.days)}
            weekBefore={period === "week" ? valuesOf(review.daysBefore) : undefined}
            onOpen={on.onOpenDay}
          />
        )}
        <Box className="px-3">
          <Remark>
            {period === "week" && `${t("reviewWeekBefore")} `}
            {t(period === "year" ? "reviewTapMonth" : "reviewTapDay")}
          </Remark>
        </Box>
      </Box>
    </>
  );
}
