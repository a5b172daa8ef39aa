import { useFocusEffect } from "@react-navigation/native";
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type Ref,
  type RefObject,
} from "react";
import { NOW_ENTRY, type ListEntry } from "@domain/day-list";
import { useWantedRow } from "@/stores/wanted-row";
import type { ListRuler } from "@/utils/list-ruler";

// The first jump aims by guessed heights. The later ones correct it once the rows are measured.
const AIM_AFTER_MS = [0, 150, 400];
const GIVE_UP_AFTER_MS = 3000;
const AIM_AT = 0.35;
// The occupancy line may lie over the list's top, and a toast over its end.
const EDGE = 52;

export interface DayListHandle {
  showTop(): void;
  showNow(): void;
}

export interface Scroller {
  scrollTo(offset: number): void;
}

type List = RefObject<Scroller | null>;

// In a browser even a scroll that moves nothing lays the page out again.
function scrollTo(list: List, ruler: ListRuler, offset: number): void {
  if (offset !== ruler.offset) list.current?.scrollTo(offset);
}

function bringIntoView(list: List, ruler: ListRuler, index: number): void {
  const { offset, length } = ruler.layoutOf(index);
  const top = offset - ruler.offset;
  const isClear = top >= Math.min(EDGE, offset) && top + length <= ruler.frame.view - EDGE;
  if (!isClear) scrollTo(list, ruler, Math.max(0, offset - ruler.frame.view * AIM_AT));
}

interface ListScroll {
  list: List;
  ruler: ListRuler;
  entries: ListEntry[];
  visit: number;
  handle?: Ref<DayListHandle>;
}

/** Opens each chosen day at its top, brings a wanted row into view, and fills in `handle`. */
export function useListScroll({ list, ruler, entries, visit, handle }: ListScroll): void {
  const [wanted, setWanted] = useState<string | null>(null);
  const index = wanted === null ? -1 : entries.findIndex((entry) => entry.endsWith(wanted));

  useLayoutEffect(() => scrollTo(list, ruler, 0), [list, ruler, visit]);
  useEffect(() => useWantedRow.subscribe(({ row }) => row && setWanted(row.id)), []);
  useImperativeHandle(handle, () => ({
    showTop: () => scrollTo(list, ruler, 0),
    showNow: () => setWanted(NOW_ENTRY),
  }));

  // A screen that is covered has no heights, so a saved row waits until its list is back.
  useFocusEffect(
    useCallback(() => {
      if (wanted === null) return;
      const delays = index === -1 ? [] : AIM_AFTER_MS;
      const timers = delays.map((delay) => setTimeout(bringIntoView, delay, list, ruler, index));
      timers.push(setTimeout(setWanted, delays.at(-1) ?? GIVE_UP_AFTER_MS, null));
      return () => timers.forEach(clearTimeout);
    }, [list, ruler, wanted, index])
  );
}
