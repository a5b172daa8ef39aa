import type { ReactNode } from "react";
import { shiftDay } from "@domain/days";
import { afterMidnightOf, isAfterMidnight } from "@domain/timeline";
import { AppText } from "@/components/common/AppText";
import type { DayChoice } from "@/hooks/use-chosen-day";
import { useDay, useOccupancy } from "@/hooks/use-day";
import { useTranslator } from "@/hooks/use-translator";
import { useClock } from "@/stores/clock";
import { FirstParty } from "./FirstParty";
import { ListLink } from "./ListLink";

export function EveningBeforeLink({ date, onChoose }: DayChoice): ReactNode {
  const t = useTranslator();
  const isNight = useClock(({ today, time }) => date === today && isAfterMidnight(time));
  const dayBefore = shiftDay(date, -1);
  const expected = useOccupancy(dayBefore)?.total.expected ?? 0;
  if (!isNight) return null;
  return (
    <ListLink testID="evening-before" icon="chevron-back" onPress={() => onChoose(dayBefore)}>
      <AppText size="label" weight="strong" ink="accent">
        {t("eveningBefore")}
      </AppText>
      {expected > 0 && (
        <AppText size="label" ink="quiet">
          {t("stillExpected", { count: expected })}
        </AppText>
      )}
    </ListLink>
  );
}

export function AfterMidnightLink({ date, onChoose }: DayChoice): ReactNode {
  const t = useTranslator();
  const dayAfter = shiftDay(date, 1);
  const parties = afterMidnightOf(useDay(dayAfter) ?? []);
  if (parties.length === 0) return null;
  return (
    <ListLink testID="after-midnight" icon="moon-outline" onPress={() => onChoose(dayAfter)}>
      <AppText size="label" weight="strong" ink="accent" className="shrink">
        {t("afterMidnight", { count: parties.length })}
      </AppText>
      <FirstParty of={parties} />
    </ListLink>
  );
}
