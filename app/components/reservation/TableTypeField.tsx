import type { ReactNode } from "react";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { AppText } from "@/components/common/AppText";
import { Segments } from "@/components/common/Segments";
import { useDraftChange } from "@/hooks/use-draft";
import { useField } from "@/hooks/use-field";
import { useTranslator } from "@/hooks/use-translator";
import { freeText } from "@/i18n/draft-text";
import { NO_FIGURE } from "@/i18n/occupancy-text";

interface TableTypeFieldProps {
  /** What is free at the chosen time: null while that is not known, and absent with no capacities. */
  freeOf?: (type: TableType) => number | null;
}

export function TableTypeField({ freeOf }: TableTypeFieldProps): ReactNode {
  const t = useTranslator();
  const change = useDraftChange();
  const { value, disabled } = useField<TableType>("tableType");

  // Each type numbers its tables from 1.
  function choose(tableType: TableType): void {
    if (tableType === value) return;
    change(({ base }) => ({
      tableType,
      tableNumbers: tableType === base.tableType ? base.tableNumbers : [],
    }));
  }
  function roomOf(type: TableType): ReactNode {
    const free = freeOf?.(type) ?? null;
    return (
      <AppText
        figure
        size="label"
        weight="strong"
        ink={free !== null && free > 0 ? "good" : "quiet"}
      >
        {free === null ? NO_FIGURE : freeText(t, free)}
      </AppText>
    );
  }
  return (
    <Segments
      label={t("tableType")}
      options={TABLE_TYPES}
      value={value}
      disabled={disabled}
      onChange={choose}
      nameOf={(type) => t(`type_${type}`)}
      detailOf={freeOf && roomOf}
    />
  );
}
