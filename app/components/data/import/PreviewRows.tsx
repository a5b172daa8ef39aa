import { useState, type ReactNode } from "react";
import type { PreviewRow } from "@domain/schemas/data";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { numberText } from "@/i18n/data-text";
import { dateText } from "@/i18n/date-text";
import { readablePhone } from "@/i18n/phone-text";
import { partyNameText } from "@/i18n/table-text";
import { Remark } from "../Remark";

const FIRST_ROWS = 3;

/** The first rows as they would be stored, of `total` such rows. */
export function PreviewRows({ rows, total }: { rows: PreviewRow[]; total: number }): ReactNode {
  const t = useTranslator();
  const [limit, setLimit] = useState(FIRST_ROWS);
  return (
    <Box>
      {rows.slice(0, limit).map((row) => (
        <Box
          key={row.row}
          testID="preview-row"
          className="flex-row items-start gap-2.5 border-t border-divider py-2"
        >
          <Box className="rounded-field bg-accent-wash px-2 py-1.5">
            <AppText figure weight="heavy" ink="accent">
              {row.time}
            </AppText>
          </Box>
          <Box className="flex-1">
            <AppText weight="strong">{partyNameText(t, row)}</AppText>
            <Remark>{`${dateText(t, row.date, "full")} · ${t("importRow", row).replace(" ", "\u00a0")}`}</Remark>
            <Remark>
              {[
                t("people", { count: row.partySize }),
                t(`type_${row.tableType}`),
                t(`status_${row.status}`),
                readablePhone(row.phone).replaceAll(" ", "\u00a0"),
              ]
                .filter(Boolean)
                .join(" · ")}
            </Remark>
            {row.note && (
              <AppText size="label" numberOfLines={2}>
                {row.note}
              </AppText>
            )}
          </Box>
        </Box>
      ))}
      {rows.length > limit ? (
        <AppButton label={t("importShowMore")} onPress={() => setLimit(Infinity)} />
      ) : (
        total > rows.length && (
          <Remark>{t("importMore", { number: numberText(total - rows.length) })}</Remark>
        )
      )}
    </Box>
  );
}
