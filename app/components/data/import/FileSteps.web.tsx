import { useState, type ReactNode } from "react";
import type { ColumnField } from "@domain/files/vocabulary";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { isUnanswered, type ImportAnswers } from "@/actions/data-files.web";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { FailureNote } from "@/components/common/FailureNote";
import { Panel } from "@/components/common/Panel";
import { Segments } from "@/components/common/Segments";
import type { ImportFlow } from "@/hooks/use-import.web";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { counted } from "@/i18n/data-text";
import { ColumnChoices, ColumnSummary } from "./ColumnChoices.web";
import { ImportLine } from "./ImportLine.web";
import { Preview } from "./Preview.web";
import { Questions, withMeaning } from "./Questions";
import { RejectedNote } from "./RejectedRows.web";

/** What follows the choice of a file: its questions, its preview, then its import. */
export function FileSteps({ flow, file }: { flow: ImportFlow; file: File }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [isChoosingColumns, setChoosingColumns] = useState(false);
  const { answers, failure, sent, busyWith, verdict } = flow;
  const onAnswer = (next: ImportAnswers): void => void flow.read(file, next);
  const step = { answers, onAnswer, isBusy: busyWith !== undefined };
  if (!verdict) return <FailureNote failure={failure} onRetry={() => onAnswer(answers)} />;

  const { questions, layout, result } = verdict;
  const asked = questions?.find(({ option }) => option === "columns");
  if (layout && (asked || isChoosingColumns)) {
    return (
      <ColumnChoices
        {...step}
        key={JSON.stringify(layout)}
        layout={layout}
        missing={asked?.choices.map(({ value }) => value as ColumnField)}
        onClose={asked ? undefined : () => setChoosingColumns(false)}
      />
    );
  }
  const columns = layout && (
    <ColumnSummary {...step} layout={layout} onOpen={() => setChoosingColumns(true)} />
  );
  if (questions) {
    return (
      <>
        <Questions {...step} questions={questions} />
        {columns}
      </>
    );
  }
  if (!layout || !result?.preview) return null;
  const rejected = <RejectedNote result={result} layout={layout} />;
  if (sent && sent.state !== "failed") {
    return (
      <Panel>
        <ImportLine record={sent} />
        {rejected}
      </Panel>
    );
  }
  return (
    <>
      <Preview result={result} preview={result.preview} />
      {result.preview.unknownTypes.map((word) => (
        <Panel key={word}>
          <Segments<string>
            label={t("importAsk_tableType", { word })}
            options={TABLE_TYPES}
            value=""
            disabled={step.isBusy}
            nameOf={(type) => t(`type_${type as TableType}`)}
            onChange={(type) =>
              onAnswer({ ...answers, tableType: withMeaning(answers.tableType, word, type) })
            }
          />
        </Panel>
      ))}
      {rejected}
      {columns}
      {sent && <Callout tone="alert" icon="alert-circle" text={t("importState_failed")} />}
      {!sent && isUnanswered(failure) ? (
        <Callout tone="over" icon="warning" text={t("importUnsure")} />
      ) : (
        !sent && <FailureNote failure={failure} />
      )}
      {result.added === 0 ? (
        <Callout tone="quiet" icon="information-circle-outline" text={t("importNothingNew")} />
      ) : (
        <AppButton
          weight="filled"
          label={t("importSubmit", counted(result.added))}
          isBusy={step.isBusy}
          disabled={offline}
          onPress={flow.send}
        />
      )}
    </>
  );
}
