import { useState, type ReactNode } from "react";
import { shiftDay } from "@domain/days";
import { periodOf, PERIODS, type Figure, type Period } from "@domain/review";
import type { TableType } from "@domain/vocabulary";
import { readReview } from "@/actions/review";
import { ReadProgress } from "@/components/common/ReadProgress";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { Segments } from "@/components/common/Segments";
import { Pager } from "@/components/data/Pager";
import { HourMap } from "@/components/data/review/HourMap";
import { ReviewFigures } from "@/components/data/review/ReviewFigures";
import { useServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";
import { rangeText } from "@/i18n/data-text";
import { dateText } from "@/i18n/date-text";
import type { StackProps } from "@/navigation/routes";
import { useClock } from "@/stores/clock";

export function ReviewScreen({ navigation }: StackProps<"Review">): ReactNode {
  const t = useTranslator();
  const today = useClock((clock) => clock.today);
  const [{ period, date = today }, show] = useState<{ period: Period; date?: string }>({
    period: "week",
  });
  const [figure, setFigure] = useState<Figure>("reservations");
  const [tableType, setTableType] = useState<TableType>("normal");
  const range = periodOf(period, date);
  const review = useServerRead({
    key: ["review", period, range.from],
    read: () => readReview(period, range),
  });
  const titles: Record<Period, string> = {
    week: rangeText(t, range),
    month: dateText(t, date, "month"),
    year: date.slice(0, 4),
  };

  return (
    <ScrollingPage title={t("dataReview")} onBack={navigation.goBack}>
      <Segments
        label={t("reviewPeriod")}
        options={PERIODS}
        value={period}
        onChange={(next) => show({ period: next, date })}
        nameOf={(each) => t(`reviewPeriod_${each}`)}
      />
      <Pager
        title={titles[period]}
        earlier={t("reviewEarlier")}
        later={t("reviewLater")}
        onTurn={(step) => show({ period, date: shiftDay(step < 0 ? range.from : range.to, step) })}
      />
      <ReadProgress read={review} offlineText={t("reviewOffline")} />
      {review.value && (
        <>
          <ReviewFigures
            review={review.value}
            period={period}
            range={range}
            figure={figure}
            onChooseFigure={setFigure}
            onOpenMonth={(first) => show({ period: "month", date: first })}
            onOpenDay={(day) =>
              navigation.navigate(
                "Tabs",
                { screen: "Dashboard", params: { date: day } },
                { pop: true }
              )
            }
          />
          <HourMap hours={review.value.hours} type={tableType} onChooseType={setTableType} />
        </>
      )}
    </ScrollingPage>
  );
}
