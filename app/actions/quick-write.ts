import { failureCodeOf, UnsureWrite } from "@/api/client";
import { failureText } from "@/i18n/problem-text";
import { afterFrame } from "@/services/after-frame";
import { buzz } from "@/services/haptics";
import { currentTranslator } from "@/stores/preferences";
import { showToast, type ToastContent } from "@/stores/toast";
import type { PendingChange } from "@/sync/overlay";
import type { Versioned } from "@/sync/replica";
import { currentSession } from "@/sync/session";
import { reportFault } from "@/utils/faults";
import { hasFields, isEqual } from "@/utils/is-equal";
import { writeOf, type RecordChange } from "./record-write";

export interface QuickChange<Item extends Versioned> extends RecordChange<Item> {
  /** How the record looks until the server has answered. */
  pending: PendingChange<Item>;
  /** Shows a second record's part in it, until the returned function is called. */
  alsoPending?: () => () => void;
  /** For the toasts: whom it concerns, and what was done. */
  name: string;
  what: string;
  /** In place of `what`, where the server may have stored something else. */
  whatWasStored?: (stored: Item) => string;
  warning?: string;
  notSaved?: string;
  undo?: () => unknown;
  /** The next step, which takes the place of the toast, however late the server confirms this one. */
  next?: () => void;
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

/** As the server will store them: what is undefined is left out, and table numbers are in order. */
export function given<Fields extends object>(fields: Fields): Fields {
  const entries = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      name === "tableNumbers" ? [...value].sort((a, b) => a - b) : value,
    ]);
  return Object.fromEntries(entries) as Fields;
}

function toastAction(label: string, task: () => unknown): ToastContent["action"] {
  let hasRun = false;
  return {
    label,
    run() {
      if (!hasRun) task();
      hasRun = true;
    },
  };
}

/** Later news of a record takes the place of earlier news. */
function say(id: string, toast: ToastContent): void {
  showToast({ ...toast, subject: id });
}

function saySaved<Item extends Versioned>(
  change: QuickChange<Item>,
  text: string,
  reply?: Item
): void {
  if (change.next) return change.next();
  const t = currentTranslator();
  const { records, id, name, warning, undo, isDone } = change;
  // Undoing would otherwise take a colleague's later change with it.
  const undoIfUnchanged = (): unknown =>
    isDone(records.shown(id)) || (reply && isEqual(records.shown(id), reply))
      ? undo?.()
      : say(id, { text: t("write_changedSince", { name }), tone: "over" });
  say(id, {
    text: warning ? `${text}\n${warning}` : text,
    tone: warning ? "over" : undefined,
    action: undo && toastAction(t("write_undo"), undoIfUnchanged),
  });
}

function sayNotSaved<Item extends Versioned>(change: QuickChange<Item>, failure?: unknown): void {
  const t = currentTranslator();
  const { id, name, what, notSaved = t("write_notSaved", { what }) } = change;
  const mayPass = !failure || ["unreachable", "unavailable"].includes(failureCodeOf(failure));
  buzz("Error");
  say(id, {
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
  const outcome = (): string => {
    const stored = records.replica.find(id);
    return (stored && change.whatWasStored?.(stored)) ?? what;
  };
  const sayIsSaved = (): void => saySaved(change, t("write_isSaved", { name, what: outcome() }));

  const lifts = [records.lay(id, change.pending), change.alsoPending?.()];
  buzz("Success");
  const { reply, failure }: { reply?: Item; failure?: unknown } = await session.writes
    .send({ ...writeOf(change), onLateArrival: sayIsSaved }, afterFrame())
    .then(
      (stored) => ({ reply: stored }),
      (thrown: unknown) => ({ failure: thrown })
    );
  for (const lift of lifts) lift?.();
  if (session.hasEnded) return;

  if (!failure) return saySaved(change, `${name}: ${outcome()}`, reply);
  reportFault(failure);
  if (!(failure instanceof UnsureWrite)) return sayNotSaved(change, failure);
  buzz("Error");
  say(id, { text: t("write_unsure", { name, what }), tone: "over" });
  void failure.isSaved.then((isSaved) => (isSaved ? sayIsSaved() : sayNotSaved(change)));
}
