import type { Reservation, WaitingParty, WalkIn } from "@domain/schemas/records";
import { partyNameText } from "@/i18n/table-text";
import { currentTranslator } from "@/stores/preferences";
import type { Records } from "@/sync/records";
import { quickWrite, settingFields, valuesBefore } from "./quick-write";

interface QuickEdit<Item extends Reservation | WalkIn | WaitingParty, Changes> {
  records: Records<Item> | undefined;
  id: string;
  changes: Changes;
  edit: (id: string, changes: Changes) => Promise<Item>;
  what?: string;
  warning?: string;
}

/** Sets some fields of a record with one tap. Undo sets them back. */
export async function quickEdit<
  Item extends Reservation | WalkIn | WaitingParty,
  Changes extends Partial<Item>,
>({ what, warning, ...plan }: QuickEdit<Item, Changes>, isUndo = false): Promise<void> {
  const { records, id, changes, edit } = plan;
  const before = records?.shown(id);
  const fields = settingFields<Item>(changes);
  if (!records || !before || fields.isDone(before)) return;
  const t = currentTranslator();
  const undo = (): Promise<void> =>
    quickEdit({ ...plan, changes: valuesBefore(before, changes), what: t("write_undone") }, true);
  await quickWrite({
    ...fields,
    records,
    id,
    request: () => edit(id, changes),
    name: partyNameText(t, { ...before, ...changes }),
    what: what ?? t("write_edited"),
    warning,
    undo: isUndo ? undefined : undo,
  });
}
