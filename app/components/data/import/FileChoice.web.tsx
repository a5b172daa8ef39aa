import { useRef, type DragEvent, type ReactNode } from "react";
import {
  COLUMNS_PER_FILE,
  FILE_MEGABYTES,
  ROWS_PER_FILE,
  UNPACKED_MEGABYTES,
} from "@domain/files/vocabulary";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { IconTile } from "@/components/common/IconTile";
import { Panel } from "@/components/common/Panel";
import type { ImportFlow } from "@/hooks/use-import.web";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { numberText } from "@/i18n/data-text";
import { Remark } from "../Remark";

const LIMITS = {
  megabytes: FILE_MEGABYTES,
  unpacked: UNPACKED_MEGABYTES,
  rows: numberText(ROWS_PER_FILE),
  columns: COLUMNS_PER_FILE,
};

export function FileChoice({ flow }: { flow: ImportFlow }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const input = useRef<HTMLInputElement>(null);
  const { file, verdict, busyWith } = flow;
  const disabled = offline || busyWith === "importing";

  function take(chosen: File | undefined): void {
    if (chosen && !disabled) void flow.choose(chosen);
  }
  function drop(event: DragEvent): void {
    event.preventDefault();
    take(event.dataTransfer.files[0]);
  }

  return (
    <div onDragOver={(event) => event.preventDefault()} onDrop={drop}>
      <Panel>
        <Box className="flex-row flex-wrap items-center justify-end gap-2.5">
          {file ? (
            <Box className="shrink grow basis-[9rem] flex-row items-center gap-2.5">
              <IconTile name="document-text-outline" />
              <Box aria-live="polite" className="flex-1">
                <AppText weight="strong" numberOfLines={2}>
                  {file.name}
                </AppText>
                {busyWith === "reading" && <Remark>{t("importReading")}</Remark>}
              </Box>
            </Box>
          ) : (
            <Box className="w-full gap-2">
              <AppText>{t("importIntro")}</AppText>
              <Remark>{t("importLimits", LIMITS)}</Remark>
            </Box>
          )}
          <Box className={file ? undefined : "w-full"}>
            <AppButton
              weight={file ? "outlined" : "filled"}
              icon={file ? undefined : "cloud-upload-outline"}
              label={t(file ? "importChooseOther" : "importChoose")}
              disabled={disabled}
              onPress={() => input.current?.click()}
            />
          </Box>
        </Box>
        {offline && <Remark>{t("dataNeedsServer")}</Remark>}
        {verdict?.fault && (
          <Callout
            tone="alert"
            icon="alert-circle"
            text={t(`importFault_${verdict.fault}`, LIMITS)}
          />
        )}
        <input
          ref={input}
          type="file"
          hidden
          accept=".xlsx,.csv,.tsv,.txt,.xls"
          onChange={({ target }) => {
            take(target.files?.[0]);
            // The same file, corrected meanwhile, must be a change too.
            target.value = "";
          }}
        />
      </Panel>
    </div>
  );
}
