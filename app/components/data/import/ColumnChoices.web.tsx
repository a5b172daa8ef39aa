import { useState, type ReactNode } from "react";
import { ROWS_ABOVE_HEADINGS } from "@domain/files/headings";
import { COLUMN_FIELDS, SHARED_FIELDS, type ColumnField } from "@domain/files/vocabulary";
import type { FileLayout } from "@domain/schemas/data";
import type { ImportAnswers } from "@/actions/data-files.web";
import { AppButton } from "@/components/common/AppButton";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { Panel } from "@/components/common/Panel";
import { useTranslator } from "@/hooks/use-translator";
import type { Translator } from "@/i18n/translator";
import { Remark } from "../Remark";
import { Choice } from "./Choice.web";

interface ColumnsProps {
  layout: FileLayout;
  answers: ImportAnswers;
  isBusy: boolean;
  onAnswer: (answers: ImportAnswers) => void;
  onClose?: () => void;
}

function nameOf(t: Translator, { columns }: FileLayout, index: number): string {
  return columns[index]?.heading || t("importColumn", { number: index + 1 });
}

/** `missing` names the fields without which the file can't be read. */
export function ColumnChoices({
  layout,
  answers,
  missing,
  isBusy,
  onAnswer,
  onClose,
}: ColumnsProps & { missing?: ColumnField[] }): ReactNode {
  const t = useTranslator();
  const [fields, setFields] = useState(layout.columns.map(({ field }) => field));
  const stillMissing = missing?.filter((field) => !fields.includes(field)) ?? [];
  const rowCount = Math.max(ROWS_ABOVE_HEADINGS, layout.headingRow);

  function choose(index: number, value: string): void {
    const chosen = COLUMN_FIELDS.find((field) => field === value) ?? null;
    const isTaken = (field: ColumnField | null): boolean =>
      field !== null && field === chosen && !SHARED_FIELDS.includes(field);
    setFields(fields.map((field, at) => (at === index ? chosen : isTaken(field) ? null : field)));
  }

  return (
    <Panel title={t("importColumns")}>
      {stillMissing.length > 0 && (
        <Callout
          tone="over"
          icon="warning"
          text={t("importColumnsMissing", {
            fields: stillMissing.map((field) => t(`importField_${field}`)).join(", "),
          })}
        />
      )}
      {layout.sheets.length > 1 && (
        <Choice
          label={t("importSheet")}
          value={String(layout.sheet)}
          options={layout.sheets.map((name, index) => [String(index + 1), name])}
          onChange={(sheet) => onAnswer({ sheet })}
        />
      )}
      <Choice
        label={t("importHeadingRow")}
        value={String(layout.headingRow)}
        options={Array.from({ length: rowCount + 1 }, (_, row) => [
          String(row),
          row === 0 ? t("importNoHeadings") : t("importRow", { row }),
        ])}
        onChange={(headingRow) => onAnswer({ ...answers, headingRow, columns: undefined })}
      />
      <Box className="gap-3 border-t border-divider pt-3">
        {layout.columns.map(({ examples }, index) => (
          <Choice
            key={index}
            label={nameOf(t, layout, index)}
            detail={examples.join(" · ")}
            value={fields[index] ?? "none"}
            options={(["none", ...COLUMN_FIELDS] as const).map((field) => [
              field,
              t(`importField_${field}`),
            ])}
            onChange={(value) => choose(index, value)}
          />
        ))}
      </Box>
      <ButtonGroup>
        {onClose && <AppButton label={t("cancel")} onPress={onClose} />}
        <AppButton
          weight="filled"
          label={t("importColumnsApply")}
          isBusy={isBusy}
          onPress={() => {
            onAnswer({ ...answers, columns: fields.map((field) => field ?? "").join() });
            onClose?.();
          }}
        />
      </ButtonGroup>
    </Panel>
  );
}

export function ColumnSummary({
  layout,
  answers,
  onAnswer,
  onOpen,
}: Omit<ColumnsProps, "isBusy"> & { onOpen: () => void }): ReactNode {
  const t = useTranslator();
  const named = layout.columns.map((column, index) => ({
    ...column,
    name: nameOf(t, layout, index),
  }));
  const used = named.flatMap(({ name, field }) => {
    const fieldName = field && t(`importField_${field}`);
    if (!fieldName) return [];
    return fieldName.toLowerCase() === name.toLowerCase() ? name : `${name} (${fieldName})`;
  });
  const unused = named.flatMap(({ name, field, examples }) => (!field && examples[0] ? name : []));
  return (
    <Panel title={t("importColumns")}>
      {layout.sheets.length > 1 && (
        <Remark>{t("importOneSheet", { name: layout.sheets[layout.sheet - 1] ?? "" })}</Remark>
      )}
      <Remark>{t("importColumnsUsed", { headings: used.join(", ") })}</Remark>
      {!named.some(({ field }) => field === "tableType") && <Remark>{t("importAllNormal")}</Remark>}
      {unused.length > 0 && (
        <Callout
          tone="over"
          icon="information-circle-outline"
          text={t("importColumnsUnused", { headings: unused.join(", ") })}
        />
      )}
      <ButtonGroup>
        {Object.keys(answers).length > 0 && (
          <AppButton weight="bare" label={t("importAskAgain")} onPress={() => onAnswer({})} />
        )}
        <AppButton label={t("importColumnsChange")} onPress={onOpen} />
      </ButtonGroup>
    </Panel>
  );
}
