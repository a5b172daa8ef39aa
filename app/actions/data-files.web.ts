import { exportFileName } from "@domain/files/export-table";
import { FILE_MEGABYTES, MEGABYTE } from "@domain/files/vocabulary";
import type { ExportQuery, ImportRefusal, ImportResult } from "@domain/schemas/data";
import { RequestFailure } from "@/api/client";
import { dataRequests, type ImportAnswers } from "@/api/data";
import { download } from "@/services/download.web";
import { refreshReads } from "@/sync/server-reads";

export type { ImportAnswers };

export const IMPORTS_READ = { key: ["imports"], read: dataRequests.listImports };

/** What the server made of a file: a preview, or its questions, or why it is of no use. */
export type FileVerdict = Partial<Pick<ImportRefusal, "fault" | "questions" | "layout">> & {
  result?: ImportResult;
};

const isTooLarge = ({ size }: Blob): boolean => size > FILE_MEGABYTES * MEGABYTE;

/** A browser refuses to send a file that was saved again since it was chosen. */
export async function copyOf(file: File): Promise<File> {
  return isTooLarge(file) ? file : new File([await file.arrayBuffer()], file.name);
}

export async function previewImport(file: Blob, answers: ImportAnswers): Promise<FileVerdict> {
  if (isTooLarge(file)) return { fault: "too_large" };
  try {
    const result = await dataRequests.importFile(file, { ...answers, dryRun: "true" });
    return { result, layout: result.preview?.layout };
  } catch (failure) {
    const refusal =
      failure instanceof RequestFailure && (failure.body as ImportRefusal | undefined);
    if (refusal && (refusal.fault || refusal.questions)) return refusal;
    throw failure;
  }
}

const refreshImports = (): void => void refreshReads(IMPORTS_READ.key);

export function importFile(file: Blob, answers: ImportAnswers, id: string): Promise<ImportResult> {
  return dataRequests.importFile(file, { ...answers, id }).finally(refreshImports);
}

export function undoImport(id: string): Promise<void> {
  return dataRequests.undoImport(id).finally(refreshImports);
}

export async function downloadExport(query: ExportQuery): Promise<void> {
  download(await dataRequests.exportFile(query), exportFileName(query));
}

export const isUnanswered = (failure: unknown): boolean =>
  failure instanceof RequestFailure && failure.code === "unreachable";
