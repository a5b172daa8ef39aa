import { clsx } from "clsx";
import type { ReactNode } from "react";
import { datesIn, weekOf } from "@domain/days";
import { timeAt } from "@domain/nights";
import { hoursInUse } from "@domain/review";
import type { ReviewHour } from "@domain/schemas/data";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Panel } from "@/components/common/Panel";
import { Segments } from "@/components/common/Segments";
import { WeekdayLabels } from "@/components/common/WeekdayLabels";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { useClock } from "@/stores/clock";
import { Remark } from "../Remark";

const DEPTHS = ["opacity-0", "opacity-20", "opacity-40", "opacity-60", "opacity-100"];

/** The number is the figure; the shade only leads the eye. */
function HourCell({ parties, most }: { parties: number; most: number }): ReactNode {
  const depth = Math.ceil(((DEPTHS.length - 1) * parties) / most);
  return (
    <Box className="relative min-h-8 flex-1 justify-center overflow-hidden rounded bg-quiet-wash">
      <Box className={clsx("absolute inset-0 bg-accent", DEPTHS[depth])} />
      <AppText
        figure
        size="gridLabel"
        weight="strong"
        ink={depth === DEPTHS.length - 1 ? "onFill" : "plain"}
        className="relative text-center"
      >
        {parties || ""}
      </AppText>
    </Box>
  );
}

interface HourMapProps {
  hours: ReviewHour[];
  type: TableType;
  onChooseType: (type: TableType) => void;
}

export function HourMap({ hours, type, onChooseType }: HourMapProps): ReactNode {
  const t = useTranslator();
  const week = datesIn(weekOf(useClock(({ today }) => today)));
  const ofType = hours.filter(({ tableType }) => tableType === type);
  const most = Math.max(0, ...ofType.map(({ parties }) => parties));

  function rowOf(hour: number): ReactNode {
    const time = timeAt(hour * 60);
    const counts = week.map(
      (_, weekday) => ofType.find((at) => at.hour === hour && at.weekday === weekday)?.parties ?? 0
    );
    const spoken = week.flatMap((date, weekday) =>
      counts[weekday] ? `${dateText(t, date, "weekday")} ${counts[weekday]}` : []
    );
    return (
      <Box
        key={hour}
        accessible
        role="img"
        aria-label={`${time}: ${spoken.join(", ") || 0}`}
        className="flex-row items-center gap-0.5"
      >
        <AppText figure size="gridLabel" ink="quiet" className="w-[48px]">
          {time}
        </AppText>
        {counts.map((parties, weekday) => (
          <HourCell key={weekday} parties={parties} most={most} />
        ))}
      </Box>
    );
  }

  return (
    <Panel title={t("reviewByHour")}>
      <Segments
        label={t("tableType")}
        options={TABLE_TYPES}
        value={type}
        onChange={onChooseType}
        nameOf={(each) => t(`type_${each}`)}
      />
      {most > 0 ? (
        <Box className="gap-0.5">
          <WeekdayLabels className="gap-0.5 pl-[50px]" />
          {hoursInUse(hours).map(rowOf)}
        </Box>
      ) : (
        <AppText ink="quiet">{t("reviewNoHours")}</AppText>
      )}
      <Remark>{t("reviewByHourRule")}</Remark>
    </Panel>
  );
}
