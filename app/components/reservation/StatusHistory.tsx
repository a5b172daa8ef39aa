import type { ReactNode } from "react";
import type { StatusChange } from "@domain/schemas/records";
import { Box } from "@/components/common/Elements";
import { Moment } from "@/components/common/Moment";
import { Panel } from "@/components/common/Panel";
import { ReadProgress } from "@/components/common/ReadProgress";
import { AppText } from "@/components/common/AppText";
import { StatusChip } from "@/components/day-list/StatusChip";
import type { ServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";

export function StatusHistory({ history }: { history: ServerRead<StatusChange[]> }): ReactNode {
  const t = useTranslator();
  return (
    <Panel title={t("history")}>
      {history.value?.length === 0 && <AppText ink="quiet">{t("noHistory")}</AppText>}
      {history.value?.map(({ id, at, byName, to }) => (
        <Box
          key={id}
          testID="history-entry"
          accessible
          className="flex-row flex-wrap items-center gap-2"
        >
          <Moment instant={Date.parse(at)} />
          <AppText size="label" className="shrink grow basis-[4rem]">
            {byName}
          </AppText>
          <StatusChip status={to} />
        </Box>
      ))}
      <ReadProgress read={history} />
    </Panel>
  );
}
