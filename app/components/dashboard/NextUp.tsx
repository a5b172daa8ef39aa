import type { PropsWithChildren, ReactNode } from "react";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { ClockTime } from "@/components/common/ClockTime";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useNextArrivals } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { partyNameText } from "@/i18n/table-text";
import { guardAgainstDoubleTap } from "@/services/tap-guard";

/** Names who comes next, even when their row is far down today's list. With nobody, its children show. */
export function NextUp({
  onPress,
  children,
}: PropsWithChildren<{ onPress: () => void }>): ReactNode {
  const t = useTranslator();
  const [first, ...others] = useNextArrivals();
  if (!first) return children;
  function show(): void {
    guardAgainstDoubleTap();
    onPress();
  }
  return (
    <Tappable testID="next-up" onPress={show} className="justify-center pl-1 pr-1">
      <Box className="flex-row items-center gap-0.5">
        <AppIcon name="arrow-down" size="tiny" ink="accent" />
        <AppText size="caption" weight="strong" ink="accent" className="shrink">
          {t("nextUp")}
        </AppText>
      </Box>
      <Box className="flex-row items-center gap-1">
        <ClockTime time={first.time} size="label" weight="heavy" />
        <AppText size="label" weight="strong" numberOfLines={1} className="shrink">
          {partyNameText(t, first)}
        </AppText>
        {others.length > 0 && (
          <AppText figure size="label" weight="strong" ink="quiet">
            +{others.length}
          </AppText>
        )}
      </Box>
    </Tappable>
  );
}
