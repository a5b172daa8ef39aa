import { useState, type ReactNode } from "react";
import type { ImportPreview, ImportResult } from "@domain/schemas/data";
import { AppText } from "@/components/common/AppText";
import { Panel } from "@/components/common/Panel";
import { Segments } from "@/components/common/Segments";
import { useTranslator } from "@/hooks/use-translator";
import { counted, numberText, rangeText } from "@/i18n/data-text";
import { Remark } from "../Remark";
import { PreviewRows } from "./PreviewRows";
import { RejectedRows } from "./RejectedRows.web";

const GROUPS = ["importNew", "importRepeated", "importRejected"] as const;
type Group = (typeof GROUPS)[number];

interface PreviewProps {
  result: ImportResult;
  preview: ImportPreview;
}

export function Preview({ result, preview }: PreviewProps): ReactNode {
  const t = useTranslator();
  const counts: Record<Group, number> = {
    importNew: result.added,
    importRepeated: result.repeated,
    importRejected: result.rejected?.length ?? 0,
  };
  const [chosen, choose] = useState<Group>();
  const group = chosen ?? GROUPS.find((each) => counts[each] > 0) ?? "importNew";
  return (
    <Panel>
      <Segments
        label={t("importPreview")}
        options={GROUPS}
        value={group}
        onChange={choose}
        nameOf={(each) => t(each)}
        detailOf={(each) => (
          <AppText
            figure
            testID={each}
            size="heading"
            weight="heavy"
            ink={each === "importRejected" && counts[each] > 0 ? "alert" : "plain"}
          >
            {numberText(counts[each])}
          </AppText>
        )}
      />
      {group === "importNew" && preview.range && (
        <>
          <Remark>
            {`${rangeText(t, preview.range)}. `}
            {preview.past > 0 && t("importPast", counted(preview.past))}
          </Remark>
          <PreviewRows rows={preview.firstAdded} total={result.added} />
        </>
      )}
      {group === "importRepeated" && result.repeated > 0 && (
        <>
          <Remark>{t("importRepeatedHint")}</Remark>
          <PreviewRows rows={preview.firstRepeated} total={result.repeated} />
        </>
      )}
      {group === "importRejected" && counts[group] > 0 && <RejectedRows result={result} />}
    </Panel>
  );
}
