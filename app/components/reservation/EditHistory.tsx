import type { ReactNode } from "react";
import type { ReservationWithHistory, Venue } from "@domain/schemas/records";
import { AppText } from "@/components/common/AppText";
import { Panel } from "@/components/common/Panel";
import { useTranslator } from "@/hooks/use-translator";
import { editLines } from "@/i18n/draft-text";
import { HistoryLine } from "./HistoryLine";

/** Who took the reservation, and who has changed what since. */
export function EditHistory({
  venue,
  detail,
}: {
  venue: Venue;
  detail: ReservationWithHistory;
}): ReactNode {
  const t = useTranslator();
  const { edits, createdAt, createdByName } = detail;
  // A table's name depends on the type that the party had then, which the next change of type gives.
  const typeAt = (index: number): ReservationWithHistory["tableType"] =>
    edits.slice(index).find(({ from }) => from.tableType)?.from.tableType ?? detail.tableType;
  const said = (text: string): ReactNode => (
    <AppText key={text} size="label" ink="quiet" className="w-full">
      {text}
    </AppText>
  );
  return (
    <Panel title={t("editHistory")}>
      <HistoryLine testID="taken-entry" at={createdAt} byName={createdByName}>
        {said(t("wasTaken"))}
      </HistoryLine>
      {edits.map((edit, index) => (
        <HistoryLine key={index} testID="edit-entry" at={edit.at} byName={edit.byName}>
          {editLines(t, venue, edit, typeAt(index)).map(said)}
        </HistoryLine>
      ))}
    </Panel>
  );
}
