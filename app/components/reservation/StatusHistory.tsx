import type { ReactNode } from "react";
import type { ReservationWithHistory } from "@domain/schemas/records";
import { AppText } from "@/components/common/AppText";
import { Panel } from "@/components/common/Panel";
import { ReadProgress } from "@/components/common/ReadProgress";
import { StatusChip } from "@/components/day-list/StatusChip";
import type { ServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";
import { HistoryLine } from "./HistoryLine";

export function StatusHistory({
  detail,
}: {
  detail: ServerRead<ReservationWithHistory>;
}): ReactNode {
  const t = useTranslator();
  const history = detail.value?.history;
  return (
    <Panel title={t("history")}>
      {history?.length === 0 && <AppText ink="quiet">{t("noHistory")}</AppText>}
      {history?.map(({ id, at, byName, to }) => (
        <HistoryLine key={id} testID="history-entry" at={at} byName={byName}>
          <StatusChip status={to} />
        </HistoryLine>
      ))}
      <ReadProgress read={detail} offlineText={t("historyNeedsConnection")} />
    </Panel>
  );
}
