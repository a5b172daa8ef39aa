import { useEffect, useRef, useState } from "react";
import type { Import } from "@domain/schemas/data";
import { copyOf, importFile, IMPORTS_READ, previewImport } from "@/actions/data-files.web";
import type { FileVerdict, ImportAnswers } from "@/actions/data-files.web";
import { randomId } from "@/services/random-id";
import { useServerRead, type ServerRead } from "./use-server-read";

const PROGRESS_EVERY_MS = 700;

export const isUnderWay = ({ state }: Import): boolean =>
  state === "adding" || state === "failing" || state === "undoing";

interface ImportState {
  file?: File;
  answers: ImportAnswers;
  verdict?: FileVerdict;
  busyWith?: "reading" | "importing";
  failure?: unknown;
  /** Set once the import is sent. Its record tells the outcome even if the reply is lost. */
  sentId?: string;
}

export interface ImportFlow extends ImportState {
  imports: ServerRead<Import[]>;
  sent?: Import;
  choose: (file: File) => Promise<void>;
  /** Reads the chosen file again, with other answers. */
  read: (file: File, answers: ImportAnswers) => Promise<void>;
  send: () => Promise<void>;
}

export function useImport(): ImportFlow {
  const [state, setState] = useState<ImportState>({ answers: {} });
  const latest = useRef(0);
  const imports = useServerRead(IMPORTS_READ);
  const { reload, isReading } = imports;
  const sent = imports.value?.find(({ id }) => id === state.sentId);
  // On a poor network the record may tell the end long before the reply does.
  const busyWith = sent && !isUnderWay(sent) ? undefined : state.busyWith;
  const isFollowed = busyWith === "importing" || imports.value?.some(isUnderWay) === true;

  useEffect(() => {
    if (!isFollowed || isReading) return undefined;
    const timer = setTimeout(reload, PROGRESS_EVERY_MS);
    return () => clearTimeout(timer);
  }, [isFollowed, isReading, reload]);

  async function settle(task: Promise<Partial<ImportState>>): Promise<void> {
    const number = ++latest.current;
    const outcome = await task.catch((failure: unknown) => ({ failure, verdict: undefined }));
    if (number !== latest.current) return;
    setState((before) => ({ ...before, ...outcome, busyWith: undefined }));
  }

  function read(file: File, answers: ImportAnswers): Promise<void> {
    const verdict = file === state.file ? state.verdict : undefined;
    setState({ file, answers, verdict, busyWith: "reading" });
    return settle(previewImport(file, answers).then((next) => ({ verdict: next })));
  }

  function choose(chosen: File): Promise<void> {
    return copyOf(chosen).then(
      (file) => read(file, {}),
      () => setState({ file: chosen, answers: {}, verdict: { fault: "damaged" } })
    );
  }

  async function send(): Promise<void> {
    if (!state.file || busyWith) return;
    const sentId = randomId();
    setState({ ...state, sentId, failure: undefined, busyWith: "importing" });
    await settle(
      importFile(state.file, state.answers, sentId).then(
        () => ({}),
        (failure: unknown) => ({ failure })
      )
    );
  }

  return { ...state, busyWith, imports, sent, choose, read, send };
}
