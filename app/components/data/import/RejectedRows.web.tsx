import { useState, type ReactNode } from "react";
import type { FileLayout, ImportResult } from "@domain/schemas/data";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { causesByRow, counted, rejectedRowsCsv } from "@/i18n/data-text";
import { download } from "@/services/download.web";

const FIRST_ROWS = 5;
const ROWS_AT_ONCE = 50;

interface RejectedProps {
  result: ImportResult;
  layout: FileLayout;
}

export function RejectedNote({ result, layout }: RejectedProps): ReactNode {
  const t = useTranslator();
  if (!result.rejected?.length) return null;
  function save(): void {
    const file = new Blob([rejectedRowsCsv(t, result, layout)], { type: "text/csv" });
    download(file, t("importRejectedFile"));
  }
  return (
    <Callout
      tone="over"
      icon="warning"
      text={t("importRejectedHint", counted(result.rejected.length))}
    >
      <AppButton icon="download-outline" label={t("importDownloadRejected")} onPress={save} />
    </Callout>
  );
}

export function RejectedRows({ result }: { result: ImportResult }): ReactNode {
  const t = useTranslator();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const { rejected = [], problems } = result;
  const shown = rejected.slice(0, limit);
  const lastRow = shown.at(-1)?.number ?? 0;
  const causes = causesByRow(
    t,
    problems.filter(({ row }) => row <= lastRow)
  );
  return (
    <Box>
      {shown.map(({ number, cells }) => (
        <Box key={number} testID="rejected-row" className="border-t border-divider py-2">
          <AppText weight="strong">{t("importRow", { row: number })}</AppText>
          <AppText size="label" ink="alert">
            {causes.get(number)}
          </AppText>
          <AppText size="label" ink="quiet" numberOfLines={2}>
            {cells.filter(Boolean).join(" · ")}
          </AppText>
        </Box>
      ))}
      {rejected.length > limit && (
        <AppButton label={t("importShowMore")} onPress={() => setLimit(limit + ROWS_AT_ONCE)} />
      )}
    </Box>
  );
}
