import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslator } from "@/hooks/use-translator";
import { dateText, dayOfMonth } from "@/i18n/date-text";
import { useClock } from "@/stores/clock";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

export interface ChoosableDay {
  date: string;
  isChosen: boolean;
  onChoose: (date: string) => void;
}

interface DayButtonProps extends ChoosableDay, PropsWithChildren {
  testID: string;
  withWeekday?: boolean;
  isClosed?: boolean;
  /** What a screen reader says in place of the children. */
  remarks: (string | false | undefined)[];
}

export function DayButton({
  date,
  isChosen,
  onChoose,
  testID,
  withWeekday,
  isClosed,
  remarks,
  children,
}: DayButtonProps): ReactNode {
  const t = useTranslator();
  const isToday = useClock(({ today }) => today === date);
  return (
    <Tappable
      testID={testID}
      aria-label={[
        isToday && t("today"),
        dateText(t, date, "full"),
        isClosed && t("closedDay"),
        ...remarks,
      ]
        .filter(Boolean)
        .join(", ")}
      aria-selected={isChosen}
      isEager
      onPress={() => onChoose(date)}
      className={clsx(
        "relative flex-1 items-center rounded-field border-2 pb-1 pt-0.5",
        isChosen ? "border-accent-ink bg-panel" : "border-transparent"
      )}
    >
      {withWeekday && (
        <AppText size="gridLabel" weight="strong" ink={isChosen || isToday ? "accent" : "quiet"}>
          {dateText(t, date, "weekdayShort")}
        </AppText>
      )}
      <AppText
        testID={isClosed ? "closed-mark" : undefined}
        figure
        size="gridFigure"
        weight="heavy"
        ink={isToday ? "onFill" : isClosed ? "quiet" : "plain"}
        className={clsx(
          "mb-0.5 min-w-8 overflow-hidden rounded-full text-center",
          isToday && "bg-accent",
          isClosed && "line-through"
        )}
      >
        {dayOfMonth(date)}
      </AppText>
      {children}
    </Tappable>
  );
}
