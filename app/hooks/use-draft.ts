import { useFormContext, useWatch, type UseFormReturn } from "react-hook-form";
import type { DraftChange, ReservationDraft } from "@/actions/reservation-draft";

type DraftKey = keyof ReservationDraft;

export function changeDraft(
  { setValue }: Pick<UseFormReturn<ReservationDraft>, "setValue">,
  change: DraftChange
): void {
  for (const key of Object.keys(change) as DraftKey[])
    setValue(key, change[key] as ReservationDraft[DraftKey]);
}

/** Renders its component only when one of these values of the surrounding form changes. */
export function useDraftValues<Key extends DraftKey>(...keys: Key[]): Pick<ReservationDraft, Key> {
  const values: unknown[] = useWatch({ name: keys as string[] });
  return Object.fromEntries(keys.map((key, index) => [key, values[index]])) as Pick<
    ReservationDraft,
    Key
  >;
}

export function useWholeDraft(): ReservationDraft {
  return useWatch() as ReservationDraft;
}

/** Changes several values of the surrounding form, going by how it stands at that moment. */
export function useDraftChange(): (change: (draft: ReservationDraft) => DraftChange) => void {
  const { getValues, setValue } = useFormContext<ReservationDraft>();
  return (change) => changeDraft({ setValue }, change(getValues()));
}
