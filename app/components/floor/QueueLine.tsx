import { clsx } from "clsx";
import type { ReactNode } from "react";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Tappable } from "@/components/common/Tappable";
import { useNightTables, useRunningNight } from "@/hooks/use-night-tables";
import { useQueue } from "@/hooks/use-queue";
import { useTranslator } from "@/hooks/use-translator";
import { useIsShortWindow } from "@/hooks/use-window-shape";

/**
 * The waitlist in one line, for those who look at the list. A short window has room for it only when
 * a table is ready; until then the floor's tab has the count.
 */
export function QueueLine({ onPress }: { onPress: () => void }): ReactNode {
  const t = useTranslator();
  const queue = useQueue(useNightTables(useRunningNight()));
  const isShort = useIsShortWindow();
  if (!queue?.length) return null;
  const next = queue.find(({ ready }) => ready)?.party;
  if (isShort && !next) return null;
  const count = t("waitCount", { count: queue.length });
  const ink = next ? "good" : "plain";
  return (
    <Tappable
      testID="queue-line"
      aria-live="polite"
      onPress={onPress}
      className={clsx(
        "flex-row items-center gap-2 rounded-panel border px-3",
        next ? "border-good-ink bg-good-wash" : "border-divider bg-panel"
      )}
    >
      <AppIcon name="hourglass-outline" ink={next ? "good" : "accent"} />
      <AppText size="label" weight="strong" ink={ink} className="flex-1">
        {next ? `${t("waitReadyFor", { name: next.guestName })} · ${count}` : count}
      </AppText>
      <AppIcon name="chevron-forward" />
    </Tappable>
  );
}
