import { memo, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from "react";
import { Dimensions, type ScrollView } from "react-native";
import { isAfterMidnight, minuteOfNight, nightOf, type Quarter } from "@domain/nights";
import type { WallClock } from "@domain/venue-time";
import { Box } from "@/components/common/Elements";
import { useIsFirstDraw } from "@/hooks/use-first-draw";
import { useTranslator } from "@/hooks/use-translator";
import { nightText } from "@/i18n/date-text";
import { freeText } from "@/i18n/draft-text";
import { ChipStrip } from "./ChipStrip";
import { TimeChip } from "./TimeChip";

/** Until the strip is measured. */
const USUAL_COLUMN_WIDTH = 70;
const COLUMNS_BEFORE_CHOSEN = 1.7;

interface QuarterChipProps extends WallClock {
  free?: number;
  isChosen: boolean;
  disabled?: boolean;
  onChoose: (moment: WallClock) => void;
}

const QuarterChip = memo(function QuarterChip({
  date,
  time,
  free,
  isChosen,
  disabled,
  onChoose,
}: QuarterChipProps): ReactNode {
  const t = useTranslator();
  return (
    <TimeChip
      testID={`form-time-${time}`}
      time={time}
      remark={free === undefined ? undefined : freeText(t, free)}
      remarkInk={free !== undefined && free > 0 ? "good" : "over"}
      spoken={isAfterMidnight(time) ? nightText(t, nightOf({ date, time })) : undefined}
      isChosen={isChosen}
      disabled={disabled}
      onPress={() => onChoose({ date, time })}
    />
  );
});

/** A column for each half hour, so that the times which guests ask for most share the top row. */
function columnsOf(quarters: Quarter[]): Quarter[][] {
  const columns: Quarter[][] = [];
  for (const quarter of quarters) {
    const last = columns.at(-1);
    if (last && minuteOfNight(quarter.time) % 30 !== 0) last.push(quarter);
    else columns.push([quarter]);
  }
  return columns;
}

interface TimeChipsProps {
  quarters: Quarter[];
  time: string;
  freeAt?: (instant: number) => number;
  disabled?: boolean;
  onChoose: (moment: WallClock) => void;
}

export function TimeChips({
  quarters,
  time,
  freeAt,
  disabled,
  onChoose,
}: TimeChipsProps): ReactNode {
  const t = useTranslator();
  const strip = useRef<ScrollView>(null);
  const columnWidth = useRef(USUAL_COLUMN_WIDTH);
  const tapped = useRef<string>(null);
  const columns = columnsOf(quarters);
  const chosenColumn = columns.findLastIndex(
    ([top]) => minuteOfNight(top!.time) <= minuteOfNight(time)
  );
  const inSight = useIsFirstDraw() ? Dimensions.get("window").width / USUAL_COLUMN_WIDTH : Infinity;
  const first = Math.max(
    0,
    Math.min(chosenColumn - COLUMNS_BEFORE_CHOSEN, columns.length - inSight)
  );

  function showChosen(): void {
    const width = columnWidth.current;
    // Large text leaves less room before it.
    const lead = Math.min(
      COLUMNS_BEFORE_CHOSEN * width,
      (Dimensions.get("window").width - width) / 2
    );
    const x = Math.max(0, chosenColumn * width - lead);
    strip.current?.scrollTo({ x, animated: false });
  }
  function measure(width: number): void {
    columnWidth.current = width / columns.length;
    showChosen();
  }
  function choose(moment: WallClock): void {
    tapped.current = moment.time;
    onChoose(moment);
  }
  // A chip that was tapped stays under the finger.
  const follow = useEffectEvent(() => {
    if (tapped.current !== time) showChosen();
    tapped.current = null;
  });
  useLayoutEffect(() => follow(), [time]);

  return (
    <ChipStrip ref={strip} label={t("timeChips")} onContentSizeChange={measure}>
      <Box className="flex-row gap-1.5">
        {columns.map((column, index) => (
          <Box
            key={column[0]!.time}
            className={index === 0 ? "min-w-[4rem] justify-end gap-1.5" : "min-w-[4rem] gap-1.5"}
          >
            {index + 1 > first &&
              index < first + inSight &&
              column.map((quarter) => (
                <QuarterChip
                  key={quarter.time}
                  date={quarter.date}
                  time={quarter.time}
                  free={freeAt?.(quarter.at)}
                  isChosen={quarter.time === time}
                  disabled={disabled}
                  onChoose={choose}
                />
              ))}
          </Box>
        ))}
      </Box>
    </ChipStrip>
  );
}
