import type { ReactNode } from "react";
import { FailureNote } from "@/components/common/FailureNote";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { FileChoice } from "@/components/data/import/FileChoice.web";
import { FileSteps } from "@/components/data/import/FileSteps.web";
import { ImportLine } from "@/components/data/import/ImportLine.web";
import { useImport } from "@/hooks/use-import.web";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";

export function ImportScreen({ navigation }: StackProps<"Import">): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const flow = useImport();
  const { file, imports, sent } = flow;
  const earlier = imports.value?.filter((record) => record !== sent && record.total > 0) ?? [];
  return (
    <ScrollingPage title={t("dataImport")} onBack={navigation.goBack}>
      <FileChoice flow={flow} />
      {file && <FileSteps key={`${file.name} ${file.lastModified}`} flow={flow} file={file} />}
      {earlier.length > 0 && (
        <Panel title={t("importHistory")}>
          {earlier.map((record) => (
            <ImportLine key={record.id} record={record} />
          ))}
        </Panel>
      )}
      {!offline && <FailureNote failure={imports.failure} onRetry={imports.reload} />}
    </ScrollingPage>
  );
}
