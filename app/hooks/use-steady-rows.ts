import type { RefObject } from "react";
import type { FlatList, FlatListProps } from "react-native";
import type { ListEntry } from "@domain/day-list";

export type SteadyProps = Pick<FlatListProps<ListEntry>, "maintainVisibleContentPosition">;

const STEADY: SteadyProps = {
  maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 1 },
};

/** Keeps the rows in view where they are when something above them changes. */
export function useSteadyRows(
  _list: RefObject<FlatList<ListEntry> | null>,
  _entries: ListEntry[]
): SteadyProps {
  return STEADY;
}
