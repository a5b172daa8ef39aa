import { useEffectEvent, useLayoutEffect, useState } from "react";
import { isSavedAs } from "@/actions/draft-merge";
import { announceSaved, storedFor } from "@/actions/draft-sending";
import { BLANK_FIELDS, type ReservationDraft } from "@/actions/reservation-draft";
import { draftAt, type FormPlace } from "@/actions/stored-drafts";
import { reportFault } from "@/utils/faults";

export interface OpenedDraft {
  draft: ReservationDraft;
  isRestored: boolean;
}

function opened(kept: ReservationDraft | undefined, fresh: () => ReservationDraft): OpenedDraft {
  const stored = kept && storedFor(kept);
  const isDone = !!stored && isSavedAs(kept, stored);
  if (isDone) announceSaved(stored);
  if (!kept || isDone) return { draft: fresh(), isRestored: false };
  // A field that an upgrade added is missing from what the device kept.
  const draft = { ...BLANK_FIELDS, ...kept, base: { ...BLANK_FIELDS, ...kept.base } };
  return { draft, isRestored: true };
}

/** What a form starts from: the draft that the device kept for its page, or else a fresh one. */
export function useOpenedDraft(
  place: FormPlace,
  fresh: () => ReservationDraft
): OpenedDraft | undefined {
  const [result, setResult] = useState<OpenedDraft>();
  const open = useEffectEvent(() => {
    draftAt(place)
      .then((kept) => setResult(opened(kept, fresh)))
      .catch(reportFault);
  });
  useLayoutEffect(() => open(), []);
  return result;
}
