import { useState, type ReactNode } from "react";
import { monthOf } from "@domain/days";
import { FILE_FORMATS, FILE_LANGUAGES } from "@domain/files/vocabulary";
import { check } from "@domain/schemas/check";
import { exportQuery, type ExportQuery } from "@domain/schemas/data";
import { downloadExport } from "@/actions/data-files.web";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { FailureNote } from "@/components/common/FailureNote";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { Segments } from "@/components/common/Segments";
import { RangeFields } from "@/components/data/RangeFields.web";
import { Remark } from "@/components/data/Remark";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { useClock } from "@/stores/clock";

export function ExportScreen({ navigation }: StackProps<"Export">): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const today = useClock((clock) => clock.today);
  const [chosen, setChosen] = useState<Partial<ExportQuery>>({});
  const [sent, setSent] = useState<typeof chosen>();
  const { run, isBusy, hasSucceeded, failure } = useAttempt();
  const query: ExportQuery = { ...monthOf(today), format: "xlsx", language: t.language, ...chosen };
  const { problems } = check(exportQuery, query);
  const choose = (changes: typeof chosen): void => setChosen({ ...chosen, ...changes });

  function submit(): void {
    setSent(chosen);
    void run(() => downloadExport(query));
  }

  return (
    <ScrollingPage title={t("dataExport")} onBack={navigation.goBack}>
      <Panel title={t("exportRange")}>
        <RangeFields
          range={{ from: query.from, to: query.to }}
          problems={problems}
          onChange={choose}
        />
      </Panel>
      <Panel title={t("exportFile")}>
        <Segments
          label={t("exportFormat")}
          options={FILE_FORMATS}
          value={query.format}
          onChange={(format) => choose({ format })}
          nameOf={(format) => t(`exportFormat_${format}`)}
        />
        <Segments
          label={t("exportLanguage")}
          options={FILE_LANGUAGES}
          value={query.language}
          onChange={(language) => choose({ language })}
          nameOf={(language) => t(`exportLanguage_${language}`)}
        />
        <Remark>{t("exportPrivacy")}</Remark>
      </Panel>
      <AppButton
        weight="filled"
        icon="download-outline"
        label={t("exportSubmit")}
        isBusy={isBusy}
        disabled={offline || problems !== undefined}
        onPress={submit}
      />
      {offline ? <Remark>{t("dataNeedsServer")}</Remark> : <FailureNote failure={failure} />}
      {hasSucceeded && sent === chosen && (
        <Callout tone="good" icon="checkmark-circle" text={t("exportDone")} />
      )}
    </ScrollingPage>
  );
}
