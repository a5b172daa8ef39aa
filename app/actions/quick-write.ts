import { failureCodeOf, UnsureWrite } from "@/api/client";
import { failureText } from "@/i18n/problem-text";
import { afterFrame } from "@/services/after-frame";
import { buzz } from "@/services/haptics";
import { currentTranslator } from "@/stores/preferences";
import { dismissToast, showToast, useToast, type ToastContent } from "@/stores/toast";
import type { PendingChange } from "@/sync/overlay";
import type { Versioned } from "@/sync/replica";
import { currentSession } from "@/sync/session";
import { reportFault } from "@/utils/faults";
import { hasFields } from "@/utils/is-equal";
import { writeOf, type RecordChange } from "./record-write";

export interface QuickChange<Item extends Versioned> extends RecordChange<Item> {
  /** How the record looks until the server has answered. */
  pending: PendingChange<Item>;
  /** Shows a second record's part in it, until the returned function is called. */
  alsoPending?: () => () => void;
  /** For the toasts: whom it concerns, and what was done. */
  name: string;
  what: string;
  warning?: string;
  notSaved?: string;
  undo?: () => unknown;
}

/** Changes these fields of a record, and says so in a toast. */
export function settingFields<Item extends Versioned>(
  fields: Partial<NoInfer<Item>>
): Pick<QuickChange<Item>, "subject" | "pending" | "isDone"> {
  return {
    subject: Object.keys(fields).join(),
    pending: (record) => record && { ...record, ...fields },
    isDone: (record) => record !== undefined && hasFields(record, fields),
  };
}

/** A record's present values for the fields that are about to change, which is what undoes that. */
export function valuesBefore<Fields extends object>(record: object, changes: Fields): Fields {
  const entries = Object.entries(record).filter(([name]) => name in changes);
  return Object.fromEntries(entries) as Fields;
}

/** Leaves out what is undefined, which a request would leave out too. */
export function given<Fields extends object>(fields: Fields): Fields {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as Fields;
}

function toastAction(label: string, task: () => unknown): ToastContent["action"] {
  let hasRun = false;
  return {
    label,
    run() {
      if (hasRun) return;
      hasRun = true;
      dismissToast();
      task();
    },
  };
}

function saySaved<Item extends Versioned>(change: QuickChange<Item>, text: string): void {
  const t = currentTranslator();
  const { records, id, name, warning, undo, isDone } = change;
  // Undoing would otherwise take a colleague's later change with it.
  const undoIfUnchanged = (): unknown =>
    isDone(records.shown(id))
      ? undo?.()
      : showToast({ text: t("write_changedSince", { name }), tone: "over" });
  showToast({
    text: warning ? `${text}\n${warning}` : text,
    tone: warning ? "over" : undefined,
    action: undo && toastAction(t("write_undo"), undoIfUnchanged),
  });
}

function sayNotSaved<Item extends Versioned>(change: QuickChange<Item>, failure?: unknown): void {
  const t = currentTranslator();
  const { name, what, notSaved = t("write_notSaved", { what }) } = change;
  const mayPass = !failure || ["unreachable", "unavailable"].includes(failureCodeOf(failure));
  buzz("Error");
  showToast({
    text: [`${name}:`, notSaved, failure && failureText(t, failure)].filter(Boolean).join(" "),
    tone: "alert",
    action: mayPass ? toastAction(t("retry"), () => quickWrite(change)) : undefined,
  });
}

/** A write made with one tap: it shows at once, goes back if it fails, and a toast says which. */
export async function quickWrite<Item extends Versioned>(change: QuickChange<Item>): Promise<void> {
  const session = currentSession();
  if (!session) return;
  const t = currentTranslator();
  const { records, id, name, what } = change;
  let interim: ToastContent | null = null;
  // What turned out is never queued behind what was said about it before.
  const takeBackInterim = (): void => {
    if (interim && useToast.getState().toast === interim) dismissToast();
  };
  const sayIsSaved = (): void => {
    takeBackInterim();
    saySaved(change, t("write_isSaved", { name, what }));
  };

  const lifts = [records.lay(id, change.pending), change.alsoPending?.()];
  buzz("Success");
  const failure = await session.writes
    .send({ ...writeOf(change), onLateArrival: sayIsSaved }, afterFrame())
    .then(
      () => undefined,
      (thrown: unknown) => thrown
    );
  for (const lift of lifts) lift?.();
  if (session !== currentSession()) return;

  if (!failure) return saySaved(change, `${name}: ${what}`);
  reportFault(failure);
  if (!(failure instanceof UnsureWrite)) return sayNotSaved(change, failure);
  buzz("Error");
  interim = { text: t("write_unsure", { name, what }), tone: "over" };
  showToast(interim);
  void failure.isSaved.then((isSaved) => {
    if (isSaved) return sayIsSaved();
    takeBackInterim();
    sayNotSaved(change);
    interim = useToast.getState().toast;
  });
}
