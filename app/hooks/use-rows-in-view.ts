import { startTransition, useState } from "react";
import { FIRST_SCREENFUL, rowsIn, type FramePart, type ListRuler } from "@/utils/list-ruler";

/**
 * How many rows fit under a list's header, and what to call with each height that is measured.
 * Tonight's header is the taller one, so each kind of day starts from the last of its kind.
 */
export function useRowsInView(
  ruler: ListRuler,
  kind: "tonight" | "other"
): [number, (part: FramePart, height: number) => void] {
  const [counts, setCounts] = useState({ tonight: FIRST_SCREENFUL, other: FIRST_SCREENFUL });

  function measure(part: FramePart, height: number): void {
    ruler.measureFrame(part, height);
    if (ruler.frame.view === 0) return;
    const rows = rowsIn(ruler.frame.view - ruler.frame.header);
    const note = (): void =>
      setCounts((last) => (last[kind] === rows ? last : { ...last, [kind]: rows }));
    // Only rows that are missing are worth holding a frame up for.
    if (rows > counts[kind]) note();
    else startTransition(note);
  }
  return [counts[kind], measure];
}
