import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";
import { FirstParty } from "@/components/day-list/FirstParty";
import { ListLink } from "@/components/day-list/ListLink";
import { useNextArrivals } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { useClock } from "@/stores/clock";

/** Names who comes next, even when their row is far down today's list. */
export function NextUp({ date, onPress }: { date: string; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const isToday = useClock(({ today }) => today === date);
  const parties = useNextArrivals();
  if (!isToday || parties.length === 0) return <Box className="h-2" />;
  return (
    <ListLink testID="next-up" icon="arrow-down" onPress={onPress}>
      <AppText size="label" weight="strong" ink="accent">
        {t("nextUp")}
      </AppText>
      <FirstParty of={parties} />
    </ListLink>
  );
}
