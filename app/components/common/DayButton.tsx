import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform } from "react-native";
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
  /** What a screen reader says in place of the children. */
  remarks: (string | false | undefined)[];
}

// ARIA calls a chosen button "pressed", and phones call it "selected".
const CHOSEN_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

export function DayButton({
  date,
  isChosen,
  onChoose,
  testID,
  withWeekday,
  remarks,
  children,
}: DayButtonProps): ReactNode {
  const t = useTranslator();
  const isToday = useClock(({ today }) => today === date);
  return (
    <Tappable
      testID={testID}
      aria-label={[isToday && t("today"), dateText(t, date, "full"), ...remarks]
        .filter(Boolean)
        .join(", ")}
      {...{ [CHOSEN_STATE]: isChosen }}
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
        figure
        size="gridFigure"
        weight="heavy"
        ink={isToday ? "onFill" : "plain"}
        className={clsx(
          "mb-1 min-w-8 overflow-hidden rounded-full text-center",
          isToday && "bg-accent"
        )}
      >
        {dayOfMonth(date)}
      </AppText>
      {children}
    </Tappable>
  );
}
