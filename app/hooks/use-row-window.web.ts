import { useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";
import { lengthOfRows, type ListEntry } from "@domain/day-list";
import { rowsIn } from "@/utils/list-ruler";

const LEAST_REACH = 8;

/**
 * The entries to draw: at once the rows in view, and after them a screenful above and one below.
 * It counts in rows, so that a line which comes or goes among them mounts none.
 */
export function useRowWindow(
  entries: ListEntry[],
  topRow: number,
  firstRows: number
): { from: number; to: number } {
  const reach = Math.max(LEAST_REACH, rowsIn(useWindowDimensions().height));
  const viewEnd = topRow + (topRow === 0 ? firstRows : reach);
  const nearStart = useDeferredValue(Math.max(0, topRow - reach));
  const nearEnd = useDeferredValue(Math.min(entries.length, topRow + 2 * reach), 0);
  const hasJumped = viewEnd < nearStart || topRow > nearEnd;
  const start = hasJumped ? topRow : Math.min(nearStart, topRow);
  const end = hasJumped ? viewEnd : Math.max(nearEnd, viewEnd);
  return { from: start === 0 ? 0 : lengthOfRows(entries, start), to: lengthOfRows(entries, end) };
}
